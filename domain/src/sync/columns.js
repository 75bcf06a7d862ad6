import { LIMITS } from '../limits.js';
import { isObject } from '../untrusted-json.js';

/*
 * A list turned on its side: all the ids together, all the pulses, all the notes. Like beside like gzips smaller. A column
 * is a plain list of its values, or:
 *
 * - `{ fields }` for objects: `[name, marks, column]` for each field, where `marks` has a 1 for each object that has it;
 * - `{ lengths, elements }` for lists, with the elements of them all in one column;
 * - `{ steps }` for instants: the milliseconds from each to the next, starting in 1970.
 */

const INSTANT_BYTES = 24;

const instantAt = (time) => new Date(time).toJSON();
const isInstant = (value) =>
  typeof value === 'string' && value.length === INSTANT_BYTES && instantAt(Date.parse(value)) === value;

function fieldsOf(objects) {
  const names = new Set();

  for (const object of objects) for (const name in object) names.add(name);

  return [...names].map((name) => {
    const values = objects.map((object) => (Object.hasOwn(object, name) ? object[name] : undefined));
    const marks = values.map((value) => (value === undefined ? '0' : '1')).join('');

    return [name, marks, columnOf(values.filter((value) => value !== undefined))];
  });
}

const stepsOf = (instants) => instants.map(Date.parse).map((time, index, times) => time - (times[index - 1] ?? 0));

function columnOf(values) {
  if (values.length === 0) return values;
  if (values.every(isObject)) return { fields: fieldsOf(values) };
  if (values.every(isInstant)) return { steps: stepsOf(values) };
  if (!values.every(Array.isArray)) return values;

  return { lengths: values.map(({ length }) => length), elements: columnOf(values.flat()) };
}

export const toColumns = (items) => columnOf([items]);

class Unreadable extends Error {}

function insist(condition, code = 'malformed') {
  if (!condition) throw new Unreadable(code);
}

/** Gives `{ items }`, or the `{ code }` of what is wrong. They may not grow past what a plain request could hold. */
export function fromColumns(columns) {
  let room = LIMITS.requestBytes;

  const spend = (bytes) => insist((room -= bytes) >= 0, 'too_long');

  function readLists({ lengths, elements }, count, depth) {
    insist(lengths.length === count && lengths.every((length) => Number.isInteger(length) && length >= 0));

    const total = lengths.reduce((sum, length) => sum + length, 0);
    const values = read(elements, total, depth + 1);
    let end = 0;

    return lengths.map((length) => values.slice(end, (end += length)));
  }

  function readObjects({ fields }, count, depth) {
    spend(count * '{}'.length);

    const objects = Array.from({ length: count }, () => ({}));

    for (const field of fields) {
      const [name, marks, column] = Array.isArray(field) ? field : [];

      insist(typeof name === 'string' && name !== '__proto__' && typeof marks === 'string' && marks.length === count);

      const owners = objects.filter((_, index) => marks[index] === '1');

      spend(owners.length * `"${name}":`.length);
      read(column, owners.length, depth + 1).forEach((value, index) => (owners[index][name] = value));
    }

    return objects;
  }

  function readInstants({ steps }, count) {
    let time = 0;

    insist(steps.length === count && steps.every(Number.isInteger));
    spend(count * INSTANT_BYTES);

    const instants = steps.map((step) => instantAt((time += step)));

    insist(!instants.includes(null));

    return instants;
  }

  function read(column, count, depth) {
    spend(count);

    if (Array.isArray(column)) {
      insist(column.length === count);

      return column;
    }

    if (Array.isArray(column?.steps)) return readInstants(column, count);

    insist(Array.isArray(column?.lengths ?? column?.fields));
    insist(depth <= LIMITS.itemDepth, 'too_deep');

    return (column.lengths ? readLists : readObjects)(column, count, depth);
  }

  try {
    return { items: read(columns, 1, 0)[0] };
  } catch (error) {
    if (error instanceof Unreadable) return { code: error.message };

    throw error;
  }
}
