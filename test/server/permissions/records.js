import { SIGNED_IN, STAFF } from './callers.js';

/** The next revision of a record that the operator has saved or closed. */
const revising = (op, fields) => async (scene) => {
  const record = await scene.addRecord(op);

  return { ...record, baseRevision: record.revision, ...fields?.(record) };
};

async function settlement(scene) {
  const record = await revising('close')(scene);
  const { item: rival } = await scene.submit(scene.operator, 'intervention', 'close', {
    ...record,
    baseRevision: null,
  });

  return { ...record, settles: [rival.id] };
}

async function heldItem(scene) {
  const { item } = await scene.submit(scene.operator, 'station', 'put', scene.stationFields);
  const { rows } = await scene.server.pool.query('SELECT id FROM reviews WHERE item_id = $1', [item.id]);

  return { id: rows[0].id, entityId: item.payload.id, note: 'Agreed by radio' };
}

export const routes = {
  // Each item has its own verdict, and each pulled row its own readers.
  'POST /sync': { allowed: SIGNED_IN, audited: false, prepare: () => ({ body: { items: [] } }) },
  'GET /interventions/:id': {
    allowed: ['operator', 'coordinator'],
    audited: true,
    prepare: async (scene) => ({ params: await scene.addRecord('close') }),
  },
};

export const operations = {
  'intervention.save': { allowed: STAFF, prepare: ({ recordFields }) => recordFields },
  'intervention.close': {
    allowed: ['operator', 'coordinator'],
    prepare: revising('save', ({ startedAt }) => ({ closedAt: startedAt })),
  },
  'intervention.amend': {
    allowed: ['operator', 'coordinator'],
    prepare: revising('close', () => ({ reason: 'Wrong class' })),
  },
  'intervention.discard': { allowed: ['operator'], prepare: revising('save') },
  'intervention.settle': { allowed: ['coordinator'], prepare: settlement },
  'review.accept': { allowed: ['coordinator'], prepare: heldItem },
  'review.dismiss': { allowed: ['coordinator'], prepare: heldItem },
};
