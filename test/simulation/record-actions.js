import { contentOf, placeOf } from '@staffetta/domain/records/record-schema';

import { openRecord } from '#src/records/open-record.js';
import { selectIsCoordinator, selectUser } from '#src/store/account-slice.js';
import { selectRow } from '#src/store/view.js';

import { CRAMPS } from '../support/bare-race.js';
import { lastMarkOf } from './marks.js';

export const oneOf = (list, pick) => list[pick % list.length];

const authorOn = (phone) => ({ phone: phone.number, userId: selectUser(phone.state()).id });

/** The editor that is open on the phone. One from before a relaunch or a sign-out is gone. */
const editingOn = (phone) => (phone.editing?.workspace === phone.workspace() ? phone.editing : null);

function leave({ phone }) {
  editingOn(phone)?.editor.leave();
  phone.editing = null;
}

function open({ phone }, recordId) {
  leave({ phone });

  const editor = openRecord(phone.workspace(), recordId);

  phone.editing = { editor, content: editor.content, workspace: phone.workspace() };
}

/** Few records are in reach, so that two people often edit the same one. */
function reopen({ phone, pick }) {
  const { userId } = authorOn(phone);
  const editable = ({ authorId }) => authorId === userId || selectIsCoordinator(phone.state());

  open({ phone }, oneOf(phone.rows('intervention').filter(editable).slice(-3), pick)?.id);
}

function write(step, method) {
  const { world, phone, pick } = step;

  if (!editingOn(phone)) reopen(step);

  const { editor, content } = phone.editing;
  const participantId = content.participantId ?? oneOf(phone.rows('participant').slice(-5), pick)?.id;
  const vitals = [{ id: 1, at: editor.now(), hr: 60 + (pick % 90) }];
  const next = { ...content, ...CRAMPS, tier: 3, participantId, vitals, notes: world.journal.notesAfter(content) };
  const isDraft = method === 'keep';

  editor[method](next, isDraft ? null : 'Correzione');
  phone.editing = isDraft ? { ...phone.editing, content: next } : null;

  // Typing in an amendment is a working copy, which nobody was told is a save.
  if (isDraft && editor.mode !== 'draft') return;

  world.journal.confirm(next, { ...authorOn(phone), isDraft, over: lastMarkOf(content) });
}

function start(step) {
  const { clock, location } = step.phone.device;
  const fix = () => ({ lat: 46.5, lon: 12.1, accuracyM: 9, at: clock.now() });
  const soon = async () => fix();
  const late = () => new Promise((resolve) => clock.after(8000, () => resolve(fix())));
  const denied = () => Promise.reject({ code: 'denied' });

  location.getFix = oneOf([soon, soon, late, denied], step.pick);
  open(step);
  write(step, 'keep');
}

function settle({ world, phone, pick }, review) {
  const current = selectRow(phone.state(), 'intervention', review.entityId) ?? review.current;
  const rival = oneOf(review.rivals, pick);
  const { id, eventId, revision: baseRevision } = current;
  const content = { ...contentOf(current), notes: world.journal.notesAfter(current, rival) };
  const payload = { ...content, ...placeOf(current), id, eventId, baseRevision, settles: [rival.revision] };

  phone.workspace().submit('intervention', 'settle', { ...payload, reason: 'Versioni unite' });
  world.journal.confirm(content, authorOn(phone));
}

function review(step) {
  const { phone, pick } = step;
  const chosen = oneOf(
    phone.rows('review').filter(({ status }) => status === 'open'),
    pick,
  );

  leave(step);
  if (!chosen) return;
  if (chosen.kind === 'conflict') return settle(step, chosen);

  const { id, eventId, entityId, acceptable } = chosen;
  const op = acceptable && pick % 7 > 1 ? 'accept' : 'dismiss';

  phone.workspace().submit('review', op, { id, eventId, entityId, note: 'Visto' });
}

/** What a signed-in person does, as `name: [weight, act]`. */
export const RECORD_ACTIONS = {
  start: [6, start],
  type: [12, (step) => write(step, 'keep')],
  finish: [12, (step) => write(step, 'finish')],
  reopen: [4, reopen],
  leave: [6, leave],
  review: [12, review],
  discard: [
    1,
    (step) => {
      write(step, 'keep');
      step.phone.editing.editor.discard();
      step.phone.editing = null;
    },
  ],
};
