import { pastedPlace } from '@staffetta/domain/setup/pasted-place';

import { STATIONS } from '../demo/places.js';
import { conditions } from '../stand-ins/conditions.js';
import { AWAY_M } from '../stand-ins/location.js';
import { ConditionChoices } from './condition-choices.jsx';
import { PanelSection } from './panel-section.jsx';
import { useConditions } from './use-conditions.js';

const CHOICES = [
  ['fix', 'At the station'],
  ['away', `${AWAY_M} m away`],
  ['searching', 'No fix'],
  ['denied', 'Denied'],
];

const stations = Object.values(STATIONS);

export const goTo = ({ lat, lon }) => conditions.set({ position: { lat, lon } });

const askPlace = () => pastedPlace.safeParse(prompt('Coordinates, such as 45.6081, 7.3562') ?? '').data;

export function GpsSection() {
  const { position } = useConditions();

  const here = stations.findIndex(({ lat, lon }) => lat === position.lat && lon === position.lon);

  return (
    <PanelSection icon="crosshairs-gps" title="GPS">
      <select
        aria-label="Station"
        value={here}
        onChange={({ target }) => goTo(stations[target.value] ?? askPlace() ?? position)}
      >
        {here < 0 && <option value={here}>{`${position.lat}, ${position.lon}`}</option>}
        {stations.map(({ name }, index) => (
          <option key={name} value={index}>
            {name}
          </option>
        ))}
        <option value="elsewhere">Somewhere else…</option>
      </select>
      <ConditionChoices choices={CHOICES} name="gps" />
    </PanelSection>
  );
}
