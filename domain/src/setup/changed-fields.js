import isEqual from 'fast-deep-equal';

/** What a put should name, so that it leaves alone whatever another coordinator changed meanwhile. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => !isEqual(before[field], value)));
