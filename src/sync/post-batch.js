import { RequestFailure } from '#src/session/http.js';
import { itemsSent } from '#src/store/outbox-slice.js';

const HEADERS = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

/** A captive portal answers 200 too. Only a verdict on each item, by id, is our server speaking. */
function isOurs(answer, items) {
  return (
    [answer?.results, answer?.changes, answer?.reset].every(Array.isArray) &&
    items.every(({ id }, index) => answer.results[index]?.id === id)
  );
}

/** Marks the items as sent, on disk, and only then lets the request leave. Gives the server's answer. */
export async function postBatch({ http, commit }, { body, items }) {
  if (items.length > 0) commit(itemsSent(items.map(({ id }) => id)));

  const { data: answer } = await http.post('/sync', body, { headers: HEADERS });

  if (!isOurs(answer, items)) throw new RequestFailure({ code: 'unexpected_answer' });

  return answer;
}
