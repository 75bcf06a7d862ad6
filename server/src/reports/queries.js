import { encounterReader } from '@staffetta/domain/reports/encounters';
import pLimit from 'p-limit';

import { findOpenRecordReviews } from '#server/participants/queries.js';
import { loadRows, loadRowsWhere } from '#server/sync/row-queries.js';

// Opening this many takes a few milliseconds, and other requests are served between two pages.
const RECORDS_IN_A_PAGE = 250;

async function findRoster(db, eventId) {
  const { rows } = await db.query(
    'SELECT id, bib, birth_year AS "birthYear", sex, deleted FROM participants WHERE event_id = $1',
    [eventId],
  );

  return rows;
}

async function findCurrentRevisionIds(db, eventId) {
  const { rows } = await db.query(
    "SELECT revision FROM interventions WHERE event_id = $1 AND status <> 'discarded' ORDER BY id",
    [eventId],
  );

  return rows.map(({ revision }) => revision);
}

/** How many records have a conflicting or a refused version that no coordinator has decided on. */
async function countUndecided(store, eventId) {
  const reviews = await loadRows(store, 'review', await findOpenRecordReviews(store.db, eventId));

  return new Set(reviews.map(({ id, entityId }) => entityId ?? id)).size;
}

async function readEncounters({ db, keyring }, ids, encounterOf) {
  // PostgreSQL reads one page while another is being opened.
  const inTurn = pLimit(2);
  const pages = [];

  async function read(page) {
    // Ids are random. The table's own order would tell the export's readers who came first within an hour.
    const { rows } = await db.query('SELECT id, sealed FROM revisions WHERE id = ANY($1) ORDER BY id', [page]);

    return rows.map(({ id, sealed }) => encounterOf(keyring.open(sealed, id).record));
  }

  for (let first = 0; first < ids.length; first += RECORDS_IN_A_PAGE) {
    pages.push(inTurn(read, ids.slice(first, first + RECORDS_IN_A_PAGE)));
  }

  return (await Promise.all(pages)).flat();
}

/** What the report and the export are made from. */
export async function loadRace(store, eventId) {
  const [event] = await loadRows(store, 'event', [eventId]);
  const stations = await loadRowsWhere(store, 'station', eventId, 'eventId', [eventId]);
  const [ids, roster] = await Promise.all([findCurrentRevisionIds(store.db, eventId), findRoster(store.db, eventId)]);
  const undecided = await countUndecided(store, eventId);
  const encounters = await readEncounters(store, ids, encounterReader(event, roster));

  return { event, stations, entrants: roster.filter(({ deleted }) => !deleted).length, encounters, undecided };
}

async function findAuthors(db, ids) {
  const { rows } = await db.query('SELECT id, full_name AS "fullName", profession FROM users WHERE id = ANY($1)', [
    ids,
  ]);

  return rows;
}

/** The rows that a record's revisions refer to, so that each can be printed by name. */
export async function loadReferences(store, record, revisions) {
  const idsIn = (...fields) => revisions.flatMap((revision) => fields.flatMap((field) => revision[field] ?? []));
  const [event] = await loadRows(store, 'event', [record.eventId]);
  const [station] = await loadRows(store, 'station', [record.stationId]);

  return {
    event,
    station,
    participants: await loadRows(store, 'participant', idsIn('participantId')),
    authors: await findAuthors(store.db, idsIn('authorId', 'savedBy')),
  };
}
