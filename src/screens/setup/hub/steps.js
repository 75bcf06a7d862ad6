import { dotted } from '@staffetta/domain/records/describe';
import { toPhoneClock } from '@staffetta/domain/setup/race-clock';

import { ROUTES } from '#src/navigation/routes.js';

import { describeFleet } from '../vehicles/vehicle-kinds.js';

/** `count` chooses the plural and `total` is shown, with its thousands grouped. */
export const counted = (count, format) => ({ count, total: format.number(count) });

const kits = (types, t) => types.map((type) => t(`setup.checklists.kit.${type}`)).join(', ');
const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/** The hub's rows. `describe` words what `readinessOf` found for the step. */
export const STEPS = {
  event: {
    icon: 'calendar-outline',
    route: ROUTES.setupEvent,
    describe({ lengthKm }, { format, t }, { endAt, startAt, timeZone }) {
      if (lengthKm == null) return t('setup.hub.noCourse');

      const days = format.dateRange(toPhoneClock(startAt, timeZone), toPhoneClock(endAt, timeZone));

      return dotted([format.distance(lengthKm * 1000), days]);
    },
  },
  stations: {
    icon: 'tent',
    route: ROUTES.setupStations,
    describe: ({ active }, { t }) =>
      active > 0 ? t('setup.hub.stations', { count: active }) : t('setup.hub.noStations'),
  },
  vehicles: {
    icon: 'ambulance',
    route: ROUTES.setupVehicles,
    describe: ({ types }, { t }) => describeFleet(types, t) || t('setup.vehicles.none'),
  },
  staff: {
    icon: 'account-group-outline',
    route: ROUTES.setupStaff,
    describe({ count, isManned, unmanned, unposted }, { t }) {
      if (unposted > 0) return t('setup.hub.unposted', { count: unposted });
      if (!isManned) return t('setup.hub.noStaff');

      return unmanned > 0 ? t('setup.hub.unmanned', { count: unmanned }) : t('setup.hub.staff', { count });
    },
  },
  participants: {
    icon: 'run',
    route: ROUTES.setupParticipants,
    describe: ({ count }, { format, t }) =>
      count > 0 ? t('setup.participants.count', counted(count, format)) : t('setup.participants.none'),
  },
  tags: {
    icon: 'nfc-tap',
    route: ROUTES.setupTags,
    describe({ tagged, untagged }, { format, t }) {
      if (tagged === 0) return t('setup.hub.noTags');

      return untagged > 0 ? t('setup.hub.untagged', { total: format.number(untagged) }) : t('setup.hub.allTagged');
    },
  },
  checklists: {
    icon: 'format-list-checks',
    route: ROUTES.setupChecklists,
    describe({ listed, unlisted }, { t }) {
      if (listed.length === 0) return t('setup.checklists.none');

      return unlisted.length > 0
        ? t('setup.hub.unlisted', { count: unlisted.length, kits: kits(unlisted, t) })
        : capitalised(kits(listed, t));
    },
  },
};
