import { dotted } from '@staffetta/domain/records/describe';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { VEHICLE_ICON } from '#src/components/map/map-icons.js';
import { Screen } from '#src/components/screen.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { selectTeam, selectVehicles } from '../setup-selectors.js';
import { describeCrew } from '../staff/describe-staff.js';
import { describeVehicleType } from './vehicle-kinds.js';
import { VehicleSheet } from './vehicle-sheet.jsx';

export function VehiclesScreen({ event }) {
  const { t } = useWords();
  const vehicles = useSelector(selectVehicles);
  const team = useSelector(selectTeam);
  const [sheet, setSheet] = useState(null);

  return (
    <Screen
      footer={<Button icon="plus" title={t('setup.vehicles.add')} onPress={() => setSheet({})} />}
      subtitle={event.name}
      title={t('setup.vehicles.title')}
    >
      {vehicles.length > 0 ? (
        <ListGroup>
          {vehicles.map((vehicle) => (
            <ListRow
              key={vehicle.id}
              icon={VEHICLE_ICON}
              subtitle={dotted([describeVehicleType(vehicle.type, t), describeCrew(team, vehicle.id, t)])}
              title={vehicle.callSign}
              onPress={() => setSheet({ vehicle })}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState icon="ambulance" message={t('setup.vehicles.noneHint')} title={t('setup.vehicles.none')} />
      )}
      {sheet ? <VehicleSheet vehicle={sheet.vehicle} onClose={() => setSheet(null)} /> : null}
    </Screen>
  );
}
