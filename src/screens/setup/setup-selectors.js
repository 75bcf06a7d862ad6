import { createSelector } from '@reduxjs/toolkit';
import { readinessOf } from '@staffetta/domain/setup/readiness';

import { selectDirectory, selectUser } from '#src/store/account-slice.js';
import { rowsOf, selectCourse, tableOf } from '#src/store/view.js';

const collator = new Intl.Collator('it', { numeric: true });
const sortedBy = (field) => (rows) => [...rows].sort((a, b) => collator.compare(a[field] ?? '', b[field] ?? ''));

export const selectStations = createSelector([rowsOf('station')], sortedBy('name'));
export const selectVehicles = createSelector([rowsOf('vehicle')], sortedBy('callSign'));
export const selectTemplates = rowsOf('checklistTemplate');

/** Each assignment with its `fullName`, `profession`, `role`, `station` and `vehicle`, as far as they are known. */
export const selectTeam = createSelector(
  [rowsOf('assignment'), tableOf('person'), tableOf('station'), tableOf('vehicle'), selectDirectory, selectUser],
  (assignments, people, stations, vehicles, directory, user) => {
    // Someone assigned with no signal has no `person` row until the server answers.
    const accounts = new Map([...(directory?.people ?? []), user].map((account) => [account.id, account]));
    const members = assignments.map((assignment) => {
      const { stationId, userId, vehicleId } = assignment;
      const { fullName, profession, registeredAt, role } = { ...accounts.get(userId), ...people.get(userId) };
      const post = { station: stations.get(stationId), vehicle: vehicles.get(vehicleId) };

      return { ...assignment, ...post, fullName, profession, registeredAt, role };
    });

    return sortedBy('fullName')(members);
  },
);

export const selectReadiness = createSelector(
  [selectCourse, rowsOf('participant'), selectStations, selectTeam, selectTemplates, selectVehicles],
  (course, participants, stations, team, templates, vehicles) =>
    readinessOf({ course, participants, stations, team, templates, vehicles }),
);

export const stepsIn = (readiness, state) => Object.keys(readiness).filter((step) => readiness[step].state === state);
