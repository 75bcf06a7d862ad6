import { dotted } from '@staffetta/domain/records/describe';
import { isEventClosed, phaseOf, shownStatusOf } from '@staffetta/domain/setup/event-phase';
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
  const isClosed = isEventClosed(event);
  const done = stepsIn(readiness, 'done').length;
  const missing = stepsIn(readiness, 'missing').map((step) => t(`setup.${step}.title`));

  return (
    <Screen
      // Closing is done at the foot of the page, and what follows it is at the top.
      key={isClosed ? 'closed' : 'open'}
      footer={
        phaseOf(event) === 'planned' ? (
          <Button title={t('setup.activate.action')} onPress={() => actions.activate(missing)} />
        ) : null
      }
      subtitle={dotted([t(`vocabulary.eventStatus.${shownStatusOf(event)}`), event.name])}
      title={t('setup.title')}
    >
      {isClosed ? (
        <EventEndings actions={actions} event={event} />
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
            trailing={isClosed ? null : <StepMark state={readiness[step].state} />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
      {isClosed ? null : <EventEndings actions={actions} event={event} />}
    </Screen>
  );
}
