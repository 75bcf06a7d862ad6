import { createSelector } from '@reduxjs/toolkit';
import { distanceM, isLocated, linesOf } from '@staffetta/domain/geo';
import { coverageOf } from '@staffetta/domain/shifts/duty';
import { latestOf, nearestTo } from '@staffetta/domain/whereabouts';

import { selectIsCoordinator, selectRegistrations, selectUser } from '#src/store/account-slice.js';
import { rowsOf, selectCourse, tableOf } from '#src/store/view.js';

import { tellApart } from './tell-apart.js';

// A thing is whatever the map can show: `{ id, kind, row }`, with `lat` and `lon` when known and `at` when it moves.

const ABOARD_M = 50;

const thingOf = (kind, row, details) => ({ id: row.id, kind, row, lat: row.lat, lon: row.lon, ...details });
const placed = (thing, { lat, lon, at } = {}) => ({ ...thing, lat, lon, at });
const byName = (a, b) => a.name.localeCompare(b.name);

export const selectLines = createSelector([(state) => selectCourse(state)?.geoJson], linesOf);

/** The active ones. Only a coordinator's phone knows how many are `onShift` at each. */
export const selectStations = createSelector(
  [rowsOf('assignment'), rowsOf('shift'), rowsOf('station'), selectIsCoordinator],
  (assignments, shifts, stations, isCoordinator) =>
    coverageOf({ assignments, shifts, stations })
      .posts.map(({ station, team }) =>
        thingOf('station', station, {
          name: station.name,
          onShift: isCoordinator ? team.filter(({ isOnShift }) => isOnShift).length : null,
        }),
      )
      .sort(byName),
);

export const selectVehicles = createSelector([rowsOf('vehicle')], (vehicles) =>
  vehicles.map((row) => thingOf('vehicle', row, { name: row.callSign })).sort(byName),
);

export const selectStaff = createSelector(
  [
    rowsOf('assignment'),
    tableOf('person'),
    tableOf('station'),
    tableOf('vehicle'),
    (state) => selectUser(state)?.id,
    selectRegistrations,
  ],
  (assignments, people, stations, vehicles, ownId, registrations) => {
    const staff = assignments
      .filter(({ userId }) => people.get(userId)?.fullName)
      .map(({ stationId, userId, vehicleId }) =>
        thingOf('person', people.get(userId), {
          name: people.get(userId).fullName,
          isSelf: userId === ownId,
          station: stations.get(stationId),
          vehicle: vehicles.get(vehicleId),
        }),
      );

    return tellApart(staff, registrations).sort(byName);
  },
);

/** Latest first. An operator's phone holds some records too, but pins are for coordinators. */
export const selectRecords = createSelector([rowsOf('intervention'), selectIsCoordinator], (records, isCoordinator) =>
  (isCoordinator ? records.filter(isLocated) : [])
    .sort((a, b) => (a.startedAt < b.startedAt ? 1 : -1))
    .map((row) => thingOf('record', row)),
);

/** Who is assigned to a station or a vehicle. */
export const crewOf = ({ id, kind }, teams) => teams.filter((member) => member[kind]?.id === id);

/** Vehicles, then people, each where last heard of. A vehicle is where its crew is. */
export function placeTeams(vehicles, staff, positions) {
  const latest = new Map();

  for (const position of positions) latest.set(position.userId, latestOf([latest.get(position.userId), position]));

  const people = staff.map((person) => placed(person, latest.get(person.id)));

  return [...vehicles.map((vehicle) => placed(vehicle, latestOf(crewOf(vehicle, people)))), ...people];
}

/** The open emergencies and the one asked for, latest first. One sent with no fix goes where its sender was last seen. */
export const placeAlerts = (alerts, teams, askedId) =>
  alerts
    .filter(({ endedAt, id, type }) => type === 'emergency' && (!endedAt || id === askedId))
    .sort((a, b) => b.at.localeCompare(a.at))
    .map((row) => {
      const sender = teams.find(({ id }) => id === row.senderId);
      const isBorrowed = !isLocated(row) && isLocated(sender);
      const place = isBorrowed ? { lat: sender.lat, lon: sender.lon, fixAt: sender.at } : { fixAt: row.fixAt };

      return thingOf('alert', row, { ...place, isBorrowed, sender });
    });

/** Who could come to an alert or a person, nearest first. A vehicle stands for the crew aboard it. */
export function helpNear(origin, { stations, teams }, now) {
  const vehicles = new Map(teams.filter(({ kind }) => kind === 'vehicle').map((vehicle) => [vehicle.id, vehicle]));
  const isAboard = (thing) => thing.vehicle && distanceM(thing, vehicles.get(thing.vehicle.id)) < ABOARD_M;
  const callerId = origin.row.senderId ?? origin.id;

  return nearestTo(
    origin,
    [...teams, ...stations].filter((thing) => thing.id !== callerId && !isAboard(thing)),
    now,
  );
}
