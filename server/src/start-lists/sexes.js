import { keyOf } from './headings.js';

const WORDS = {
  M: 'm h v male man men maschio maschile masch masc uomo uomini homme hommes masculin mannlich maennlich mann herr herren hombre varon varonil masculino mr monsieur sig signor signore sr senor',
  F: 'f w female woman women femmina femminile femm fem donna donne femme femmes feminin weiblich frau dame damen mujer femenino femenina femenil mrs ms miss mme madame mlle melle mademoiselle sigra signa signora sra srta senora',
  X: 'x nb nonbinary nonbinario nonbinaire nobinario nichtbinar divers diverse altro other autre otro',
};

const SEX_OF_WORD = Object.entries(WORDS).flatMap(([sex, words]) => words.split(' ').map((word) => [word, sex]));

/**
 * Gives a function from a cell of one column to M, F, X or undefined. Three letters mean what their company says: M is
 * mujer beside H or V, D is donna beside U but divers beside W, and U is uomo only where men have no other letter.
 * Under a Spanish heading, an M with no company could be either.
 */
export function sexReader({ headings, cells }) {
  const keys = new Map([...new Set(cells)].map((cell) => [cell, keyOf(cell)]));
  const used = new Set(keys.values());
  const uses = (...letters) => letters.some((letter) => used.has(letter));
  const sexes = new Map(SEX_OF_WORD);
  const namesWomen = uses('d', ...WORDS.F.split(' '));
  const isSpanish = headings.some((heading) => ['sexo', 'genero'].includes(keyOf(heading)));

  if (!namesWomen && uses('h', 'v', 'hombre')) sexes.set('m', 'F');
  else if (!namesWomen && isSpanish) sexes.delete('m');

  if (uses('w')) sexes.set('d', 'X');
  else if (uses('d') && uses('u', 'h') && !uses('m')) sexes.set('d', 'F').set('u', 'M');

  return (cell) => sexes.get(keys.get(cell));
}
