import { validate } from '@staffetta/domain/fields';
import { CLOSE_CODES, phoneFrameSchema, readFrame } from '@staffetta/domain/realtime/frames';

import { catchUpFrame, createAudience } from './audience.js';
import { createChangeHints } from './change-hints.js';
import { broadcast, createListener } from './listener.js';
import { repeatMissed } from './missed-alerts.js';
import { newsFrame } from './news-frame.js';
import { createPositionRelay } from './position-relay.js';

/** Gives a function that runs tasks one after another. */
function createQueue(onFailure) {
  let last = Promise.resolve();

  return (task) => (last = last.then(task).catch(onFailure));
}

/**
 * What one process does with its sockets' frames and with every process's notices. The context has `clock`, `log`,
 * `after(ms, task)` and the `store` that serve-realtime.js makes.
 */
export function createHub(context) {
  const { store, clock, log } = context;
  const audience = createAudience(context);
  const hint = createChangeHints(context, audience);
  const positions = createPositionRelay(context, audience);
  // Notices come in the order of their commits. Keeping to it, nobody hears an alert raised after their access ended.
  const inOrder = createQueue((err) => log.error({ err }, 'Could not act on a notice'));

  async function signIn(listener, { token }) {
    const grant = await store.readToken(token);

    if (!grant || grant.userId !== (listener.userId ?? grant.userId)) {
      return listener.close(CLOSE_CODES.unauthenticated);
    }

    audience.doubt(Object.assign(listener, grant));
    await inOrder(async () => {
      await audience.settle();
      listener.send({ type: 'ready' });
    });
  }

  const onFrame = {
    auth: signIn,
    ping: (listener) => listener.send({ type: 'pong' }),
    missed: (listener) => repeatMissed(context, listener),
    position: positions.report,
    watch: positions.watch,
  };

  function answer(listener, given) {
    const { value: frame, issues } = validate(phoneFrameSchema, given);
    const maySpeak = frame?.type === 'auth' || (listener.role && listener.isCurrent());

    if (!maySpeak) return listener.close(CLOSE_CODES.unauthenticated);

    return frame ? onFrame[frame.type](listener, frame) : listener.send({ type: 'error', code: 'invalid', issues });
  }

  function recheck(concerns) {
    for (const listener of audience.listeners) if (concerns(listener)) audience.doubt(listener);
    inOrder(audience.settle);
  }

  async function spread(news) {
    if (audience.of(news.eventId).length === 0) return;

    const frame = await newsFrame(store.loadRowsAtOnce, news).catch((err) => {
      log.warn({ err }, 'Could not read an alert, so phones are asked to pull it');

      return catchUpFrame(news.eventId);
    });

    broadcast(audience.of(news.eventId), frame);
  }

  const onNotice = {
    access: ({ userId, eventId }) => recheck((listener) => listener.userId === userId || listener.events.has(eventId)),
    changed: (notice) => inOrder(() => hint(notice)),
    news: (notice) => inOrder(() => spread(notice)),
    positions: (notice) => inOrder(() => notice.positions.forEach(positions.show)),
  };

  return {
    /** Takes a socket, `{ send(text), close(code) }`, and gives what its transport reports to. */
    connect(socket) {
      const listener = createListener(socket, { clock, onGone: (gone) => audience.listeners.delete(gone) });
      const inTurn = createQueue((err) => {
        log.warn({ err }, 'Could not answer a frame');
        listener.close(CLOSE_CODES.tryLater);
      });

      function receive(text) {
        const frame = readFrame(text);

        if (listener.admits(frame?.type)) inTurn(() => listener.isOpen && answer(listener, frame));
      }

      audience.listeners.add(listener);

      return { receive, isCurrent: listener.isCurrent, close: listener.close };
    },

    hear: (notice) => onNotice[notice?.kind]?.(notice),

    /** After a gap in the notices, which may have held anything. */
    catchUp() {
      recheck(() => true);
      inOrder(() => {
        for (const listener of audience.listeners) {
          for (const eventId of listener.events.keys()) listener.send(catchUpFrame(eventId));
        }
      });
    },

    close() {
      for (const listener of audience.listeners) listener.close(CLOSE_CODES.shuttingDown);
    },
  };
}
