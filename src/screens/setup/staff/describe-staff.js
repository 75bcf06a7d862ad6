import { dotted } from '@staffetta/domain/records/describe';

export const nameOf = ({ fullName }, t) => fullName ?? t('setup.staff.unnamed');

export const describeMember = ({ profession, registeredAt, role }, { format, t }) =>
  dotted([
    profession && t(`vocabulary.profession.${profession}`),
    role === 'coordinator' && t('vocabulary.role.coordinator'),
    registeredAt && t('setup.staff.registered', { when: format.dateTime(registeredAt) }),
  ]);

/** How many of the team are at the station, or on the vehicle, with this id. */
export function describeCrew(team, id, t) {
  const count = team.filter(({ stationId, vehicleId }) => stationId === id || vehicleId === id).length;

  return count > 0 ? t('setup.hub.staff', { count }) : t('setup.staff.unmanned');
}
