import { LIMITS } from '@staffetta/domain/limits';
import { findByBib, searchRoster } from '@staffetta/domain/participants/roster-search';
import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

import { BibPlate } from '../bib-plate.jsx';
import { EmptyState } from '../empty-state.jsx';
import { Column } from '../layout/column.jsx';
import { Divided } from '../list-group.jsx';
import { ListRow } from '../list-row.jsx';
import { NoResults } from '../no-results.jsx';
import { SearchField } from '../search-field.jsx';
import { useInViewFirst } from '../searched-rows.js';
import { Caption } from '../text.jsx';
import { describeSexAndAge } from './describe-sex-and-age.js';
import { useRoster } from './use-roster.js';

const SHOWN = 10;
const BIB_LIKE = /^\S*\d\S*$/;

function Nobody({ query, roster }) {
  const { t } = useWords();

  if (roster.length === 0) {
    return (
      <EmptyState
        icon="account-off-outline"
        message={t('rosterSearch.noRosterHint')}
        title={t('rosterSearch.noRoster')}
      />
    );
  }

  return query.trim() ? (
    <NoResults />
  ) : (
    <EmptyState icon="account-search-outline" message={t('rosterSearch.startHint')} title={t('rosterSearch.start')} />
  );
}

function Results({ onPick, onUnlisted, query }) {
  const { t } = useWords();
  const { clock } = useServices();
  const roster = useRoster();
  const found = useInViewFirst(useMemo(() => searchRoster(roster, query, SHOWN + 1), [query, roster]));

  const bib = query.trim();
  const isUnlisted = onUnlisted && BIB_LIKE.test(bib) && bib.length <= LIMITS.bib && !findByBib(roster, bib);

  // Keyed by place: each letter changes most of the rows, and rewording one is far quicker than replacing it.
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Divided inset>
        {found.slice(0, SHOWN).map((participant, place) => (
          <ListRow
            key={place}
            leading={<BibPlate bib={participant.bib} />}
            subject={participant.id}
            subtitle={describeSexAndAge(participant, clock.now(), t)}
            title={participant.name}
            onPress={() => onPick(participant)}
          />
        ))}
        {isUnlisted ? (
          <ListRow
            icon="pencil-outline"
            subtitle={t('rosterSearch.unlistedHint')}
            title={t('rosterSearch.unlisted', { bib })}
            onPress={() => onUnlisted(bib)}
          />
        ) : null}
      </Divided>
      {found.length === 0 && !isUnlisted ? <Nobody query={query} roster={roster} /> : null}
      {found.length > SHOWN ? (
        <Column padding={4}>
          <Caption align="center">{t('rosterSearch.more')}</Caption>
        </Column>
      ) : null}
    </ScrollView>
  );
}

/**
 * Searches the open event's roster by bib or name, and scrolls by itself. `onPick` gets the participant. With
 * `onUnlisted`, a bib that the roster lacks can be chosen too.
 */
export function RosterSearch({ autoFocus = true, initialQuery = '', onPick, onUnlisted }) {
  const { t } = useWords();
  const [query, setQuery] = useState(initialQuery);

  return (
    <Column grow>
      <Column padding={3.5}>
        <SearchField
          autoFocus={autoFocus}
          placeholder={t('rosterSearch.prompt')}
          value={query}
          onChangeText={setQuery}
        />
      </Column>
      <Results query={query} onPick={onPick} onUnlisted={onUnlisted} />
    </Column>
  );
}
