import { dosesOf, visitOf } from '@staffetta/domain/participants/earlier-care';
import { describeEntry } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { useNow } from '#src/hooks/use-now.js';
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
  const now = useNow();
  const { record } = useEditor();
  const { participant } = usePatient();
  const [medications] = useFields('medications');
  const stations = useSelector((state) => selectTable(state, 'station'));
  const care = useEarlierCare(participant, { exceptId: record.id });

  const here = visitOf({ ...record.place, id: record.id, medications: medications.filter(({ id }) => id !== entryId) });
  const doses = dosesOf([here, ...care.visits]).map((dose) => ({
    ...dose,
    ago: words.format.ago(dose.at, now),
    what: describeEntry('medications', dose, words),
    where: stations.get(dose.stationId)?.name,
  }));

  return { ...care, doses, isIdentified: Boolean(participant) };
}
