import { openRecord } from '#src/records/open-record.js';

import { CRAMPS } from '../support/bare-race.js';
import { raceForEachTest } from '../support/race-tests.js';
import { createTestPhone } from '../support/test-phone.js';

export async function phonesAtARace() {
  const { server, race } = await raceForEachTest();

  /** A new phone, signed in and up to date with the race. */
  async function phoneOf(person, options) {
    const phone = createTestPhone(() => server.url, options);

    await phone.launch();
    await phone.signIn(person, race.eventId);
    phone.link.requests.length = 0;

    return phone;
  }

  const revisionsOf = async (id) => (await race.read({ payload: { id } })).revisions ?? [];

  return { server, race, phoneOf, revisionsOf };
}

/** An editor whose `type` and `close` take only the fields that change. */
export function editorOn(phone, recordId) {
  const editor = openRecord(phone.workspace(), recordId);
  let { content } = editor;

  return {
    ...editor,
    type: (changes, typing) => editor.keep((content = { ...content, ...changes }), typing),
    close: (changes) => editor.finish({ ...CRAMPS, ...content, ...changes }, 'Correzione'),
  };
}

/** Closes a new record, or closes or amends the one named. Gives its id. */
export async function closeRecord(phone, changes, recordId) {
  const editor = editorOn(phone, recordId);

  editor.close(changes);
  await phone.rest();

  return editor.id;
}

/** Closes records with no signal, which then returns unannounced. Gives their ids. */
export async function queueRecords(phone, count) {
  const ids = [];

  phone.link.offline = true;
  while (ids.length < count) ids.push(await closeRecord(phone));
  phone.link.offline = false;
  phone.link.requests.length = 0;

  return ids;
}

export const idsOf = (rows) => rows.map(({ id }) => id);

export const notesOf = (records) => records.map(({ complaintNote }) => complaintNote);

export function fillDisk(phone) {
  phone.beforeWrite = () => {
    throw new Error('No space left on device');
  };

  return () => (phone.beforeWrite = () => {});
}

export function killAfterWrites(phone, count) {
  let writes = 0;

  phone.beforeWrite = () => (writes += 1) === count + 1 && phone.kill();
}
