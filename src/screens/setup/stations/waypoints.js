import { distanceM } from '@staffetta/domain/geo';

const SAME_PLACE_M = 25;

/** The course's waypoints, each with a `label` even where the file gives it no name. */
export const waypointsOf = (course, t) =>
  (course?.waypoints ?? []).map((waypoint, index) => ({
    ...waypoint,
    index,
    label: waypoint.name || t('files.course.unnamed', { number: index + 1 }),
  }));

export const hasStation = (waypoint, stations) =>
  stations.some((station) => distanceM(station, waypoint) < SAME_PLACE_M);
