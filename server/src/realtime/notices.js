import { isAlertEntity } from '@staffetta/domain/alerts/news';

// A notice must stay under NOTIFY's 8,000 bytes.
const MOST_ENTRIES = 40;

const inParts = (entries) =>
  Array.from({ length: Math.ceil(entries.length / MOST_ENTRIES) }, (_, part) =>
    entries.slice(part * MOST_ENTRIES, (part + 1) * MOST_ENTRIES),
  );

/** Who has something to pull. A `puller`, `{ sessionId, eventId }`, gets these changes in the answer to its request. */
export function changeNotices(changes, puller) {
  const pulled = changes.filter(({ entity }) => !isAlertEntity(entity));

  return [...new Set(pulled.map(({ eventId }) => eventId))].flatMap((eventId) => {
    const groups = new Set(pulled.flatMap((change) => (change.eventId === eventId ? change.readers : [])));
    const except = puller?.eventId === eventId ? puller.sessionId : null;

    return inParts([...groups]).map((readers) => ({ kind: 'changed', eventId, readers, except }));
  });
}

export const newsNotices = (news) => news.map((entry) => ({ kind: 'news', ...entry }));

export const positionNotices = (moves) => inParts(moves).map((positions) => ({ kind: 'positions', positions }));
