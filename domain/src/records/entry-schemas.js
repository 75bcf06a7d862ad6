import { z } from 'zod';

import { TEMPERATURE_SITES, VITAL_MARKS, VITAL_SIGNS, VITALS } from '../clinical/vitals.js';
import { BODY_REGIONS, INJURY_KINDS, PATHOLOGIES, ROUTES, SIDES, TREATMENTS, UNITS } from '../clinical/vocabulary.js';
import { instant, requiredText, text, withoutNulls } from '../fields.js';
import { LIMITS } from '../limits.js';

const entry = (shape) => z.object({ id: z.int().min(0).max(1_000_000), ...shape }).overwrite(withoutNulls);
const description = text(LIMITS.shortText).nullish();

const measurements = Object.fromEntries(
  Object.entries(VITALS).map(([sign, { min, max, decimal }]) => [
    sign,
    (decimal ? z.number() : z.int()).min(min).max(max).nullish(),
  ]),
);

function checkReading({ value: reading, issues }) {
  const refuse = (path, message) => issues.push({ code: 'custom', input: reading, message, path });
  const marked = Object.keys(reading.marks ?? {});

  if (marked.length === 0 && VITAL_SIGNS.every((sign) => reading[sign] == null)) refuse([], 'reading_empty');
  if (reading.dbp > reading.sbp) refuse(['dbp'], 'above_systolic');
  for (const sign of marked) if (reading[sign] != null) refuse([sign], 'marked_and_measured');
}

export const atcCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]\d{2}[A-Z]{2}\d{2}$/, 'atc_malformed');

/** The lists of a record, with the schema of one entry in each. */
export const ENTRY_SCHEMAS = {
  vitals: entry({
    at: instant,
    ...measurements,
    tempSite: z.enum(TEMPERATURE_SITES).nullish(),
    marks: z.partialRecord(z.enum(VITAL_SIGNS), z.enum(VITAL_MARKS)).nullish(),
  }).check(checkReading),

  injuries: entry({
    kind: z.enum(INJURY_KINDS),
    bodyRegion: z.enum(BODY_REGIONS).nullish(),
    side: z.enum(SIDES).nullish(),
    description,
  }),

  treatments: entry({ at: instant, kind: z.enum(TREATMENTS).nullish(), description }).refine(
    (treatment) => treatment.description || (treatment.kind && !['drug', 'other'].includes(treatment.kind)),
    { message: 'required', path: ['description'] },
  ),

  pathologies: entry({ kind: z.enum(PATHOLOGIES), bodyRegion: z.enum(BODY_REGIONS).nullish(), description }),

  medications: entry({
    at: instant,
    atcCode,
    drugName: requiredText(LIMITS.name),
    formularyId: text(LIMITS.name).nullish(),
    dose: z.number().positive().max(100_000),
    unit: z.enum(UNITS),
    route: z.enum(ROUTES),
  }),
};

export const ENTRY_LISTS = Object.keys(ENTRY_SCHEMAS);
