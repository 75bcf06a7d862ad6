import {
  historyAccessSchema,
  justificationLength,
  MIN_JUSTIFICATION_LENGTH,
} from '@staffetta/domain/accounts/history-access';
import { ACCESS_REASONS } from '@staffetta/domain/clinical/vocabulary';
import { LIMITS } from '@staffetta/domain/limits';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { isNoSignal } from '#src/errors/no-signal.js';
import { FormChoice, FormText } from '#src/forms/form-fields.jsx';
import { FailureNotice, ServerSubmit } from '#src/forms/server-submit.jsx';
import { useDiscardGuard } from '#src/forms/use-discard-guard.js';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectEvent } from '#src/store/view.js';

import { IdentityCard } from '../identity-card.jsx';

/** What is already known to stand in the way, so that nobody types a justification in vain. A try is still allowed. */
function selectObstacle(state) {
  const { failure } = selectLink(state);

  if (isEventClosed(selectEvent(state))) return 'event_closed';

  return isNoSignal(failure) ? failure : null;
}

function JustificationField({ control }) {
  const { t } = useWords();
  const justification = useWatch({ control, name: 'justification' });

  const count = MIN_JUSTIFICATION_LENGTH - justificationLength(justification);
  const progress = count > 0 ? t('history.access.toGo', { count }) : t('history.access.enough');

  return (
    <FormText
      multiline
      control={control}
      hint={progress}
      label={t('history.access.justification')}
      maxLength={LIMITS.shortText}
      messages={{ default: `${t('history.access.tooShort', { least: MIN_JUSTIFICATION_LENGTH })} ${progress}.` }}
      name="justification"
      placeholder={t('history.access.prompt')}
    />
  );
}

export function AccessPage({ hasExpired, participant, reasonCategory = null }) {
  const { t } = useWords();
  const { histories } = useWorkspace();
  const obstacle = useSelector(selectObstacle);
  const form = useServerForm({
    defaultValues: { justification: '', participantId: participant.id, reasonCategory },
    schema: historyAccessSchema,
    send: histories.open,
  });

  useDiscardGuard(form.dirty);

  const needsSignal = t('history.access.needsSignal');

  return (
    <Screen
      footer={
        <ServerSubmit form={form} icon="lock-open-outline" needsSignal={needsSignal} title={t('history.access.open')} />
      }
      subtitle={t('history.restricted')}
      title={t('history.access.title')}
    >
      <IdentityCard participant={participant} />
      {obstacle && !form.failure ? <FailureNotice failure={{ code: obstacle }} needsSignal={needsSignal} /> : null}
      {hasExpired ? <Notice icon="timer-lock-outline" message={t('history.expired')} tone="warning" /> : null}
      <Notice icon="shield-lock-outline" message={t('history.access.terms')} />
      <FormChoice
        columns={2}
        control={form.control}
        label={t('history.access.reason')}
        name="reasonCategory"
        options={ACCESS_REASONS.map((value) => ({ label: t(`history.access.reasons.${value}`), value }))}
      />
      <JustificationField control={form.control} />
    </Screen>
  );
}
