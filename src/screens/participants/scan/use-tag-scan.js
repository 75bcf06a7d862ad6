import { findByTag } from '@staffetta/domain/participants/roster-search';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';

import { useRoster } from '#src/components/participants/use-roster.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { useLazyParticipantByTagQuery } from '#src/store/api/participants-api.js';

/**
 * Scans while mounted, and hands the tag's participant to `onFound`. Gives `[stage, scanAgain]`. A stage is `waiting`,
 * `asking` the server, `unknown` to it, `unchecked` for want of it, or the code with which the reader gave up.
 */
export function useTagScan({ onAbsent, onFound }) {
  const { t } = useWords();
  const { services, sync } = useWorkspace();
  const eventId = useSelector(selectEventId);
  const roster = useRoster();
  const [askServer] = useLazyParticipantByTagQuery();
  const [step, setStep] = useState({ stage: 'waiting' });

  const { lifecycle, nfc } = services;
  const scanAgain = () => setStep({ stage: 'waiting' });

  const scan = useEffectEvent(() => nfc.scan({ prompt: t('scan.waiting.title') }));

  const takeTag = useEffectEvent((uid) => {
    const participant = findByTag(roster, uid);

    if (participant) onFound(participant);
    else setStep({ stage: 'asking', uid });
  });

  const takeFailure = useEffectEvent(({ code }) => (code === 'absent' ? onAbsent() : setStep({ stage: code })));

  const takeAnswer = useEffectEvent(({ data, error }) => {
    if (error) return setStep({ stage: error.code === 'not_found' ? 'unknown' : 'unchecked' });

    sync.pull();
    onFound(data);
  });

  useEffect(() => {
    let isOpen = true;

    const whileOpen = (take) => (value) => {
      if (!isOpen) return;

      isOpen = false;
      take(value);
    };

    // Only from here: the sheet of iOS also leaves and returns, so a cancelled scan would start itself again.
    if (step.stage === 'off') return lifecycle.subscribe((isActive) => isActive && setStep({ stage: 'waiting' }));
    if (step.stage === 'asking') askServer({ eventId, uid: step.uid }).then(whileOpen((answer) => takeAnswer(answer)));

    if (step.stage === 'waiting') {
      scan().then(
        whileOpen((uid) => takeTag(uid)),
        whileOpen((error) => takeFailure(error)),
      );
    }

    return () => {
      if (isOpen && step.stage === 'waiting') nfc.cancel();
      isOpen = false;
    };
  }, [askServer, eventId, lifecycle, nfc, step]);

  return [step.stage, scanAgain];
}
