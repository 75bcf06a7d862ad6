import { Icon } from '#src/components/icon.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Span } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor, useFields, usePatient } from '../editor-context.js';
import { DeclaredAllergies } from './declared-allergies.jsx';

/** What the patient said of their allergies, and their history. An empty field is a question to ask, never "none". */
export function AllergyNotice() {
  const { t } = useWords();
  const { showSheet } = useEditor();
  const { participant } = usePatient();
  const [allergies] = useFields('allergies');

  const told = allergies?.trim()
    ? {
        leading: <Icon name="alert-outline" tone="warning" />,
        subtitle: (
          <Span tone="warning" weight="bold">
            {allergies}
          </Span>
        ),
        title: t('record.field.allergies'),
      }
    : {
        leading: <Icon name="help-circle-outline" tone="secondary" />,
        subtitle: t('editor.medications.askAllergies'),
        title: t('editor.medications.allergiesUnknown'),
      };

  return (
    <ListGroup>
      <ListRow dense onPress={() => showSheet('details')} {...told} />
      {participant ? <DeclaredAllergies participant={participant} /> : null}
    </ListGroup>
  );
}
