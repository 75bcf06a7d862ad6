import { useTranslation } from 'react-i18next';

import { Icon } from '#src/components/icon.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';

import { useEditor, useFields } from '../editor-context.js';

/** What the patient said of their allergies. An empty field is a question still to ask, never "none". */
export function AllergyNotice() {
  const { t } = useTranslation();
  const { showSheet } = useEditor();
  const [allergies] = useFields('allergies');

  if (allergies?.trim()) return <Notice message={allergies} title={t('record.field.allergies')} tone="warning" />;

  return (
    <ListGroup>
      <ListRow
        dense
        leading={<Icon name="help-circle-outline" tone="secondary" />}
        subtitle={t('editor.medications.askAllergies')}
        title={t('editor.medications.allergiesUnknown')}
        onPress={() => showSheet('details')}
      />
    </ListGroup>
  );
}
