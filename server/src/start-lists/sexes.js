import { keyOf } from './headings.js';

const WORDS = {
  M: 'm h v male man men maschio maschile masch masc uomo uomini homme hommes masculin mannlich maennlich mann herr herren hombre varon masculino',
  F: 'f w female woman women femmina femminile femm fem donna donne femme femmes feminin weiblich frau dame damen mujer femenino femenina',
  X: 'x nb nonbinary nonbinario nonbinaire nobinario nichtbinar divers diverse altro other autre otro',
};

const SEX_OF_WORD = Object.entries(WORDS).flatMap(([sex, words]) => words.split(' ').map((word) => [word, sex]));

/**
 * Gives a function from a cell of one column to M, F, X or undefined. Three letters mean what their company says: M is
 * mujer beside H or V, D is donna beside U but divers beside W, and U is uomo only where men have no other letter.
 */
export function sexReader(cells) {
  const keys = new Map([...new Set(cells)].map((cell) => [cell, keyOf(cell)]));
  const used = new Set(keys.values());
  const uses = (...letters) => letters.some((letter) => used.has(letter));
  const sexes = new Map(SEX_OF_WORD);

  if (uses('h', 'v') && !uses('f', 'w')) sexes.set('m', 'F');
  if (uses('w')) sexes.set('d', 'X');
  else if (uses('d') && uses('u', 'h') && !uses('m')) sexes.set('d', 'F').set('u', 'M');

  return (cell) => sexes.get(keys.get(cell));
}
