import { describeGiven, dosesBeyond, dosesOf, visitOf } from '@staffetta/domain/participants/earlier-care';
import { useSelector } from 'react-redux';

import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { useEarlierCare } from '#src/screens/participants/care/use-earlier-care.js';
import { selectTable } from '#src/store/view.js';

import { useEditor, useFields, usePatient } from '../editor-context.js';

/**
 * What `useEarlierCare` gives, with `doses`: every drug that this patient has had, here or elsewhere, but for the entry
 * being edited. Each is worded as `what`, `ago` and `where`.
 */
export function useGivenDoses(entryId) {
  const words = useWords();
  const now = usePhoneNow();
  const { dosesListed, record } = useEditor();
  const { bib, participantId } = usePatient();
  const [medications, treatments] = useFields('medications', 'treatments');
  const stations = useSelector((state) => selectTable(state, 'station'));
  const care = useEarlierCare({ bib, id: participantId }, { exceptId: record.id });

  const others = medications.filter(({ id }) => id !== entryId);
  const here = visitOf({ ...record.place, id: record.id, medications: others, treatments });
  // Someone else's version of this same record.
  const unseen = dosesBeyond(dosesListed, care.excepted?.medications ?? []);
  const doses = dosesOf([{ ...here, medications: [...here.medications, ...unseen] }, ...care.visits]).map((dose) => ({
    ...dose,
    ago: words.format.ago(dose.at, now),
    what: describeGiven(dose, words),
    where: stations.get(dose.stationId)?.name,
  }));

  return { ...care, doses };
}
