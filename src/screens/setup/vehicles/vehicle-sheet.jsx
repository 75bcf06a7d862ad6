import { LIMITS } from '@staffetta/domain/limits';

import { Column } from '#src/components/layout/column.jsx';
import { FormChoice, FormText } from '#src/forms/form-fields.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { DeleteButton } from '../delete-button.jsx';
import { useSetupForm } from '../use-setup-form.js';
import { VEHICLE_KINDS } from './vehicle-kinds.js';

export function VehicleSheet({ onClose, vehicle }) {
  const { t } = useWords();
  const form = useSetupForm('vehicle', {
    row: vehicle,
    values: { callSign: vehicle?.callSign ?? '', type: vehicle?.type ?? '' },
    onDone: onClose,
  });

  const { control } = form;
  const kinds = VEHICLE_KINDS.map((kind) => t(`setup.vehicles.kind.${kind}`)).map((label) => ({ label, value: label }));

  return (
    <ServerFormSheet
      action={{ title: t('common.save') }}
      form={form}
      title={t(vehicle ? 'setup.vehicles.edit' : 'setup.vehicles.new')}
      onClose={onClose}
    >
      <FormText
        control={control}
        hint={t('setup.vehicles.callSignHint')}
        label={t('setup.vehicles.callSign')}
        maxLength={LIMITS.name}
        name="callSign"
      />
      <Column gap={2}>
        <FormText
          control={control}
          label={t('setup.type')}
          maxLength={LIMITS.name}
          name="type"
          placeholder={t('setup.vehicles.typeHint')}
        />
        <FormChoice
          control={control}
          error={null}
          name="type"
          options={kinds}
          spokenLabel={t('setup.vehicles.usualTypes')}
        />
      </Column>
      {vehicle ? <DeleteButton form={form} name={vehicle.callSign} /> : null}
    </ServerFormSheet>
  );
}
