import { quickTreatmentsFor } from '@staffetta/domain/clinical/quick-picks';

import { Chip } from '#src/components/chip.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { useLargeText } from '#src/theme/use-large-text.js';
import { toast } from '#src/toast/toast.js';

import { useEditor, useFields } from '../editor-context.js';

/** One tap records a treatment as given now. A second tap opens it, so a finger that bounces never records two. */
export function QuickTreatments() {
  const { t } = useWords();
  const isLargeText = useLargeText();
  const { entryTime, form, putEntry, record, removeEntry, startEntry } = useEditor();
  const [treatments, schwellnus] = useFields('treatments', 'schwellnus');

  const isGiven = (kind) => treatments.some((treatment) => treatment.kind === kind);

  function give(kind, name) {
    const given = form.getValues('treatments').findLast((treatment) => treatment.kind === kind);

    if (given) return startEntry('treatments', given);

    const id = record.newEntryId();

    putEntry('treatments', { at: entryTime(), id, kind });
    toast(t('editor.treatments.added', { name }), {
      action: { onPress: () => removeEntry('treatments', id), title: t('common.remove') },
    });
  }

  return (
    <Grid columns={isLargeText ? 1 : 2}>
      {optionsOf(t, 'treatment', quickTreatmentsFor(schwellnus)).map(({ label, value }) => (
        <Chip
          key={value}
          label={label}
          role="button"
          selected={isGiven(value)}
          spokenLabel={t('common.labelled', { label: t(isGiven(value) ? 'common.edit' : 'common.add'), value: label })}
          onPress={() => give(value, label)}
        />
      ))}
    </Grid>
  );
}
