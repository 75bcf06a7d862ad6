import { EVERYDAY_TREATMENTS } from '@staffetta/domain/clinical/quick-picks';
import { useTranslation } from 'react-i18next';

import { Chip } from '#src/components/chip.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { toast } from '#src/toast/toast.js';

import { useEditor, useFields } from '../editor-context.js';
import { optionsOf } from '../quick-choice.jsx';

// The same treatment twice within this time is a finger that bounced.
const REPEAT_MS = 5000;

/** One tap records a treatment as given now. */
export function QuickTreatments() {
  const { t } = useTranslation();
  const { form, putEntry, record, removeEntry } = useEditor();
  const [treatments] = useFields('treatments');

  function give(kind, name) {
    const at = record.now();
    const isRepeat = (given) => given.kind === kind && Math.abs(Date.parse(at) - Date.parse(given.at)) < REPEAT_MS;

    if (form.getValues('treatments').some(isRepeat)) return;

    const id = record.newEntryId();

    putEntry('treatments', { at, id, kind });
    toast(t('editor.treatments.added', { name }), {
      action: { onPress: () => removeEntry('treatments', id), title: t('common.remove') },
    });
  }

  return (
    <Grid>
      {optionsOf(t, 'treatment', EVERYDAY_TREATMENTS).map(({ label, value }) => (
        <Chip
          key={value}
          label={label}
          role="button"
          selected={treatments.some(({ kind }) => kind === value)}
          spokenLabel={t('common.labelled', { label: t('common.add'), value: label })}
          onPress={() => give(value, label)}
        />
      ))}
    </Grid>
  );
}
