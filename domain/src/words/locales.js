export const LOCALES = ['it', 'en'];

/** Each in its own language, so that someone lost in the other one can find theirs. */
export const LOCALE_NAMES = { en: 'English', it: 'Italiano' };

/** The first supported language among tags such as `it-CH`, given in order of preference; else English. */
export const pickLocale = (languageTags) =>
  languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find((language) => LOCALES.includes(language)) ?? 'en';
