export const isObject = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);

/** A look-up by a key that a client chose, which may be "constructor". */
export const own = (table, key) => (Object.hasOwn(table, key) ? table[key] : undefined);
