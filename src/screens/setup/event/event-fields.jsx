import { LIMITS } from '@staffetta/domain/limits';
import moment from 'moment/moment.js';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '#src/components/field.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Grid } from '#src/components/layout/grid.jsx';
import { FormDate, FormOption, FormText, FormTime } from '#src/forms/form-fields.jsx';

import { timeZoneOptions } from './time-zones.js';

export function EventFields({ autoFocus, control }) {
  const { t } = useTranslation();
  const [startAt, timeZone] = useWatch({ control, name: ['startAt', 'timeZone'] });
  const end = useController({ control, name: 'endAt' });
  const zones = useMemo(() => timeZoneOptions(timeZone, t), [t, timeZone]);

  function moveEndWith(newStart) {
    const days = Math.round(moment(newStart).diff(startAt, 'days', true));

    end.field.onChange(moment(end.field.value).add(days, 'days').toISOString());
  }

  return (
    <>
      <FormText
        autoFocus={autoFocus}
        control={control}
        label={t('setup.event.name')}
        maxLength={LIMITS.name}
        name="name"
      />
      <Grid>
        <FormDate control={control} label={t('setup.event.startDay')} name="startAt" onChange={moveEndWith} />
        <FormTime keepDay control={control} label={t('setup.event.startTime')} name="startAt" />
      </Grid>
      <Column gap={1}>
        <Grid>
          <FormDate control={control} error={null} label={t('setup.event.endDay')} name="endAt" />
          <FormTime keepDay control={control} error={null} label={t('setup.event.endTime')} name="endAt" />
        </Grid>
        <FieldError message={end.fieldState.error ? t('setup.event.endsFirst') : null} />
      </Column>
      <FormOption
        control={control}
        hint={t('setup.event.timeZoneHint')}
        label={t('setup.event.timeZone')}
        name="timeZone"
        options={zones}
        searchPlaceholder={t('setup.event.timeZoneSearch')}
      />
      <FormText
        control={control}
        hint={t('setup.event.phoneHint')}
        inputMode="tel"
        label={t('setup.event.phone')}
        messages={{ default: t('setup.event.phoneInvalid') }}
        name="emergencyPhone"
      />
    </>
  );
}
