import { z } from 'zod';

// PostgreSQL stores neither NUL nor half an emoji, and neither is worth refusing a record for.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\x00\ud800-\udfff]/gu;

export const uuid = z.guid().toLowerCase();

/** Always in the form of `toISOString()`, so that instants compare as text. */
export const instant = z.iso
  .datetime({ abort: true, offset: true })
  .overwrite((value) => (value.length === 24 ? value : new Date(value).toISOString()))
  .refine((value) => value >= '0001', 'malformed');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const text = (max) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').trim())
    .max(max);

export const requiredText = (max) => text(max).min(1);

const valueAt = (input, path) => path.reduce((value, key) => value?.[key], input);

/** Counts first, and stops at the first wrong element: z.array would spend seconds on the issues of a long bad list. */
export function list(element, max) {
  function readElements(inputs, { issues }) {
    const values = [];

    for (const input of inputs) {
      const { data, error } = element.safeParse(input);

      if (error) {
        for (const { path, ...issue } of error.issues) {
          issues.push({ ...issue, input: valueAt(input, path), path: [values.length, ...path] });
        }

        return z.NEVER;
      }

      values.push(data);
    }

    return values;
  }

  return z.array(z.unknown()).max(max).transform(readElements);
}

export const orEmpty = (listSchema) => listSchema.nullish().transform((values) => values ?? []);

const CUSTOM_CODE = /^[a-z_]+$/;

function codeOf(issue) {
  if (CUSTOM_CODE.test(issue.message)) return issue.message;
  if (issue.input == null) return 'required';
  if (issue.code === 'too_big') return { string: 'too_long', array: 'too_many' }[issue.origin] ?? 'out_of_range';
  if (issue.code === 'too_small') return ['string', 'array'].includes(issue.origin) ? 'required' : 'out_of_range';

  return issue.expected === 'int' ? 'not_whole' : 'malformed';
}

/**
 * Gives `{ value }`, or `{ issues: [{ path, code }] }` with dotted paths. A schema names a code of its own by using it
 * as the message; the others are required, too_long, too_many, out_of_range, not_whole and malformed.
 */
export function validate(schema, input) {
  // An issue needs its input to be worded, but asking zod for that slows every parse, so only a failed one asks.
  const quick = schema.safeParse(input);
  const result = quick.success ? quick : schema.safeParse(input, { reportInput: true });

  if (result.success) return { value: result.data };

  return { issues: result.error.issues.map((issue) => ({ path: issue.path.join('.'), code: codeOf(issue) })) };
}

export function withoutNulls(object, keys = Object.keys(object)) {
  const kept = {};

  for (const key of keys) if (object[key] != null) kept[key] = object[key];

  return kept;
}
