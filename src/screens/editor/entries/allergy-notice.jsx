import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Icon } from '#src/components/icon.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Span } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectHeldRecords, selectHiddenVersions } from '#src/screens/participants/care/care-selectors.js';

import { useEditor, useFields, usePatient } from '../editor-context.js';
import { DeclaredAllergies } from './declared-allergies.jsx';

/** Only from the records on this phone: earlier care tells nothing of the allergies noted at other posts. */
function selectNotedElsewhere(state, patient, { allergies, id }) {
  const others = selectHiddenVersions(state, patient).filter((version) => version.id !== id);
  const noted = [...selectHeldRecords(state, patient, id), ...others].map((record) => record.allergies);

  return dotted([...new Set(noted)].filter((text) => text !== allergies?.trim()));
}

const warningOf = (title, allergies) => ({
  leading: <Icon name="alert-outline" tone="warning" />,
  subtitle: (
    <Span tone="warning" weight="bold">
      {allergies}
    </Span>
  ),
  title,
});

/** What the patient said of their allergies, and their history. An empty field is a question to ask, never "none". */
export function AllergyNotice() {
  const { t } = useWords();
  const { record, showSheet } = useEditor();
  const { bib, participant, participantId } = usePatient();
  const [allergies] = useFields('allergies');
  const earlier = useSelector((state) =>
    selectNotedElsewhere(state, { bib, id: participantId }, { allergies, id: record.id }),
  );

  const told = allergies?.trim()
    ? warningOf(t('record.field.allergies'), allergies)
    : {
        leading: <Icon name="help-circle-outline" tone="secondary" />,
        subtitle: t('editor.medications.askAllergies'),
        title: t('editor.medications.allergiesUnknown'),
      };

  return (
    <ListGroup>
      {earlier ? <ListRow dense {...warningOf(t('editor.medications.earlierAllergies'), earlier)} /> : null}
      <ListRow dense onPress={() => showSheet('details')} {...told} />
      {participant ? <DeclaredAllergies participant={participant} /> : null}
    </ListGroup>
  );
}
