import { nextWithoutTag } from '@staffetta/domain/participants/bib-order';
import { findByBib } from '@staffetta/domain/participants/roster-search';
import { describeParticipant } from '@staffetta/domain/records/describe';
import { useRef, useState } from 'react';

import { useRoster } from '#src/components/participants/use-roster.js';
import { confirm } from '#src/confirm/confirm.js';
import { describeError } from '#src/errors/describe-error.js';
import { useWords } from '#src/i18n/use-words.js';
import { toast } from '#src/toast/toast.js';

import { useSetupWrite } from '../use-setup-write.js';

/** Binds tags to one bib after another. `last` is the latest binding, which `undo` takes back. */
export function useBinding(roster) {
  const { t } = useWords();
  const write = useSetupWrite();
  const [bib, setBib] = useState(() => nextWithoutTag(roster)?.bib ?? '');
  const [last, setLast] = useState(null);
  const justBound = useRef(null);
  const participant = findByBib(useRoster(), bib);

  function setTag({ id }, nfcUid) {
    const { error } = write('participant', 'put', { id, nfcUid });

    if (error) toast(describeError(t, error), { tone: 'danger' });

    return !error;
  }

  function mayBind(holder) {
    if (!holder && !participant.nfcUid) return true;

    const change = holder ? 'move' : 'replace';
    const to = describeParticipant(participant);
    const effects = [
      holder && t('setup.tags.move.message', { from: describeParticipant(holder), to }),
      participant.nfcUid && t('setup.tags.replace.message', { to }),
    ];

    return confirm({
      title: t(`setup.tags.${change}.question`),
      message: effects.filter(Boolean).join('\n\n'),
      confirmLabel: t(`setup.tags.${change}.confirm`),
    });
  }

  function chooseBib(typed) {
    justBound.current = null;
    setBib(typed);
  }

  /** Resolves whether the tag is now where it should be. */
  async function bind(uid) {
    // A wristband left against the phone is read again, when the next bib is already up.
    if (uid === justBound.current) return true;

    if (!participant) {
      toast(t('setup.tags.bibFirst'), { tone: 'warning' });

      return false;
    }

    const holder = roster.find(({ id, nfcUid }) => nfcUid === uid && id !== participant.id);

    if (participant.nfcUid !== uid) {
      if (!(await mayBind(holder))) return false;
      if (holder && !setTag(holder, null)) return false;
      if (!setTag(participant, uid)) return false;
    }

    justBound.current = uid;
    setLast({ holder, participant, uid });
    setBib((nextWithoutTag(roster, participant) ?? holder)?.bib ?? '');

    return true;
  }

  function undo() {
    if (!setTag(last.participant, last.participant.nfcUid ?? null)) return;
    if (last.holder) setTag(last.holder, last.uid);

    chooseBib(last.participant.bib);
    setLast(null);
  }

  const skip = () => chooseBib(nextWithoutTag(roster, participant)?.bib ?? bib);

  return { bib, bind, chooseBib, last, participant, skip, undo };
}
