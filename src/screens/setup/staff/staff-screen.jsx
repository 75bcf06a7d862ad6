import { dotted } from '@staffetta/domain/records/describe';
import { lacksPost, lacksStaff } from '@staffetta/domain/setup/readiness';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { PROFESSION_ICONS } from '#src/components/map/map-icons.js';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { selectStations, selectTeam } from '../setup-selectors.js';
import { describeMember, nameOf } from './describe-staff.js';
import { MemberSheet } from './member-sheet.jsx';

/** Who still needs a post comes first. An active station shows even when empty, since that is a gap in the cover. */
function groupsOf(team, stations, t) {
  const group = (key, belongs) => ({ key, title: t(`setup.staff.group.${key}`), members: team.filter(belongs) });
  const atStation = (station) => ({
    key: station.id,
    title: station.name,
    members: team.filter(({ stationId }) => stationId === station.id),
    isActive: station.active,
    isGap: lacksStaff(station, team),
  });

  return [
    group('unposted', lacksPost),
    ...stations.map(atStation),
    group('crews', ({ station, vehicle }) => vehicle && !station),
    group('coordination', ({ role, station, vehicle }) => role === 'coordinator' && !station && !vehicle),
  ].filter(({ isActive, members }) => isActive || members.length > 0);
}

export function StaffScreen({ event, navigation }) {
  const { format, t } = useWords();
  const team = useSelector(selectTeam);
  const stations = useSelector(selectStations);
  const [edited, setEdited] = useState(null);

  const add = (stationId) => navigation.navigate(ROUTES.setupAddStaff, { stationId });

  const renderItem = ({ item: { isGap, key, members, title } }) => (
    <Section title={title}>
      <ListGroup>
        {members.map((member) => (
          <ListRow
            key={member.id}
            icon={PROFESSION_ICONS[member.profession] ?? 'account'}
            subtitle={dotted([describeMember(member, { format, t }), member.vehicle?.callSign])}
            title={nameOf(member, t)}
            tone={lacksPost(member) ? 'warning' : 'primary'}
            onPress={() => setEdited(member)}
          />
        ))}
        {members.length === 0 ? (
          <ListRow
            icon="account-plus-outline"
            subtitle={t('setup.staff.nobodyHint')}
            title={t('setup.staff.nobody')}
            tone={isGap ? 'warning' : 'neutral'}
            onPress={() => add(key)}
          />
        ) : null}
      </ListGroup>
    </Section>
  );

  return (
    <>
      <Screen
        footer={<Button icon="account-plus-outline" title={t('setup.staff.add')} onPress={() => add()} />}
        gap={4}
        list={{ data: groupsOf(team, stations, t), renderItem }}
        subtitle={dotted([t('setup.hub.staff', { count: team.length }), event.name])}
        title={t('setup.staff.title')}
      >
        {team.length > 1 ? null : <Notice message={t('setup.staff.aloneHint')} title={t('setup.staff.alone')} />}
      </Screen>
      {edited ? <MemberSheet member={edited} team={team} onClose={() => setEdited(null)} /> : null}
    </>
  );
}
