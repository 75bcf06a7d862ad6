import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Icon } from '#src/components/icon.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectCourse } from '#src/store/view.js';

import { selectStations, selectTeam } from '../setup-selectors.js';
import { describeCrew } from '../staff/describe-staff.js';
import { hasStation, waypointsOf } from './waypoints.js';

// A file can mark every kilometre. The station's own form lists them all.
const MOST_OFFERED = 20;

export function StationsScreen({ event, navigation }) {
  const { t } = useWords();
  const stations = useSelector(selectStations);
  const team = useSelector(selectTeam);
  const course = useSelector(selectCourse);

  const offered = waypointsOf(course, t).filter((waypoint) => !hasStation(waypoint, stations));
  const open = (params) => navigation.navigate(ROUTES.setupStation, params);

  return (
    <Screen
      footer={<Button icon="plus" title={t('setup.stations.add')} onPress={() => open()} />}
      subtitle={event.name}
      title={t('setup.stations.title')}
    >
      {stations.length > 0 ? (
        <ListGroup>
          {stations.map(({ active, id, name, type }) => (
            <ListRow
              key={id}
              icon={STATION_ICONS[type]}
              subtitle={dotted([t(`vocabulary.stationType.${type}`), describeCrew(team, id, t)])}
              title={name}
              tone={active ? 'primary' : 'neutral'}
              trailing={active ? null : <Badge label={t('setup.stations.inactive')} tone="neutral" />}
              onPress={() => open({ stationId: id })}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState icon="tent" message={t('setup.stations.noneHint')} title={t('setup.stations.none')} />
      )}
      {offered.length > 0 ? (
        <Section title={t('setup.stations.waypoints')}>
          <Caption>{t('setup.stations.waypointsHint')}</Caption>
          <ListGroup>
            {offered.slice(0, MOST_OFFERED).map((waypoint) => (
              <ListRow
                key={waypoint.index}
                icon="flag-variant"
                title={waypoint.label}
                tone="neutral"
                trailing={<Icon name="plus" tone="primary" />}
                onPress={() => open({ waypoint })}
              />
            ))}
          </ListGroup>
          {offered.length > MOST_OFFERED ? <Caption>{t('setup.stations.moreWaypoints')}</Caption> : null}
        </Section>
      ) : null}
    </Screen>
  );
}
