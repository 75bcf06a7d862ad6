import {
  QUICK_INJURIES,
  QUICK_PATHOLOGIES,
  QUICK_REGIONS,
  URGENT_TREATMENTS,
} from '@staffetta/domain/clinical/quick-picks';
import {
  BODY_REGIONS,
  INJURY_KINDS,
  PAIRED_REGIONS,
  PATHOLOGIES,
  SIDES,
  TREATMENTS,
} from '@staffetta/domain/clinical/vocabulary';
import { LIMITS } from '@staffetta/domain/limits';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { FormChoice, FormOption, FormText, FormTime } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { QuickChoice } from '../quick-choice.jsx';
import { ReadingFields } from '../vitals/reading-fields.jsx';

export function EntryTime({ form }) {
  const { t } = useWords();

  return <FormTime control={form.control} label={t('record.entryField.at')} name="at" />;
}

function Kind(props) {
  const { t } = useWords();
  const columns = useLargeText() ? 1 : 2;

  return <QuickChoice columns={columns} label={t('record.entryField.kind')} name="kind" {...props} />;
}

function Description({ form, ...props }) {
  const { t } = useWords();

  return (
    <FormText
      multiline
      control={form.control}
      label={t('record.entryField.description')}
      maxLength={LIMITS.shortText}
      name="description"
      {...props}
    />
  );
}

export function InjuryFields({ form }) {
  const { t } = useWords();
  const region = useWatch({ control: form.control, name: 'bodyRegion' });

  return (
    <>
      <Kind all={INJURY_KINDS} form={form} quick={QUICK_INJURIES} vocabulary="injury" />
      <QuickChoice
        clearable
        all={BODY_REGIONS}
        form={form}
        label={t('record.entryField.bodyRegion')}
        name="bodyRegion"
        quick={QUICK_REGIONS}
        vocabulary="region"
      />
      <FormChoice
        clearable
        control={form.control}
        label={t(PAIRED_REGIONS.includes(region) ? 'editor.injuries.whichSide' : 'editor.injuries.optionalSide')}
        name="side"
        options={optionsOf(t, 'side', SIDES)}
        spokenLabel={t('record.entryField.side')}
      />
      <Description form={form} />
    </>
  );
}

export function TreatmentFields({ form }) {
  const { t } = useWords();
  const kind = useWatch({ control: form.control, name: 'kind' });

  // Either a kind or a description will do, and the error for having neither sits on the description.
  useEffect(() => form.clearErrors('description'), [form, kind]);

  return (
    <>
      <Kind clearable all={TREATMENTS} form={form} quick={URGENT_TREATMENTS} vocabulary="treatment" />
      <Description form={form} messages={{ required: t('editor.treatments.describe') }} />
      <EntryTime form={form} />
    </>
  );
}

export function PathologyFields({ form }) {
  const { t } = useWords();

  return (
    <>
      <Kind all={PATHOLOGIES} form={form} quick={QUICK_PATHOLOGIES} vocabulary="pathology" />
      <Description form={form} />
      <FormOption
        clearable
        control={form.control}
        label={t('record.entryField.bodyRegion')}
        name="bodyRegion"
        options={optionsOf(t, 'region', BODY_REGIONS)}
        placeholder={t('editor.pathologies.regionPrompt')}
      />
    </>
  );
}

export const TakenReadingFields = ({ form }) => (
  <>
    <ReadingFields form={form} />
    <EntryTime form={form} />
  </>
);
