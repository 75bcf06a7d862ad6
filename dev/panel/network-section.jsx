import { ConditionChoices } from './condition-choices.jsx';
import { PanelSection } from './panel-section.jsx';

const CHOICES = [
  [false, 'Online'],
  [true, 'Airplane mode'],
];

export function NetworkSection() {
  return (
    <PanelSection icon="signal" title="Network">
      <ConditionChoices choices={CHOICES} name="airplane" />
    </PanelSection>
  );
}
