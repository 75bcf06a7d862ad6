// Each helper takes a phone from `openPhone`, in either language. Choices are vocabulary keys, and numbers are text.
import { expect } from '@playwright/test';

export const button = (phone, key) => phone.getByRole('button', { name: phone.t(key), exact: true });
export const field = (phone, key) => phone.getByRole('textbox', { name: phone.t(key), exact: true });
export const signField = (phone, sign) => field(phone, `vocabulary.vitalShort.${sign}`);

const radio = (within, name) => within.getByRole('radio', { name, exact: true });

export const chip = (phone, key) => radio(phone, phone.t(`vocabulary.${key}`));
export const tierChip = (phone, tier) => radio(phone, `${tier} · ${phone.t(`vocabulary.tierShort.${tier}`)}`);

export const classChip = (phone, severity) =>
  radio(phone, phone.t('common.severityClass', { severity, name: phone.t(`vocabulary.severity.${severity}`) }));

/** From the event's home. Given the `race`, from the event picker, where a phone starts. */
export async function startRecord(phone, race) {
  if (race) await phone.getByRole('button', { name: race.event.name }).click();
  await button(phone, 'home.newIntervention').click();
  await expect(field(phone, 'record.field.bib')).toBeVisible();
}

/** Taps the chip, or finds the choice behind "More…". */
async function choose(phone, label, vocabulary, key, chipVocabulary = vocabulary) {
  const group = phone.getByRole('radiogroup', { name: phone.t(label), exact: true });
  const quick = radio(group, phone.t(`vocabulary.${chipVocabulary}.${key}`));

  await group.waitFor();
  if (await quick.count()) return quick.click();

  await group.getByRole('radio').last().click();
  await radio(phone.getByRole('dialog'), phone.t(`vocabulary.${vocabulary}.${key}`)).click();
}

export async function assess(phone, { complaint, schwellnus, outcome }) {
  if (complaint) await choose(phone, 'record.field.complaint', 'complaint', complaint, 'complaintShort');
  if (schwellnus) await classChip(phone, schwellnus).click();
  if (['III', 'IV'].includes(schwellnus)) await button(phone, 'alerts.notNow').click();
  if (outcome) await chip(phone, `outcomeShort.${outcome}`).click();
  if (outcome === 'deceased') await button(phone, 'editor.deceased.confirm').click();
}

export async function typeReading(phone, signs) {
  for (const [sign, text] of Object.entries(signs)) await signField(phone, sign).fill(String(text));
}

export async function addReading(phone, signs) {
  await typeReading(phone, signs);
  await button(phone, 'editor.vitals.add').click();
}

async function addInjury(phone, { kind, bodyRegion, side }) {
  await button(phone, 'editor.injuries.add').click();
  await choose(phone, 'record.entryField.kind', 'injury', kind);
  if (bodyRegion) await choose(phone, 'record.entryField.bodyRegion', 'region', bodyRegion);
  if (side) await chip(phone, `side.${side}`).click();
  await button(phone, 'common.add').click();
}

const addKind =
  (list, vocabulary) =>
  async (phone, { kind }) => {
    await button(phone, `editor.${list}.add`).click();
    await choose(phone, 'record.entryField.kind', vocabulary, kind);
    await button(phone, 'common.add').click();
  };

const addTreatment = addKind('treatments', 'treatment');
const addPathology = addKind('pathologies', 'pathology');

/** Opens the drug screen and takes the first drug that `search` finds. */
async function findDrug(phone, search) {
  await button(phone, 'editor.medications.add').click();
  await phone.getByRole('searchbox').fill(search);
  await phone.getByRole('radio').first().click();
}

export async function typeDose(phone, { dose, unit, route }) {
  await field(phone, 'record.entryField.dose').fill(String(dose));
  await phone.getByRole('combobox', { name: phone.t('record.entryField.unit') }).selectOption(unit);
  await choose(phone, 'record.entryField.route', 'route', route, 'routeShort');
}

async function addDrug(phone, { search, ...given }) {
  await findDrug(phone, search);
  await typeDose(phone, given);
  await button(phone, 'common.add').click();
}

export async function pickTime(phone, time) {
  await phone.locator('dialog').getByRole('textbox').fill(time);
  await phone.getByRole('button', { name: 'OK' }).click();
}

export const TIER_1 = { bib: '377', complaint: 'blisters', schwellnus: 'I', outcome: 'returned_to_race' };

export const TIER_2 = {
  tier: 2,
  bib: '58',
  complaint: 'sprain',
  schwellnus: 'II',
  outcome: 'withdrawn',
  vitals: [{ hr: 96, sbp: 118, dbp: 74, spo2: 97 }],
  injuries: [{ kind: 'sprain', bodyRegion: 'ankle', side: 'right' }],
  treatments: [{ kind: 'splint' }],
};

export const TIER_3 = {
  tier: 3,
  bib: '1284',
  complaint: 'collapse',
  schwellnus: 'II',
  outcome: 'transferred_hospital',
  vitals: [
    { hr: 138, sbp: 88, dbp: 55, spo2: 96, gcs: 15, tempC: '38,5' },
    { hr: 108, sbp: 112, dbp: 68, spo2: 97, gcs: 15 },
  ],
  treatments: [{ kind: 'iv_access' }],
  pathologies: [{ kind: 'eac' }],
  medications: [{ search: 'N02BE01', dose: 1, unit: 'g', route: 'iv' }],
  notes: 'Collapsed at the finish. Alert throughout.',
};

const ADD = {
  vitals: addReading,
  injuries: addInjury,
  treatments: addTreatment,
  pathologies: addPathology,
  medications: addDrug,
};

/** Fills the open editor with a record written like TIER_1, TIER_2 or TIER_3. Every part is optional. */
export async function fillRecord(phone, record) {
  if (record.bib) await field(phone, 'record.field.bib').fill(record.bib);
  if (record.tier) await tierChip(phone, record.tier).click();
  for (const [list, add] of Object.entries(ADD)) for (const entry of record[list] ?? []) await add(phone, entry);
  if (record.notes) await field(phone, 'record.field.notes').fill(record.notes);
  await assess(phone, record);
}

async function leaveBy(phone, key) {
  await button(phone, key).click();
  await expect(phone.getByText(phone.t(key), { exact: true })).toHaveCount(0);
}

export const closeRecord = (phone) => leaveBy(phone, 'editor.close');
export const saveDraft = (phone) => leaveBy(phone, 'editor.saveDraft');

export async function saveAmendment(phone, reason) {
  await field(phone, 'record.field.reason').fill(reason);
  await leaveBy(phone, 'editor.amend.save');
}

/** From the event's home to a closed record, and back. */
export async function recordIntervention(phone, record) {
  await startRecord(phone);
  await fillRecord(phone, record);
  await closeRecord(phone);
}
