// Symbols only: a unit that is a whole word reads well enough on the next line.
const BEFORE_UNIT = /(\d) (?=(?:mg|g|mcg|mL|L\/min|mEq|°C|bpm|mmHg|km|m|h|min|s)\b)/g;

/** For showing only: keeps a line from ending between a number and its unit, as in "500 mL". */
export const bindUnits = (text) => text.replace(BEFORE_UNIT, '$1\u00A0');
