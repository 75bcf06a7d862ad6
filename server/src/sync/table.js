const snakeCase = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

// Sealed values travel end to end in one binary parameter, beside where each starts. In JSON they would double in size.
const SEALED = `nullif(substr($2::bytea, ($3::integer[])[ordinality], $3[ordinality + 1] - $3[ordinality]), '')`;
const NOTHING = Buffer.alloc(0);

/**
 * How a ledger entity is kept. `columns` lists the fields stored in the clear, each in the column of its snake_case
 * name. With `sealRest`, every other field of a row goes into the `sealed` column. `usableUnopened` says that no
 * rule or screen depends on those fields. `changing` lists the fields that a later write can change, if not all.
 */
export function table(name, columns, { sealRest = false, usableUnopened = false, appendOnly = false, changing } = {}) {
  const fields = ['id', ...columns.split(' ')];
  const stored = sealRest ? [...fields, 'sealed'] : fields;
  const names = stored.map(snakeCase);
  const columnOf = Object.fromEntries(fields.map((field, index) => [field, names[index]]));
  const updates = (changing?.split(' ') ?? stored.slice(1))
    .map(snakeCase)
    .map((column) => `${column} = excluded.${column}`);
  const insert = `INSERT INTO ${name} (${names})
    SELECT ${names.map((column) => (column === 'sealed' ? SEALED : column))}
    FROM json_populate_recordset(NULL::${name}, $1) WITH ORDINALITY`;

  function split(row, keyring) {
    const clear = {};
    let rest;

    for (const field in row) {
      if (Object.hasOwn(columnOf, field)) clear[columnOf[field]] = row[field];
      else if (sealRest && row[field] != null) (rest ??= {})[field] = row[field];
    }

    return { clear, sealed: rest ? keyring.seal(rest, row.id) : NOTHING };
  }

  function valuesOf(rows, keyring) {
    const parts = rows.map((row) => split(row, keyring));
    const json = JSON.stringify(parts.map(({ clear }) => clear));
    const starts = [1];

    if (!sealRest) return [json];
    for (const { sealed } of parts) starts.push(starts.at(-1) + sealed.length);

    return [json, Buffer.concat(parts.map(({ sealed }) => sealed)), starts];
  }

  const writer = (kind, text) => (rows, keyring) =>
    rows.length === 0 ? [] : [{ name: `${kind}-${name}`, text, values: valuesOf(rows, keyring) }];

  return {
    appendOnly,
    columnOf,
    usableUnopened,
    select: `SELECT ${stored.map((field, index) => `${names[index]} AS "${field}"`)} FROM ${name}`,
    fromStored: ({ sealed, ...row }, keyring) => (sealed ? { ...keyring.open(sealed, row.id), ...row } : row),

    // These take `(rows, keyring)`, and give the statements to send.
    insert: writer('insert', insert),
    upsert: writer('upsert', appendOnly ? insert : `${insert} ON CONFLICT (id) DO UPDATE SET ${updates}`),
  };
}
