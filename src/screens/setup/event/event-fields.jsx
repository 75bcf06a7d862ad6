import { LIMITS } from '@staffetta/domain/limits';
import moment from 'moment/moment.js';
import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldError } from '#src/components/field.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { FormDate, FormOption, FormText, FormTime } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { timeZoneOptions } from './time-zones.js';

export function EventFields({ autoFocus, control }) {
  const { t } = useWords();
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
      <Row align="flex-end" gap={2}>
        <FormDate
          control={control}
          label={t('setup.event.startDay')}
          name="startAt"
          style={styles.day}
          onChange={moveEndWith}
        />
        <FormTime keepDay control={control} label={t('setup.event.startTime')} name="startAt" style={styles.time} />
      </Row>
      <Column gap={1}>
        <Row align="flex-end" gap={2}>
          <FormDate control={control} error={null} label={t('setup.event.endDay')} name="endAt" style={styles.day} />
          <FormTime
            keepDay
            control={control}
            error={null}
            label={t('setup.event.endTime')}
            name="endAt"
            style={styles.time}
          />
        </Row>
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

const styles = StyleSheet.create({ day: { flex: 3 }, time: { flex: 2 } });
