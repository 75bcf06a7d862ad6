import { shownStatusOf } from '@staffetta/domain/setup/event-phase';
import { shallowEqual, useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Later } from '#src/components/later.js';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { TileGrid, TileList } from '#src/components/tile.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { AlertsTile } from '#src/screens/alerts/alerts-tile.jsx';
import { RingRow } from '#src/screens/alerts/ring-row.jsx';
import { ChecklistTile } from '#src/screens/checklists/checklist-tile.jsx';
import { MapTile } from '#src/screens/map/map-tile.jsx';
import { ScanTile } from '#src/screens/participants/scan/scan-tile.jsx';
import { ReportTile } from '#src/screens/report/report-tile.jsx';
import { useSettingsAction } from '#src/screens/settings/use-settings-action.js';
import { SetupTile } from '#src/screens/setup/setup-tile.jsx';
import { CoverageTile } from '#src/screens/shifts/coverage-tile.jsx';
import { SyncTile } from '#src/screens/sync/sync-tile.jsx';
import { selectIsCoordinator } from '#src/store/account-slice.js';
import { selectEvent } from '#src/store/view.js';

import { describeDates } from '../describe-dates.js';
import { ClockNotice } from './clock-notice.jsx';
import { DownloadCard } from './download-card.jsx';
import { PostCard } from './post-card.jsx';
import { RecordsTile } from './records-tile.jsx';
import { ReviewsTile } from './reviews-tile.jsx';
import { UnfinishedRecords } from './unfinished-records.jsx';

export function HomeScreen({ navigation }) {
  const words = useWords();
  const now = usePhoneNow();
  const settingsAction = useSettingsAction();
  const event = useSelector(selectEvent, shallowEqual);
  const isCoordinator = useSelector(selectIsCoordinator);

  const { t } = words;

  if (!event) {
    return (
      <Screen actions={[settingsAction]} title={t('common.appName')}>
        <EmptyState
          action={{ onPress: () => navigation.popToTop(), title: t('home.unassigned.action') }}
          icon="account-off-outline"
          message={t('home.unassigned.message')}
          title={t('home.unassigned.title')}
          tone="warning"
        />
      </Screen>
    );
  }

  return (
    <Screen actions={[settingsAction]} subtitle={describeDates(event, now, words)} title={event.name}>
      <PostCard now={now} status={shownStatusOf(event)} />
      <Button
        icon="plus"
        size="hero"
        title={t('home.newIntervention')}
        onPress={() => navigation.navigate(ROUTES.editor)}
      />
      <RingRow />
      <ClockNotice />
      <TileGrid>
        {isCoordinator ? <ReviewsTile /> : <ScanTile />}
        <RecordsTile now={now} />
        <MapTile />
        {isCoordinator ? <CoverageTile /> : <ChecklistTile />}
      </TileGrid>
      <DownloadCard />
      <Later>
        <UnfinishedRecords />
        <Section title={t('home.more')}>
          <TileList>
            {isCoordinator ? <SetupTile status={event.status} /> : null}
            {isCoordinator ? <ReportTile /> : null}
            {isCoordinator ? <ScanTile /> : null}
            {isCoordinator ? <ChecklistTile /> : null}
            <AlertsTile />
            <SyncTile />
          </TileList>
        </Section>
      </Later>
    </Screen>
  );
}
