import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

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
  const total = done + missing.length;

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
        <Card
          title={t('setup.hub.preparation')}
          trailing={
            <Text tone="secondary" variant="label">
              {t('setup.progress', { done, total })}
            </Text>
          }
        >
          <ProgressBar
            label={t('setup.hub.preparation')}
            max={total}
            tone={done === total ? 'success' : 'primary'}
            value={done}
          />
        </Card>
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
