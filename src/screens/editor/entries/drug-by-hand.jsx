import { LIMITS } from '@staffetta/domain/limits';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor } from '../editor-context.js';
import { NO_DRUG } from './drug-search.jsx';
import { checkedOnLeaving } from './use-entry-form.js';

// Longer than a code, so that a wrong one is refused and never cut down to a valid one.
const CODE_LENGTH = 12;

/** Any drug that the formulary lacks, by its name and ATC code. */
export function DrugByHand({ form, onChange }) {
  const { t } = useWords();
  const { startEntry } = useEditor();

  function recordAsTreatment() {
    const { at, dose, drugName, route, unit } = form.getValues();
    const parts = [drugName, dose, unit && t(`vocabulary.unit.${unit}`), route && t(`vocabulary.routeShort.${route}`)];
    const description = parts.filter(Boolean).join(' ');

    startEntry('treatments', { at, description, kind: 'drug' }, Boolean(description));
  }

  const search = () => onChange({ ...NO_DRUG, byHand: false, query: form.getValues('drugName') });

  return (
    <Card
      action={{ icon: 'magnify', onPress: search, title: t('editor.medications.formulary') }}
      title={t('editor.medications.other')}
    >
      <FormText
        autoCorrect={false}
        control={form.control}
        label={t('editor.medications.name')}
        maxLength={LIMITS.name}
        name="drugName"
      />
      <FormText
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={form.control}
        hint={t('editor.medications.codeHint')}
        label={t('record.entryField.atcCode')}
        maxLength={CODE_LENGTH}
        messages={{ default: t('editor.medications.codeMalformed') }}
        name="atcCode"
        {...checkedOnLeaving(form, 'atcCode')}
      />
      {form.getValues('id') == null ? (
        <Button size="compact" title={t('editor.medications.asTreatment')} variant="tint" onPress={recordAsTreatment} />
      ) : null}
    </Card>
  );
}
