import { HISTORY_FIELDS } from '@staffetta/domain/participants/start-list-columns';

import { isFormulaError } from './formulas.js';

const UNKNOWN = /^(?:\?+|n\/d|n\.d\.?|tb[ad])$/i;
const NOTHING =
  /^(?:[-–—/.0]+|n\/a|n\.a\.?|null|nil|no|non|none|nein|keine|nessun[ao]|niente|nulla|aucune?|n[ée]ant|ras|ningun[ao]|fals[eo]|faux|falsch)\.?$/i;

// Most lists are empty, and one shared array is copied out of the reading thread once.
const NO_ENTRIES = [];

// A lookup that found no medical form must never read as "no allergies".
const isUnknown = (text) => UNKNOWN.test(text) || isFormulaError(text);

/** Undefined when the cells say that nobody knows. */
function listOf(cells) {
  const filled = cells.filter(Boolean);

  if (filled.length === 0) return NO_ENTRIES;

  const parts = filled.flatMap((cell) => cell.split(/[;|\r\n]/)).map((part) => part.trim());
  const entries = [...new Set(parts)].filter((part) => part && !isUnknown(part) && !NOTHING.test(part));

  return entries.length === 0 && parts.some(isUnknown) ? undefined : entries;
}

/** The lists that a row gives, or undefined when it gives none. */
export function historyOf(cells, columns) {
  let history;

  for (const field of HISTORY_FIELDS) {
    const list = columns[field].length > 0 && listOf(columns[field].map((at) => cells[at]));

    if (list) (history ??= {})[field] = list;
  }

  return history;
}

export const declaresAnything = (history) => HISTORY_FIELDS.some((field) => history?.[field]?.length > 0);
