import { compassPoint, distanceM, isLocated } from '@staffetta/domain/geo';
import { describePatient, dotted } from '@staffetta/domain/records/describe';
import { isStale } from '@staffetta/domain/whereabouts';

import { PROFESSION_ICONS, STATION_ICONS, VEHICLE_ICON } from '#src/components/map/map-icons.js';
import { describeMember } from '#src/screens/setup/staff/describe-staff.js';
import { describeVehicleType } from '#src/screens/setup/vehicles/vehicle-kinds.js';

// Closer than this, a direction would only be the error of two fixes.
const SAME_PLACE_M = 25;
const CREW_NAMED = 4;

function moving(thing, { icon, short, what }, { format, now, t }) {
  const ago = thing.at && format.ago(thing.at, now);
  const isLive = Boolean(ago) && !isStale(thing, now);
  const lastSeen = ago ? t('map.lastSeen', { ago }) : t('map.noPosition');

  return {
    icon,
    title: thing.isSelf ? t('map.self', { name: thing.name }) : thing.name,
    subtitle: dotted([what, isLive ? ago : lastSeen]),
    label: dotted([short, !isLive && ago]),
    tone: isLive ? 'team' : 'stale',
  };
}

const DESCRIBE = {
  alert({ row, sender }, { format, now, t }) {
    const title = dotted([t(row.endedAt ? 'map.alertEnded' : 'map.alert'), format.when(row.at, now)]);

    return {
      icon: 'alarm-light',
      title,
      subtitle: dotted([row.senderName, sender?.station?.name, row.delivery !== 'delivered' && t('map.undelivered')]),
      label: title,
      tone: row.endedAt ? 'stale' : 'alert',
    };
  },

  station: ({ name, onShift, row }, { t }) => ({
    icon: STATION_ICONS[row.type],
    title: name,
    subtitle: dotted([
      t(`vocabulary.stationType.${row.type}`),
      onShift === 0 && t('map.uncovered'),
      onShift > 0 && t('map.onShift', { total: onShift }),
    ]),
    label: name,
    tone: 'post',
  }),

  vehicle: (thing, words) =>
    moving(thing, { icon: VEHICLE_ICON, short: thing.name, what: describeVehicleType(thing.row.type, words.t) }, words),

  person(thing, words) {
    const { profession } = thing.row;
    const short = thing.isSelf ? words.t('map.you') : thing.short;
    const what = dotted([describeMember({ profession, registeredAt: thing.registeredAt }, words), thing.post]);

    return moving(thing, { icon: PROFESSION_ICONS[profession], short, what }, words);
  },

  record: ({ row }, { format, now, participantOf, t }) => ({
    // A draft may have no class yet.
    icon: row.schwellnus ? undefined : 'clipboard-text-outline',
    title: describePatient(row, participantOf(row.participantId), { t }),
    subtitle: dotted([
      row.schwellnus ? t(`vocabulary.severity.${row.schwellnus}`) : t('common.severityUnset'),
      row.complaint && t(`vocabulary.complaintShort.${row.complaint}`),
      format.when(row.startedAt, now),
    ]),
    tone: 'stale',
  }),
};

/** `{ icon, tone, title, subtitle, label }`, the last for its marker. `words` also carries `now` and `participantOf`. */
export const describeThing = (thing, words) => DESCRIBE[thing.kind](thing, words);

/** Why an alert may not be where its marker is, or null when its fix was fresh. */
export function describeDoubt(alert, { format, now, t }) {
  const { fixAt, isBorrowed, row } = alert;

  if (!isLocated(alert)) return t('map.doubt.unlocated');
  if (isBorrowed) return t('map.doubt.borrowed', { ago: format.ago(fixAt, now) });

  return isStale({ at: fixAt }, Date.parse(row.at)) ? t('map.doubt.old', { ago: format.ago(fixAt, now) }) : null;
}

export function describeWay(self, thing, { format, t }) {
  const metres = distanceM(self, thing);

  return metres < SAME_PLACE_M
    ? t('map.withYou')
    : t('map.fromYou', { direction: t(`map.compass.${compassPoint(self, thing)}`), distance: format.distance(metres) });
}

export function describeCrew(crew, t) {
  const names = crew
    .slice(0, CREW_NAMED)
    .map(({ name }) => name)
    .join(', ');

  return crew.length > CREW_NAMED
    ? t('map.crewAndMore', { count: crew.length - CREW_NAMED, names })
    : names || t('map.noCrew');
}
