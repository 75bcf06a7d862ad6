import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { CheckboxRow } from '#src/components/checkbox-row.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor, useFields } from '../editor-context.js';

// A hospital that was typed stays in sight whatever the outcome becomes, so that it can be taken out.
const hasTransfer = ({ hospital, outcome, transferVehicle }) =>
  outcome === 'transferred_hospital' || Boolean(hospital || transferVehicle);

export function DetailsSheet({ onClose }) {
  const { t } = useWords();
  const { change, content, form } = useEditor();
  const [careRefused] = useFields('careRefused');
  const [isTransfer] = useState(() => hasTransfer(content()));

  const field = (name, maxLength) => (
    <FormText
      control={form.control}
      label={t(`record.field.${name}`)}
      maxLength={maxLength}
      name={name}
      placeholder={t(`editor.details.${name}`)}
    />
  );

  return (
    <Sheet
      footer={<Button title={t('common.done')} onPress={onClose} />}
      subtitle={t('editor.details.optional')}
      title={t('editor.details.title')}
      onClose={onClose}
    >
      {isTransfer ? field('hospital', LIMITS.name) : null}
      {isTransfer ? field('transferVehicle', LIMITS.name) : null}
      {field('allergies', LIMITS.shortText)}
      {field('complaintNote', LIMITS.shortText)}
      <CheckboxRow
        checked={careRefused}
        hint={t('editor.details.careRefused')}
        label={t('record.field.careRefused')}
        onChange={(checked) => change({ careRefused: checked })}
      />
    </Sheet>
  );
}
