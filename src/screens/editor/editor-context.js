import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { selectRow } from '#src/store/view.js';

export const EditorContext = createContext(null);

/** What `createEditor` gives. It never changes, so a part redraws only for the fields that it watches. */
export const useEditor = () => use(EditorContext);

export const useFields = (...name) => useWatch({ control: useEditor().form.control, name });

/** The record's patient fields, with the roster's `participant` if it still has one. */
export function usePatient() {
  const [participantId, bib, patientKind, patientDescription] = useFields(
    'participantId',
    'bib',
    'patientKind',
    'patientDescription',
  );
  const participant = useSelector((state) => selectRow(state, 'participant', participantId));

  return { bib: participant?.bib ?? bib, participant, participantId, patientDescription, patientKind };
}
