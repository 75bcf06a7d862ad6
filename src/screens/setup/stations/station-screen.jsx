import { STATION_TYPES } from '@staffetta/domain/clinical/vocabulary';
import { LIMITS } from '@staffetta/domain/limits';
import { STATION_DEFAULTS } from '@staffetta/domain/operations/station';
import { pastedPlace } from '@staffetta/domain/setup/pasted-place';
import { useController } from 'react-hook-form';

import { CheckboxRow } from '#src/components/checkbox-row.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { FormChoice, FormText } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { DeleteButton } from '../delete-button.jsx';
import { FormScreen } from '../form-screen.jsx';
import { useEditedRow } from '../use-edited-row.js';
import { numberField, useSetupForm } from '../use-setup-form.js';
import { PositionField } from './position-field.jsx';

const withPosition = (schema) =>
  schema.extend({ position: pastedPlace }).transform(({ position, ...fields }) => ({ ...fields, ...position }));

export function StationScreen({ event, navigation, route: { params } }) {
  const { format, t } = useWords();
  const station = useEditedRow('station', params?.stationId);

  const origin = station ?? params?.waypoint;
  const start = { name: '', type: 'medical_point', ...STATION_DEFAULTS, ...origin };

  const form = useSetupForm('station', {
    row: station,
    values: {
      name: start.name,
      type: start.type,
      position: origin ? format.coordinates(origin) : '',
      radiusM: format.plain(start.radiusM),
      active: start.active,
    },
    toFields: (values) => ({ ...values, radiusM: numberField(values.radiusM) }),
    extend: withPosition,
    onDone: () => navigation.goBack(),
  });
  const { control } = form;
  const { field: name } = useController({ control, name: 'name' });
  const { field: active } = useController({ control, name: 'active' });

  const types = STATION_TYPES.map((value) => ({
    value,
    icon: STATION_ICONS[value],
    label: t(`vocabulary.stationType.${value}`),
  }));

  return (
    <FormScreen form={form} subtitle={event.name} title={t(station ? 'setup.stations.edit' : 'setup.stations.new')}>
      <FormText control={control} label={t('setup.stations.name')} maxLength={LIMITS.name} name="name" />
      <FormChoice columns={2} control={control} label={t('setup.type')} name="type" options={types} />
      <PositionField control={control} onWaypoint={(waypoint) => name.onChange(name.value || waypoint.name)} />
      <FormText
        control={control}
        hint={t('setup.stations.radiusHint')}
        inputMode="numeric"
        label={t('setup.stations.radius')}
        messages={{ default: t('setup.stations.radiusInvalid') }}
        name="radiusM"
        placeholder={format.plain(STATION_DEFAULTS.radiusM)}
        unit="m"
      />
      <CheckboxRow
        checked={active.value}
        hint={t('setup.stations.activeHint')}
        label={t('setup.stations.active')}
        onChange={active.onChange}
      />
      {station ? <DeleteButton form={form} name={station.name} /> : null}
    </FormScreen>
  );
}
