import { STATION_TYPES } from '../clinical/vocabulary.js';
import { STARTER_TYPES } from './starter-checklists.js';

const stateOf = (isDone) => (isDone ? 'done' : 'missing');

/** A coordinator roams, and needs no post. */
export const lacksPost = ({ role, station, vehicle }) => !station && !vehicle && role !== 'coordinator';

/** A defibrillator can hang on a wall with nobody beside it. */
export const lacksStaff = ({ active, id, type }, team) =>
  active && type !== 'aed' && !team.some(({ stationId }) => stationId === id);

export const countTagged = (participants) => participants.reduce((sum, { nfcUid }) => sum + (nfcUid ? 1 : 0), 0);

/** The types of station in use whose kit should be checked, and that have no list. */
export const typesWithoutChecklist = (stations, templates) =>
  STARTER_TYPES.filter(
    (type) =>
      stations.some((station) => station.active && station.type === type) &&
      !templates.some(({ stationType }) => stationType === type),
  );

/**
 * Each step of a setup with its `state`, 'done', 'missing' or 'optional', and the facts behind it. Many races have no
 * vehicles or wristbands, so those count only once there is one.
 */
export function readinessOf({ course, participants, stations, team, templates, vehicles }) {
  const active = stations.filter((station) => station.active).length;
  const unposted = team.filter(lacksPost).length;
  const isManned = team.some(({ station, vehicle }) => station || vehicle);
  const unmanned = stations.filter((station) => lacksStaff(station, team)).length;
  const tagged = countTagged(participants);
  const untagged = participants.length - tagged;
  const listed = STATION_TYPES.filter((type) => templates.some(({ stationType }) => stationType === type));
  const unlisted = typesWithoutChecklist(stations, templates);

  return {
    event: { state: stateOf(course), lengthKm: course?.lengthKm },
    stations: { state: stateOf(active > 0), active },
    vehicles: { state: vehicles.length > 0 ? 'done' : 'optional', types: vehicles.map(({ type }) => type) },
    staff: { state: stateOf(isManned && unposted + unmanned === 0), count: team.length, unposted, unmanned, isManned },
    participants: { state: stateOf(participants.length > 0), count: participants.length },
    tags: { state: tagged > 0 ? stateOf(untagged === 0) : 'optional', tagged, untagged },
    checklists: { state: stateOf(listed.length > 0 && unlisted.length === 0), listed, unlisted },
  };
}
