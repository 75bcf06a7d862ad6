import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Freshness, OnceDownloaded, selectMayBeBehind } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Summary } from '#src/components/summary.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useDirectoryRefresh } from '#src/screens/setup/staff/use-directory-refresh.js';

import { selectCoverage, selectLatestRuns } from './coverage-selectors.js';
import { TeamCard } from './team-card.jsx';

function Totals({ elsewhere, posts }) {
  const { t } = useWords();

  const covered = posts.filter(({ isCovered }) => isCovered).length;
  const members = [...posts.flatMap(({ team }) => team), ...elsewhere];
  const onShift = members.filter(({ isOnShift }) => isOnShift).length;
  const title = t('shifts.coverage.stations', { count: covered, total: posts.length });
  const tone = covered === posts.length ? 'success' : 'primary';

  return (
    <Card gap={3}>
      <Summary
        icon="account-clock-outline"
        message={t('shifts.coverage.people', { count: onShift, total: members.length })}
        title={title}
        tone={tone}
      />
      <ProgressBar label={title} max={posts.length} tone={tone} value={covered} />
    </Card>
  );
}

export function CoverageScreen() {
  const { t } = useWords();
  const now = usePhoneNow();
  const { elsewhere, posts } = useSelector(selectCoverage);
  const runs = useSelector(selectLatestRuns);
  const mayBeBehind = useSelector((state) => selectMayBeBehind(state, posts.length > 0));

  useDirectoryRefresh();

  const hasOthers = elsewhere.some(({ shift }) => shift) || (posts.length > 0 && elsewhere.length > 0);

  function renderItem({ item: { isCovered, station, team } }) {
    if (!station) return <TeamCard icon="walk" now={now} team={team} title={t('shifts.coverage.elsewhere')} />;

    const tone = isCovered ? 'success' : 'danger';

    return (
      <TeamCard
        icon={STATION_ICONS[station.type]}
        now={now}
        run={runs.get(station.id)}
        team={team}
        title={station.name}
        trailing={<Badge label={t(isCovered ? 'shifts.coverage.covered' : 'shifts.coverage.uncovered')} tone={tone} />}
      />
    );
  }

  return (
    <Screen
      list={{
        data: hasOthers ? [...posts, { team: elsewhere }] : posts,
        keyExtractor: ({ station }) => station?.id ?? 'elsewhere',
        ListEmptyComponent: (
          <OnceDownloaded>
            <EmptyState icon="tent" message={t('shifts.coverage.emptyHint')} title={t('shifts.coverage.empty')} />
          </OnceDownloaded>
        ),
        renderItem,
      }}
      subtitle={t('shifts.coverage.subtitle')}
      title={t('shifts.coverage.title')}
    >
      {mayBeBehind ? <Freshness /> : null}
      {posts.length > 0 ? <Totals elsewhere={elsewhere} posts={posts} /> : null}
    </Screen>
  );
}
