import { instant } from '@staffetta/domain/fields';
import { describeEntry, describeParticipant, dotted } from '@staffetta/domain/records/describe';
import { ENTRY_SCHEMAS } from '@staffetta/domain/records/entry-schemas';
import { isObject, own } from '@staffetta/domain/untrusted-json';

// A held item can be any JSON. Its keys and values are only ever looked up as own properties, never passed to t().
const BOOKKEEPING = [
  'id',
  'eventId',
  'baseRevision',
  'settles',
  'formularyId',
  'templateId',
  'itemId',
  'knownZone',
  'alertId',
  'suspensionId',
];
const LABELS = ['record.field', 'record.entryField', 'vocabulary.vital', 'review.refused.field'];

const VOCABULARIES = {
  bodyRegion: 'region',
  complaint: 'complaint',
  outcome: 'outcome',
  patientKind: 'patientKind',
  route: 'route',
  sex: 'sex',
  side: 'side',
  stationType: 'stationType',
  status: 'eventStatus',
  tempSite: 'tempSite',
  tier: 'tier',
  type: 'stationType',
  unit: 'unit',
};
const KIND_VOCABULARIES = { injuries: 'injury', pathologies: 'pathology', treatments: 'treatment' };

const REFERENCES = {
  participantId: ['participant', describeParticipant],
  stationId: ['station', ({ name }) => name],
  userId: ['person', ({ fullName }) => fullName],
  vehicleId: ['vehicle', ({ callSign }) => callSign],
};

const wordIn = (t, table, key) => own(t(table, { returnObjects: true }), key);

function vocabularyOf(field, parent) {
  if (parent === 'marks') return 'mark';

  return field === 'kind' ? own(KIND_VOCABULARIES, parent) : own(VOCABULARIES, field);
}

function describePlain(value, [field, parent], { rowOf, words: { t, format } }) {
  const [entity, nameOf] = own(REFERENCES, field) ?? [];
  const vocabulary = vocabularyOf(field, parent);
  const word = vocabulary && wordIn(t, `vocabulary.${vocabulary}`, value);
  const alertWord = ['type', 'answer'].includes(field) && wordIn(t, 'review.refused.alert', value);

  if (entity) return nameOf(rowOf(entity, value) ?? {}) || t('review.refused.notInEvent');
  if (word) return word;
  if (alertWord) return alertWord;
  if (field === 'kind' && !parent && ['in', 'out'].includes(value)) return t(`shifts.${value}.title`);
  if (field === 'schwellnus') return dotted([String(value), wordIn(t, 'vocabulary.severity', value)]);
  if (typeof value === 'boolean') return t(value ? 'record.yes' : 'record.no');
  if (typeof value === 'number') return format.plain(value);

  return instant.safeParse(value).success ? format.dateTime(value) : value;
}

function describeSoundEntry(value, [list], { words }) {
  const entry = own(ENTRY_SCHEMAS, list)?.safeParse(value).data;

  return (
    entry && dotted([entry.at && words.format.dateTime(entry.at), describeEntry(list, entry, words), entry.atcCode])
  );
}

function describeValue(value, path, context) {
  if (value === null) return '';
  if (Array.isArray(value))
    return value
      .map((each) => `• ${describeSoundEntry(each, path, context) ?? describeValue(each, path, context)}`)
      .join('\n');
  if (!isObject(value)) return describePlain(value, path, context);

  return dotted(
    linesOf(value, path, context).map(({ label, value: text }) =>
      context.words.t('common.labelled', { label, value: text }),
    ),
  );
}

function linesOf(object, path, context) {
  const { t } = context.words;

  return Object.entries(object)
    .filter(([field]) => !BOOKKEEPING.includes(field))
    .map(([field, value]) => ({
      key: field,
      label: LABELS.map((table) => wordIn(t, table, field)).find(Boolean) ?? t('review.refused.otherField', { field }),
      value: describeValue(value, [field, ...path], context),
    }))
    .filter(({ value }) => value !== '');
}

/** All that a held item's payload says, as `[{ key, label, value }]`: in words where we have them, else as it came. */
export function heldLines(item, rowOf, words) {
  const payload = item?.payload ?? null;

  return linesOf(isObject(payload) ? payload : { content: payload }, [], { rowOf, words });
}
