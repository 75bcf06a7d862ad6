import { ConditionChoices } from './condition-choices.jsx';
import { PanelSection } from './panel-section.jsx';

const CHOICES = [
  [true, 'Tiles load'],
  [false, 'No tiles'],
];

export function MapSection() {
  return (
    <PanelSection icon="map-outline" title="Map">
      <ConditionChoices choices={CHOICES} name="tiles" />
    </PanelSection>
  );
}
