import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Freshness, OnceDownloaded, selectMayBeBehind } from '#src/components/records/pull-state.jsx';
import { RecordCard } from '#src/components/records/record-card.jsx';
import { Screen } from '#src/components/screen.jsx';
import { SearchField } from '#src/components/search-field.jsx';
import { searchedList, useInViewFirst } from '#src/components/searched-rows.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';
import { selectOwnStation } from '#src/store/shift-selectors.js';

import { ClassFilter, StatusFilter } from './record-filters.jsx';
import { countsOf, searchRecords, selectRecordIndex, withStatus } from './record-search.js';

const CARDS_ABOVE_KEYBOARD = 2;
const CARDS = {
  ...searchedList(5),
  keyboardDismissMode: 'on-drag',
  renderItem: ({ item }) => <RecordCard record={item.record} />,
};

const selectOwnStationName = (state) => selectOwnStation(state)?.name;

export function RecordsScreen({ navigation }) {
  const { t } = useWords();
  const index = useSelector(selectRecordIndex);
  const isCoordinator = useSelector(selectIsCoordinator);
  const post = useSelector(selectOwnStationName);
  const behind = useSelector((state) => selectMayBeBehind(state, index.length > 0));
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState('all');
  const [classes, setClasses] = useState([]);
  const found = useMemo(() => searchRecords(index, { query, classes }), [classes, index, query]);
  const listed = useMemo(() => withStatus(found, status), [found, status]);
  const data = useInViewFirst(listed, CARDS_ABOVE_KEYBOARD);

  const hasRecords = index.length > 0;
  const scope = (isCoordinator && 'all') || (post && 'post') || 'own';

  function showAll() {
    setQuery('');
    setStatus('all');
    setClasses([]);
  }

  const emptyState = hasRecords ? (
    <EmptyState
      action={{ onPress: showAll, title: t('interventions.list.showAll') }}
      icon="magnify"
      message={t('interventions.list.noMatchHint')}
      title={t('interventions.list.noMatch')}
    />
  ) : (
    <OnceDownloaded>
      <EmptyState
        icon="clipboard-text-outline"
        message={t('interventions.list.emptyHint')}
        title={t('interventions.list.empty')}
      />
    </OnceDownloaded>
  );

  return (
    <Screen
      footer={
        <Button icon="plus" title={t('interventions.list.new')} onPress={() => navigation.navigate(ROUTES.editor)} />
      }
      list={{ ...CARDS, data, ListEmptyComponent: emptyState }}
      subtitle={t(`interventions.list.scope.${scope}`, { post })}
      title={t('interventions.list.title')}
    >
      {hasRecords ? (
        <>
          <SearchField placeholder={t('interventions.list.search')} value={query} onChangeText={setQuery} />
          <StatusFilter counts={countsOf(found)} total={index.length} value={status} onChange={setStatus} />
          <ClassFilter value={classes} onChange={setClasses} />
        </>
      ) : null}
      {behind ? <Freshness /> : null}
    </Screen>
  );
}
