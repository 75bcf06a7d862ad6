import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { ProgressCard } from '../progress-card.jsx';
import { selectReadiness, stepsIn } from '../setup-selectors.js';
import { useDirectoryRefresh } from '../staff/use-directory-refresh.js';
import { EventEndings } from './event-endings.jsx';
import { StepMark } from './step-mark.jsx';
import { STEPS } from './steps.js';
import { useEventActions } from './use-event-actions.js';

export function HubScreen({ event, navigation }) {
  const words = useWords();
  const readiness = useSelector(selectReadiness);
  const actions = useEventActions(event);

  useDirectoryRefresh();

  const { t } = words;
  const phase = event.statusOnResume ?? event.status;
  const done = stepsIn(readiness, 'done').length;
  const missing = stepsIn(readiness, 'missing').map((step) => t(`setup.${step}.title`));

  return (
    <Screen
      footer={
        phase === 'planned' ? (
          <Button title={t('setup.activate.action')} onPress={() => actions.activate(missing)} />
        ) : null
      }
      subtitle={dotted([event.name, t(`vocabulary.eventStatus.${event.status}`).toLowerCase()])}
      title={t('setup.title')}
    >
      {phase === 'closed' ? (
        <EventEndings actions={actions} event={event} phase={phase} />
      ) : (
        <ProgressCard done={done} title={t('setup.hub.preparation')} total={done + missing.length} />
      )}
      <ListGroup>
        {Object.entries(STEPS).map(([step, { describe, icon, route }]) => (
          <ListRow
            key={step}
            icon={icon}
            subtitle={describe(readiness[step], words, event)}
            title={t(`setup.${step}.title`)}
            trailing={phase === 'closed' ? null : <StepMark state={readiness[step].state} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
      {phase === 'closed' ? null : <EventEndings actions={actions} event={event} phase={phase} />}
    </Screen>
  );
}
