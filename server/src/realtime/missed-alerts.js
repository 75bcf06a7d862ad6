import { newsOfAlert } from '@staffetta/domain/alerts/news';
import { HOUR_MS } from '@staffetta/domain/time-units';

import { newsFrame } from './news-frame.js';

// Nobody tidies up after a race, and each frame makes a phone pull its event.
const RECENT_MS = 12 * HOUR_MS;

/** Repeats the frames that still await a user. Their pull has the same, but behind a backlog or a roster. */
export async function repeatMissed({ store, clock }, listener) {
  const since = new Date(clock.now() - RECENT_MS).toISOString();
  const alerts = await store.findUnanswered({ userId: listener.userId, eventIds: [...listener.events.keys()], since });

  for (const alert of alerts) {
    const frame = await newsFrame(store.loadRows, newsOfAlert(alert));

    if (listener.events.has(alert.eventId)) listener.send(frame);
  }
}
