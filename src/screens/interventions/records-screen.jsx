import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Freshness, OnceDownloaded, selectMayBeBehind } from '#src/components/records/pull-state.jsx';
import { RecordCard } from '#src/components/records/record-card.jsx';
import { Screen } from '#src/components/screen.jsx';
import { ROUTES } from '#src/navigation/routes.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';
import { selectOwnAssignment, selectRow } from '#src/store/view.js';

import { RecordFilters } from './record-filters.jsx';
import { searchRecords, selectRecordIndex } from './record-search.js';

const NO_FILTERS = { query: '', status: 'all', classes: [] };

// A search redraws every card that is mounted, so few are.
const CARDS = {
  initialNumToRender: 6,
  keyboardDismissMode: 'on-drag',
  maxToRenderPerBatch: 4,
  renderItem: ({ item }) => <RecordCard record={item} />,
  windowSize: 3,
};

const selectOwnPost = (state) => selectRow(state, 'station', selectOwnAssignment(state)?.stationId)?.name;

export function RecordsScreen({ navigation }) {
  const { t } = useTranslation();
  const index = useSelector(selectRecordIndex);
  const isCoordinator = useSelector(selectIsCoordinator);
  const post = useSelector(selectOwnPost);
  const behind = useSelector((state) => selectMayBeBehind(state, index.length > 0));
  const [filters, setFilters] = useState(NO_FILTERS);
  const applied = useDeferredValue(filters);
  const { counts, records } = useMemo(() => searchRecords(index, applied), [applied, index]);

  const hasRecords = index.length > 0;
  const scope = (isCoordinator && 'all') || (post && 'post') || 'own';

  const emptyState = hasRecords ? (
    <EmptyState
      action={{ onPress: () => setFilters(NO_FILTERS), title: t('interventions.list.showAll') }}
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
      list={{ ...CARDS, data: records, ListEmptyComponent: emptyState }}
      subtitle={t(`interventions.list.scope.${scope}`, { post })}
      title={t('interventions.list.title')}
    >
      {hasRecords ? (
        <RecordFilters counts={counts} filters={filters} total={index.length} onChange={setFilters} />
      ) : null}
      {behind ? <Freshness /> : null}
    </Screen>
  );
}
