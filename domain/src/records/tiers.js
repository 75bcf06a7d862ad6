export const TIERS = [1, 2, 3];

/** What each tier adds to the one below. */
const TIER_PARTS = { 2: ['vitals', 'injuries', 'treatments'], 3: ['pathologies', 'medications', 'notes'] };

/** The parts that the record holds and `tier` has no room for: why it cannot be lowered to that tier. */
export const partsAbove = (record, tier) =>
  TIERS.filter((higher) => higher > tier)
    .flatMap((higher) => TIER_PARTS[higher])
    .filter((part) => record[part]?.length > 0);

/** What the record still needs before it can be closed, in the editor's order. */
export function missingToClose(record) {
  const missing = ['complaint', 'schwellnus', 'outcome'].filter((field) => !record[field]);

  return record.tier >= 2 && !record.vitals?.length ? [...missing, 'vitals'] : missing;
}
