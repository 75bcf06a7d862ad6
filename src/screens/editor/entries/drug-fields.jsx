import { formularyDrug } from '@staffetta/domain/clinical/formulary';
import { QUICK_ROUTES } from '@staffetta/domain/clinical/quick-picks';
import { ROUTES, UNITS } from '@staffetta/domain/clinical/vocabulary';
import { useFormState, useWatch } from 'react-hook-form';

import { FieldError } from '#src/components/field.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { describeInvalid } from '#src/forms/describe-invalid.js';
import { FormSelect, FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';

import { QuickChoice } from '../quick-choice.jsx';
import { AllergyNotice } from './allergy-notice.jsx';
import { DrugByHand } from './drug-by-hand.jsx';
import { DrugSearch } from './drug-search.jsx';
import { EntryTime } from './entry-fields.jsx';
import { DrugCautions, GivenSummary } from './given-notices.jsx';
import { checkedOnLeaving } from './use-entry-form.js';
import { useGivenDoses } from './use-given-doses.js';

const DOSE_LENGTH = 10;

function Administration({ drug, form }) {
  const { t } = useWords();
  const { errors } = useFormState({ control: form.control });

  const doseError = describeInvalid(t, errors.dose?.message, {
    out_of_range: t('editor.medications.doseRange'),
    required: t('editor.medications.doseMissing'),
  });

  return (
    <>
      <Grid>
        <FormText
          autoComplete="off"
          autoFocus={!!drug && !form.getValues('dose')}
          control={form.control}
          error={null}
          inputMode="decimal"
          invalid={!!doseError}
          label={t('record.entryField.dose')}
          maxLength={DOSE_LENGTH}
          name="dose"
          {...checkedOnLeaving(form, 'dose')}
        />
        <FormSelect
          control={form.control}
          label={t('record.entryField.unit')}
          messages={{ required: t('editor.medications.unitMissing') }}
          name="unit"
          options={optionsOf(t, 'unit', [...new Set([...(drug?.units ?? []), ...UNITS])])}
        />
      </Grid>
      <FieldError message={doseError} />
      <QuickChoice
        all={ROUTES}
        chipVocabulary="routeShort"
        form={form}
        label={t('record.entryField.route')}
        messages={{ required: t('editor.medications.routeMissing') }}
        name="route"
        quick={drug?.routes ?? QUICK_ROUTES}
        vocabulary="route"
      />
      <EntryTime form={form} />
    </>
  );
}

export function DrugFields({ form }) {
  const [id, formularyId, byHand, atcCode] = useWatch({
    control: form.control,
    name: ['id', 'formularyId', 'byHand', 'atcCode'],
  });
  const given = useGivenDoses(id);

  const drug = formularyDrug(formularyId);
  const isByHand = byHand ?? (id != null && !drug);

  function change(fields) {
    for (const [name, value] of Object.entries({ byHand: isByHand, ...fields })) form.setValue(name, value);
    form.clearErrors();
  }

  return (
    <>
      <GivenSummary given={given} />
      <AllergyNotice />
      {isByHand ? <DrugByHand form={form} onChange={change} /> : <DrugSearch form={form} onChange={change} />}
      <DrugCautions atcCode={atcCode?.trim().toUpperCase() ?? ''} doses={given.doses} formularyId={formularyId} />
      {drug || isByHand ? <Administration drug={drug} form={form} /> : null}
    </>
  );
}
