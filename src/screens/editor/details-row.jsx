import { dotted } from '@staffetta/domain/records/describe';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor, useFields } from './editor-context.js';

/** The way to the optional fields, which shows those that are filled in. */
export function DetailsRow() {
  const { t } = useWords();
  const { showSheet } = useEditor();
  const [outcome, allergies, careRefused, ...others] = useFields(
    'outcome',
    'allergies',
    'careRefused',
    'hospital',
    'transferVehicle',
    'complaintNote',
  );

  const written = dotted([
    allergies && t('common.labelled', { label: t('record.field.allergies'), value: allergies }),
    careRefused && t('record.field.careRefused'),
    ...others,
  ]);
  const prompt = t(outcome === 'transferred_hospital' ? 'editor.details.transferPrompt' : 'editor.details.prompt');

  return (
    <ListGroup>
      <ListRow
        dense
        subtitle={written || prompt}
        title={t('editor.details.title')}
        onPress={() => showSheet('details')}
      />
    </ListGroup>
  );
}
