import { CODE_PAGES } from '@staffetta/domain/participants/start-list-columns';
import iconv from 'iconv-lite';

const SHOWN_WORDS = 3;

const accentedWords = (text) =>
  [...new Set(text.match(/[a-zA-Z\P{ASCII}]+/gu))].filter((word) => /\P{ASCII}/u.test(word));

/** For the coordinator to choose from: the same few `names` as each code page spells them, those that vary most first. */
export function spellingsOf(bytes, encoding, names) {
  if (!CODE_PAGES.includes(encoding)) return [];

  // Any other word of the file could be from a history.
  const inNames = new Set(accentedWords(names.join(' ')));
  const words = accentedWords(iconv.decode(bytes, 'latin1'))
    .map((word) => CODE_PAGES.map((page) => iconv.decode(Buffer.from(word, 'latin1'), page)))
    .filter((spelled) => inNames.has(spelled[CODE_PAGES.indexOf(encoding)]))
    .sort((a, b) => new Set(b).size - new Set(a).size)
    .slice(0, SHOWN_WORDS);

  return words.length > 0 ? CODE_PAGES.map((page, at) => ({ encoding: page, names: words.map((all) => all[at]) })) : [];
}
