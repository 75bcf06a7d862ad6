import { ENTRY_LISTS } from '@staffetta/domain/records/entry-schemas';
import { contentOf, placeOf, timesOf } from '@staffetta/domain/records/record-schema';
import { isClosed } from '@staffetta/domain/records/revision';

import { selectEventId, selectUser } from '#src/store/account-slice.js';
import { selectWorkingCopy } from '#src/store/outbox-selectors.js';
import { workingCopyKept } from '#src/store/outbox-slice.js';
import { selectOwnAssignment, selectRow } from '#src/store/view.js';

import { isBlank, isSameContent } from './content.js';
import { createRecordWriter } from './record-writer.js';

/** How long typing stays on the phone before it leaves as a draft. */
const TYPING_HOLD_MS = 30_000;

function modeOf(record, user) {
  if (isClosed(record)) return 'amend';

  return record && record.authorId !== user.id ? 'takeover' : 'draft';
}

/**
 * An editor's dealings with the outbox, with no React in it. Without `recordId` it starts a new record.
 *
 * In `draft` mode, typing becomes a waiting save. In `amend` mode, and in `takeover` (a coordinator closing someone
 * else's draft), it stays a working copy on this phone until `finish`. Every method returns once its work is on disk,
 * and throws a StorageFailure or an ItemRefusal otherwise, having changed nothing.
 */
export function openRecord(workspace, recordId) {
  const { store, commit, sync, services, newId } = workspace;
  const state = store.getState();
  const id = recordId ?? newId();
  const eventId = selectEventId(state);
  const record = recordId && selectRow(state, 'intervention', id);
  const copy = selectWorkingCopy(state, id);
  const mode = copy?.mode ?? modeOf(record, selectUser(state));

  // To the second: nobody reads finer, and the digits cost bytes on a thin link.
  const now = () => new Date(Math.floor(services.clock.now() / 1000) * 1000).toISOString();
  const emptyLists = Object.fromEntries(ENTRY_LISTS.map((list) => [list, []]));
  const place = record ? placeOf(record) : { stationId: selectOwnAssignment(state)?.stationId, locationMissing: true };
  const revision = copy?.baseRevision ?? record?.revision ?? null;
  const writer = createRecordWriter(workspace, { id, eventId, revision, place });

  const original = contentOf(record ?? {});
  let saved = record ? original : { tier: 1, startedAt: now(), ...emptyLists };
  const content = copy?.content ?? saved;
  let lastEntryId = Math.max(0, ...ENTRY_LISTS.flatMap((list) => [...saved[list], ...content[list]]).map((e) => e.id));
  let releaseTyping = null;
  let hasTyped = false;
  let ended = false;

  function holdTyping() {
    const release = sync.hold(id);
    const cancel = services.clock.after(TYPING_HOLD_MS, () => releaseTyping());

    return () => {
      releaseTyping = null;
      cancel();
      release();
    };
  }

  function keepCopy(workingCopy) {
    if (workingCopy || selectWorkingCopy(store.getState(), id)) commit(workingCopyKept({ recordId: id, workingCopy }));
  }

  function keep(next, typing = null) {
    if (ended) return;

    const changed = !isSameContent(next, saved);

    if (mode !== 'draft') {
      const whole = { ...emptyLists, ...next };

      keepCopy(changed || typing ? { eventId, mode, baseRevision: revision, content: whole, typing } : null);
    } else if (changed || (typing && !writer.base())) {
      // A save that has had its 30 s is not held again: on a busy link, steady typing would keep it for ever.
      if (!hasTyped || !writer.isWaiting()) releaseTyping ??= holdTyping();
      writer.write('save', next, typing && { eventId, typing });
      hasTyped = true;
      saved = next;
    } else {
      keepCopy(typing && { eventId, typing });
    }
  }

  /** Runs the editor's last act once: a second press, or the screen leaving afterwards, does nothing. */
  function end(act) {
    if (ended) return;

    act();
    ended = true;
    releaseTyping?.();
    sync.wake();
  }

  // A clock that was set back must not close a record before it began.
  const closingTime = (next) => timesOf(next).reduce((latest, [, at]) => (at > latest ? at : latest), now());

  return {
    id,
    mode,
    isNew: !record,
    /** The stored content at opening. `content` is what the editor starts with, which may be a working copy. */
    original,
    content,
    typing: copy?.typing ?? null,
    place,
    /** For a new record, the promise of `takeFix`. */
    located: record ? null : writer.locate(),

    now,
    isSaved: () => Boolean(writer.base()),
    newEntryId: () => (lastEntryId += 1),

    /** Call on every change. `next` holds only valid fields and finished entries; `typing` is any JSON for the rest. */
    keep,

    /** Closes the record, or amends it for `reason`. */
    finish: (next, reason) =>
      end(() => {
        if (mode === 'amend') writer.write('amend', { ...next, reason });
        else writer.write('close', { ...next, closedAt: next.closedAt ?? closingTime(next) });
      }),

    /** Hides one's own draft. In the other modes it drops the working copy, and the record stays as it was. */
    discard: () => end(() => (mode === 'draft' && writer.base() ? writer.write('discard', saved) : keepCopy(null))),

    /** Lets the draft go, on Save draft or on leaving the screen. An editor left empty leaves nothing. */
    leave() {
      const empty = mode === 'draft' && isBlank(saved) && !selectWorkingCopy(store.getState(), id);

      end(() => empty && writer.base() && (writer.withdraw() || writer.write('discard', saved)));
    },
  };
}
