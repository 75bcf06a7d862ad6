import { TEMPERATURE_SITES, VITALS } from '@staffetta/domain/clinical/vitals';
import { isHalfTyped } from '@staffetta/domain/records/typed-entry';
import { Fragment, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Chip } from '#src/components/chip.jsx';
import { Field } from '#src/components/field.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { FormChoice, FormText } from '#src/forms/form-fields.jsx';
import { leadingTo } from '#src/forms/leading-to.js';
import { useWords } from '#src/i18n/use-words.js';
import { optionsOf } from '#src/i18n/vocabulary-options.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { readUnnumbered } from '../entries/use-entry-form.js';
import { MarksSheet } from './marks-sheet.jsx';
import { RowError } from './row-error.jsx';

const VALUE_LENGTH = 6;

const ROWS_OF_THREE = [
  ['hr', 'sbp', 'dbp'],
  ['spo2', 'tempC', 'rr'],
  ['gcs', 'glucoseMgDl', 'marks'],
];
const ROWS_OF_TWO = [['hr', 'spo2'], ['sbp', 'dbp'], ['tempC', 'rr'], ['gcs', 'glucoseMgDl'], ['marks']];

/** A reading's signs, each refused under its own row as it is typed. `error` is about the reading as a whole. */
export function ReadingFields({ error, form }) {
  const { t } = useWords();
  const isLargeText = useLargeText();
  const { control } = form;
  const values = useWatch({ control });
  const { submitCount } = useFormState({ control });
  const [keystroke, setKeystroke] = useState(null);
  const [marking, setMarking] = useState(false);

  const rows = isLargeText ? ROWS_OF_TWO : ROWS_OF_THREE;
  const typable = rows.flat().filter((sign) => sign !== 'marks' && !values.marks?.[sign]);
  // More digits may yet mend the field being typed in, until it is left or the reading is submitted.
  const typingIn = keystroke?.submitCount === submitCount ? keystroke.sign : null;
  const mayMend = ({ code, path }) =>
    code === 'above_systolic' ? typingIn === 'sbp' : path === typingIn && isHalfTyped(path, values[path]);
  const issues = readUnnumbered('vitals', values).issues?.filter((issue) => !mayMend(issue)) ?? [];
  const issueOf = (sign) => issues.find(({ path }) => path === sign);
  const isEmptied = submitCount > 0 && issueOf('');

  function openMarks() {
    Keyboard.dismiss();
    setMarking(true);
  }

  function drawCell(sign) {
    if (sign === 'marks') {
      return (
        <Column key={sign} grow justify="flex-end">
          <Button size="compact" title={t('editor.vitals.mark')} variant="text" onPress={openMarks} />
        </Column>
      );
    }

    const label = t(`vocabulary.vitalShort.${sign}`);
    const mark = values.marks?.[sign] && t(`vocabulary.mark.${values.marks[sign]}`);
    // On a narrow phone the unit would hide the last digit of a mistyped 1200.
    const isLong = values[sign]?.length > (VITALS[sign].decimal ? 4 : 3);
    const next = typable[typable.indexOf(sign) + 1];

    return mark ? (
      <Field key={sign} label={label} style={{ flexGrow: 1 }}>
        <Chip
          selected
          label={mark}
          role="button"
          spokenLabel={t('common.labelled', { label, value: mark })}
          onPress={openMarks}
        />
      </Field>
    ) : (
      <FormText
        key={sign}
        autoComplete="off"
        control={control}
        error={null}
        inputMode={VITALS[sign].decimal ? 'decimal' : 'numeric'}
        invalid={!!issueOf(sign)}
        label={label}
        maxLength={VALUE_LENGTH}
        name={sign}
        unit={isLong ? null : t(`vocabulary.vitalUnit.${sign}`)}
        onBlur={() => setKeystroke(null)}
        onChangeText={() => setKeystroke({ sign, submitCount })}
        {...(next ? leadingTo(form, next) : { enterKeyHint: 'done' })}
      />
    );
  }

  function drawIssue({ code, path }) {
    const { max, min } = VITALS[path];
    const cause = path === 'hr' && Number(values.hr) === 0 ? 'no_pulse' : code;
    const advice = t([`editor.vitals.invalid.${cause}`, 'editor.vitals.invalid.out_of_range'], { max, min });

    return (
      <RowError
        key={path}
        message={t('common.labelled', { label: t(`vocabulary.vitalShort.${path}`), value: advice })}
      />
    );
  }

  return (
    <Column gap={2}>
      {rows.map((row, index) => (
        <Fragment key={row[0]}>
          <Grid fixed columns={rows[0].length}>
            {row.map(drawCell)}
          </Grid>
          {row.flatMap((sign) => issueOf(sign) ?? []).map(drawIssue)}
          {index === 0 ? <RowError message={isEmptied ? t('editor.missing.vitals') : error} /> : null}
        </Fragment>
      ))}
      {values.tempC || values.marks?.tempC ? (
        <FormChoice
          clearable
          control={control}
          label={t('record.entryField.tempSite')}
          name="tempSite"
          options={optionsOf(t, 'tempSite', TEMPERATURE_SITES)}
        />
      ) : null}
      {marking ? <MarksSheet form={form} marks={values.marks ?? {}} onClose={() => setMarking(false)} /> : null}
    </Column>
  );
}
