/** A bib without its case, spacing and leading zeros. */
export const plainBib = (bib) =>
  bib
    .replace(/[\s-]+/g, '')
    .replace(/^0+(?=.)/, '')
    .toUpperCase();
