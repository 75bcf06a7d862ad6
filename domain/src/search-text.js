// Unicode does not split these into a plain letter and an accent.
const LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i' };
const SPECIAL_LETTER = new RegExp(`[${Object.keys(LETTERS).join('')}]`, 'g');

/** The form in which a query and the text it searches are compared: `Nicolò D’Amico` becomes `nicolo damico`. */
export const fold = (text) =>
  text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, (letter) => LETTERS[letter])
    .replace(/(\d),(?=\d|$)/g, '$1.')
    .replace(/[\s,()/\u2010-\u2015-]+/g, ' ')
    .trim();
