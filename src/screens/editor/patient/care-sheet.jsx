import { describePatient } from '@staffetta/domain/records/describe';

import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { EarlierCare } from '#src/screens/participants/care/earlier-care.jsx';

import { useEditor, usePatient } from '../editor-context.js';

export function CareSheet({ onClose }) {
  const words = useWords();
  const { record } = useEditor();
  const patient = usePatient();

  return (
    <Sheet
      subtitle={describePatient(patient, patient.participant, words)}
      title={words.t('care.title')}
      onClose={onClose}
    >
      <EarlierCare exceptId={record.id} patient={{ bib: patient.bib, id: patient.participantId }} />
    </Sheet>
  );
}
