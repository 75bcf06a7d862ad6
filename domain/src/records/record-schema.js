import { z } from 'zod';

import { COMPLAINTS, OUTCOMES, PATIENT_KINDS, SEVERITY_CLASSES } from '../clinical/vocabulary.js';
import { instant, latitude, list, longitude, orEmpty, text, uuid, withoutNulls } from '../fields.js';
import { LIMITS } from '../limits.js';
import { ENTRY_LISTS, ENTRY_SCHEMAS } from './entry-schemas.js';
import { missingToClose, partsAbove, TIERS } from './tiers.js';

const hasDistinctIds = (entries) => new Set(entries.map(({ id }) => id)).size === entries.length;
const listOf = (entry) => orEmpty(list(entry, LIMITS.recordEntries).refine(hasDistinctIds, 'duplicate_entry'));

/** What a person writes in a record. */
export const CONTENT_FIELDS = {
  tier: z.literal(TIERS),
  startedAt: instant,
  closedAt: instant.nullish(),
  participantId: uuid.nullish(),
  // Kept beside participantId too, so that the record names its patient whatever becomes of the roster.
  bib: text(LIMITS.bib).nullish(),
  patientKind: z.enum(PATIENT_KINDS).nullish(),
  patientDescription: text(LIMITS.name).nullish(),
  complaint: z.enum(COMPLAINTS).nullish(),
  complaintNote: text(LIMITS.shortText).nullish(),
  schwellnus: z.enum(SEVERITY_CLASSES).nullish(),
  outcome: z.enum(OUTCOMES).nullish(),
  hospital: text(LIMITS.name).nullish(),
  transferVehicle: text(LIMITS.name).nullish(),
  allergies: text(LIMITS.shortText).nullish(),
  careRefused: z.boolean().nullish(),
  ...Object.fromEntries(ENTRY_LISTS.map((name) => [name, listOf(ENTRY_SCHEMAS[name])])),
  notes: text(LIMITS.notes).nullish(),
};

/** Where the record was opened. The phone fills these in, and no later edit moves them. */
const PLACE_FIELDS = {
  stationId: uuid.nullish(),
  locationMissing: z.boolean(),
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  accuracyM: z.number().min(0).nullish(),
};

export const recordSchema = z
  .object({
    id: uuid,
    eventId: uuid,
    baseRevision: uuid.nullish(),
    reason: text(LIMITS.shortText).nullish(),
    settles: list(uuid, LIMITS.recordEntries).nullish(),
    // Without it, a settlement that has an end time closes the record.
    staysDraft: z.boolean().nullish(),
    ...PLACE_FIELDS,
    ...CONTENT_FIELDS,
  })
  .overwrite(withoutNulls);

const pick = (fields) => (record) => withoutNulls(record, fields);

export const contentOf = pick(Object.keys(CONTENT_FIELDS));
export const placeOf = pick(Object.keys(PLACE_FIELDS));

/** Every time in the record, as `[path, instant]`. */
export function timesOf(record) {
  const times = [['startedAt', record.startedAt]];

  if (record.closedAt) times.push(['closedAt', record.closedAt]);

  for (const name of ENTRY_LISTS) {
    record[name]?.forEach(({ at }, index) => at && times.push([`${name}.${index}.at`, at]));
  }

  return times;
}

/** What is wrong between the fields of a record that passed its schema. Only a closing record must be complete. */
export function recordIssues(record, { createdAt, closing }) {
  const issues = [];
  const require = (path) => issues.push({ path, code: 'required' });

  if (closing) missingToClose(record).forEach(require);
  if (!record.locationMissing) ['lat', 'lon'].filter((field) => record[field] == null).forEach(require);
  if (partsAbove(record, record.tier).length > 0) issues.push({ path: 'tier', code: 'tier_too_low' });
  for (const [path, at] of timesOf(record)) if (at > createdAt) issues.push({ path, code: 'in_future' });

  return issues;
}
