import { isEventClosed } from '@staffetta/domain/setup/event-phase';

import { Button } from '#src/components/button.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';
import { selectAlerts } from '#src/store/alert-selectors.js';
import { selectEvent } from '#src/store/view.js';

import { ALERT_ICONS } from './alert-words.js';

/** What a coordinator may do to the race: 'suspend' or 'resume'. Null while they have one of the two on its way. */
export function selectSuspensionStep(state) {
  const event = selectEvent(state);
  const isOnItsWay = ({ delivery, endedAt, receivedAt, type }) =>
    type !== 'emergency' && !receivedAt && !endedAt && delivery !== 'refused';

  if (!selectIsCoordinator(state) || !event || isEventClosed(event) || selectAlerts(state).some(isOnItsWay))
    return null;

  return event.suspensionId ? 'resume' : 'suspend';
}

export function SuspensionButton({ onPress, step, ...button }) {
  const { t } = useWords();

  return (
    <Button
      icon={ALERT_ICONS[step]}
      title={t(`alerts.raise.${step}.send`)}
      variant={step === 'resume' ? 'primary' : 'dangerOutline'}
      {...button}
      onPress={() => onPress(step)}
    />
  );
}
