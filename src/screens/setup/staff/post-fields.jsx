import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { STATION_ICONS, VEHICLE_ICON } from '#src/components/map/map-icons.js';
import { Notice } from '#src/components/notice.jsx';
import { FormOption } from '#src/forms/form-fields.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { selectStations, selectTeam, selectVehicles } from '../setup-selectors.js';
import { describeVehicleType } from '../vehicles/vehicle-kinds.js';
import { describeCrew } from './describe-staff.js';

export function PostFields({ control }) {
  const { t } = useWords();
  const stations = useSelector(selectStations);
  const vehicles = useSelector(selectVehicles);
  const team = useSelector(selectTeam);

  const stationOptions = stations.map(({ active, id, name, type }) => ({
    value: id,
    label: name,
    icon: STATION_ICONS[type],
    subtitle: dotted([
      active ? t(`vocabulary.stationType.${type}`) : t('setup.stations.inactive'),
      describeCrew(team, id, t),
    ]),
  }));
  const vehicleOptions = vehicles.map(({ callSign, id, type }) => ({
    value: id,
    label: callSign,
    icon: VEHICLE_ICON,
    subtitle: dotted([describeVehicleType(type, t), describeCrew(team, id, t)]),
  }));

  return (
    <>
      {stations.length > 0 ? (
        <FormOption
          clearable
          control={control}
          label={t('setup.staff.station')}
          name="stationId"
          options={stationOptions}
          placeholder={t('setup.stations.none')}
        />
      ) : (
        <Notice message={t('setup.staff.noStations')} />
      )}
      {vehicles.length > 0 ? (
        <FormOption
          clearable
          control={control}
          label={t('setup.staff.vehicle')}
          name="vehicleId"
          options={vehicleOptions}
          placeholder={t('setup.vehicles.none')}
        />
      ) : null}
    </>
  );
}
