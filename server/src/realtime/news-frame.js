import { presentRow } from '@staffetta/domain/sync/feed';

/** A notice holds ids alone. Its frame has every row that a phone needs to show it without a pull. */
export async function newsFrame(loadRows, { type, eventId, id }) {
  const load = async (entity, rowId) => presentRow(entity, (await loadRows(entity, [rowId]))[0]);

  if (type === 'answer') {
    const answer = await load('alertAnswer', id);

    return { type, eventId, answer, person: await load('person', answer.userId) };
  }

  const alert = await load('alert', id);

  return { type, eventId, alert, person: await load('person', alert.senderId), event: await load('event', eventId) };
}
