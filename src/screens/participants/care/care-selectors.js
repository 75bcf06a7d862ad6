import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { careIn, isCareOf, undecidedVersions } from '@staffetta/domain/participants/earlier-care';
import { reviseRecord } from '@staffetta/domain/records/revision';

import { selectEventId } from '#src/store/account-slice.js';
import { awaitsDecision, selectRefused } from '#src/store/outbox-selectors.js';
import { confirmedTable } from '#src/store/tables.js';
import { rowsOf, selectRow } from '#src/store/view.js';

const recordsOf = weakMapMemoize((table, id, bib) => careIn(table.pages(), { bib, id }));

const selectConfirmed = (state, { bib, id }) =>
  recordsOf(confirmedTable(state.rows, selectEventId(state), 'intervention'), id, bib);

/** A patient's records as this phone shows them. */
export function selectHeldRecords(state, patient, exceptId) {
  const unsent = state.outbox.entries
    .filter(({ item }) => item.entity === 'intervention' && isCareOf(item.payload, patient))
    .map(({ item }) => item.payload);

  return [...new Set([...selectConfirmed(state, patient), ...unsent].map(({ id }) => id))]
    .filter((id) => id !== exceptId)
    .map((id) => selectRow(state, 'intervention', id))
    .filter((record) => record && isCareOf(record, patient));
}

const selectUndecided = createSelector(
  [selectRefused, rowsOf('review'), selectEventId],
  (refused, reviews, eventId) => {
    const own = refused
      .filter(awaitsDecision)
      .filter(({ item }) => item.entity === 'intervention' && item.payload.eventId === eventId)
      .map(({ item }) => [item.payload.id, reviseRecord(item, {})]);
    const open = reviews.filter(({ entity, status }) => entity === 'intervention' && status === 'open');

    return [...new Map(own).values(), ...undecidedVersions(open)];
  },
);

/**
 * The versions of a patient's records that the phone holds and does not show: those that wait for a coordinator, and those
 * under an edit that did not start from them. `editedId` is the record in the editor.
 */
export function selectHiddenVersions(state, patient, editedId) {
  function isUnderEdit({ id, revision }) {
    const edits = state.outbox.entries.filter((entry) => entry.item.payload.id === id && entry.state !== 'refused');
    const knowsOfIt = ({ item }) => item.id === revision || item.payload.baseRevision === revision;

    return (id === editedId || edits.length > 0) && !edits.some(knowsOfIt);
  }

  return [
    ...selectConfirmed(state, patient).filter(isUnderEdit),
    ...selectUndecided(state).filter((version) => isCareOf(version, patient)),
  ];
}
