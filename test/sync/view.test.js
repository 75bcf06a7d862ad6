import assert from 'node:assert/strict';
import { it } from 'node:test';

import { selectEvent, selectPages, selectRow, selectRows } from '#src/store/view.js';

import { store } from '../support/bare-race.js';
import { editorOn, phonesAtARace, queueRecords } from './phones.js';

const { race, phoneOf } = await phonesAtARace();

it('leaves all else that screens read the same objects while a record is typed', async () => {
  await store(race.elena, ...race.runners(3));
  await store(race.paolo, race.record('close'));

  const phone = await phoneOf(race.elena);
  const [waitingId] = await queueRecords(phone, 2);
  const workspace = phone.workspace();

  function read() {
    const state = workspace.store.getState();

    return {
      rows: state.rows,
      event: selectEvent(state),
      roster: selectRows(state, 'participant'),
      syncedRecords: selectPages(state, 'intervention')[0],
      waitingRecord: selectRow(state, 'intervention', waitingId),
    };
  }

  phone.link.offline = true;
  workspace.submit('participant', 'put', race.runner().payload);

  const editor = editorOn(phone);

  editor.type({ complaintNote: 'C' });

  const before = read();

  editor.type({ complaintNote: 'Cr' });

  assert.equal(selectRow(workspace.store.getState(), 'intervention', editor.id).complaintNote, 'Cr');
  assert.deepEqual([before.roster.length, before.waitingRecord.status], [4, 'closed']);
  for (const [name, value] of Object.entries(read())) assert.equal(value, before[name], name);
});
