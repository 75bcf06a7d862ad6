import { ConditionChoices } from './condition-choices.jsx';
import { PanelSection } from './panel-section.jsx';
import { useConditions } from './use-conditions.js';

const CHOICES = [
  [true, 'Allowed'],
  [false, 'Forbidden'],
];

export function PagerSection() {
  const { awake, dialled, ringing, told } = useConditions();

  return (
    <PanelSection icon="cellphone-sound" title="Notifications and calls">
      <ConditionChoices choices={CHOICES} name="notifications" />
      {[...ringing, ...told, awake].filter(Boolean).map(({ body, id = 'awake', title }) => (
        <p key={id}>
          <code>{title}</code> {body}
        </p>
      ))}
      {dialled ? (
        <p>
          <code>
            {dialled.body ? 'SMS to' : 'Call to'} {dialled.number}
          </code>{' '}
          {dialled.body}
        </p>
      ) : null}
    </PanelSection>
  );
}
