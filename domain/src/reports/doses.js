import { drugNameIn, FORMULARY } from '../clinical/formulary.js';
import { isUncodedDrug } from '../records/drugs-given.js';
import { fold } from '../search-text.js';

// Its description is free text, which may name anyone.
const UNCODED = { atcCode: null, drugName: null };

const listedAs = ({ atcCode, drugName }) =>
  FORMULARY.find((drug) => drug.atcCode === atcCode && Object.values(drug.names).map(fold).includes(fold(drugName)));

/** One of `drugsGiven` as it is counted. A formulary's drug that was typed by hand is still that drug. */
export function countedDose(given) {
  if (isUncodedDrug(given)) return UNCODED;

  const listed = !given.formularyId && listedAs(given);

  return listed ? { ...given, formularyId: listed.id, drugName: listed.names.en } : given;
}

export const countedName = (drug, { t, format }) =>
  drug.atcCode ? drugNameIn(format.locale, drug) : t('vocabulary.treatment.drug');
