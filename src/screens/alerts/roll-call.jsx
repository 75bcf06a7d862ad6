import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { PROFESSION_ICONS, STATION_ICONS, VEHICLE_ICON } from '#src/components/map/map-icons.js';
import { Section } from '#src/components/section.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { describeCrew } from '#src/screens/map/describe-thing.js';
import { selectStaff } from '#src/screens/map/things.js';

const TONES = { silent: 'danger', going: 'success', seen: 'neutral' };

const silentFirst = (a, b) => (b.state === 'silent') - (a.state === 'silent') || a.title.localeCompare(b.title);

const personRow = ({ id, name, row, station, vehicle }, t) => ({
  id,
  icon: PROFESSION_ICONS[row.profession],
  title: name,
  subtitle: dotted([t(`vocabulary.profession.${row.profession}`), station?.name ?? vehicle?.callSign]),
});

/** Each person who is going, then one line for all who have only seen it. */
function helperRows(staff, answerOf, t) {
  const [going, seen] = ['going', 'seen'].map((word) => staff.filter(({ id }) => answerOf.get(id) === word));
  const rest = { id: 'seen', icon: 'check-all', title: describeCrew(seen, t), state: 'seen' };

  return [...going.map((person) => ({ ...personRow(person, t), state: 'going' })), ...(seen.length > 0 ? [rest] : [])];
}

const postOf = (person) => (person.station ?? person.vehicle ?? person).id;

/** Each post, and each person who has none. A post has heard once any of its crew has. */
function postRows(staff, answerOf, t) {
  const crews = new Map();

  for (const person of staff) {
    const id = postOf(person);

    crews.set(id, [...(crews.get(id) ?? []), person]);
  }

  return [...crews]
    .map(([id, crew]) => {
      const [{ station, vehicle }] = crew;
      const heard = crew.filter((person) => answerOf.has(person.id));
      const state = heard.length > 0 ? 'seen' : 'silent';

      if (!station && !vehicle) return { ...personRow(crew[0], t), state };

      return {
        id,
        icon: station ? STATION_ICONS[station.type] : VEHICLE_ICON,
        title: station?.name ?? vehicle.callSign,
        subtitle: describeCrew(heard.length > 0 ? heard : crew, t),
        state,
      };
    })
    .sort(silentFirst);
}

export function selectHasSilentPost(state, { answers, senderId }) {
  const staff = selectStaff(state).filter(({ id }) => id !== senderId);
  const answered = new Set(answers.map(({ userId }) => userId));
  const heard = new Set(staff.filter(({ id }) => answered.has(id)).map(postOf));

  return staff.some((person) => !heard.has(postOf(person)));
}

/** Who is going to an emergency; or, for a suspension or a resume, which posts must be told by radio. */
export function RollCall({ alert }) {
  const { t } = useWords();
  const staff = useSelector(selectStaff).filter(({ id }) => id !== alert.senderId);

  const isEmergency = alert.type === 'emergency';
  const answerOf = new Map(alert.answers.map(({ answer, userId }) => [userId, answer]));
  const rows = (isEmergency ? helperRows : postRows)(staff, answerOf, t);

  if (rows.length === 0) return null;

  return (
    <Section title={t(isEmergency ? 'alerts.answers' : 'alerts.rollCall')}>
      <ListGroup>
        {rows.map(({ id, state, ...row }) => (
          <ListRow key={id} {...row} trailing={<Badge label={t(`alerts.answered.${state}`)} tone={TONES[state]} />} />
        ))}
      </ListGroup>
    </Section>
  );
}
