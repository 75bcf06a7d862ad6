import { inBibOrder } from '@staffetta/domain/participants/bib-order';
import { searchRoster } from '@staffetta/domain/participants/roster-search';
import { useCallback, useMemo, useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { NoResults } from '#src/components/no-results.jsx';
import { useRoster } from '#src/components/participants/use-roster.js';
import { Screen } from '#src/components/screen.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { searchedList, useInViewFirst } from '#src/components/searched-rows.js';
import { Caption } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { counted } from '../hub/steps.js';
import { ParticipantRow } from './participant-row.jsx';

const MOST_FOUND = 30;
const LIST = searchedList(9);

export function ParticipantsScreen({ event, navigation }) {
  const { format, t } = useWords();
  const roster = useRoster();
  const [query, setQuery] = useState('');
  const sought = query.trim();
  const everyone = useMemo(() => inBibOrder(roster.flat()), [roster]);
  const found = useMemo(() => (sought ? searchRoster(roster, sought, MOST_FOUND) : null), [roster, sought]);
  const open = useCallback(
    (participantId) => navigation.navigate(ROUTES.setupParticipant, { participantId }),
    [navigation],
  );
  const data = useInViewFirst(found ?? everyone);
  const renderItem = useCallback(({ item }) => <ParticipantRow participant={item} onOpen={open} />, [open]);

  const isEmpty = roster.length === 0;
  const list = {
    ...LIST,
    data,
    renderItem,
    ListEmptyComponent: <NoResults />,
    ListFooterComponent:
      found?.length === MOST_FOUND ? <Caption align="center">{t('rosterSearch.more')}</Caption> : null,
  };

  return (
    <Screen
      footer={
        <Row align="stretch" gap={2.5}>
          <Button icon="plus" title={t('common.add')} variant="outline" onPress={() => open()} />
          <Button
            grow
            title={t('setup.participants.import')}
            onPress={() => navigation.navigate(ROUTES.importParticipants)}
          />
        </Row>
      }
      gap={2}
      list={isEmpty ? null : list}
      subtitle={isEmpty ? event.name : t('setup.participants.count', counted(everyone.length, format))}
      title={t('setup.participants.title')}
    >
      {isEmpty ? (
        <EmptyState icon="run" message={t('setup.participants.noneHint')} title={t('setup.participants.none')} />
      ) : (
        <SearchField placeholder={t('rosterSearch.prompt')} value={query} onChangeText={setQuery} />
      )}
    </Screen>
  );
}
