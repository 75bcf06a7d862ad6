import { MOST_FRAME_BYTES, readFrame, REALTIME_PATH } from '@staffetta/domain/realtime/frames';
import { WebSocketServer } from 'ws';

import { createAccessTokens } from '#server/auth/access-tokens.js';
import { loadRows } from '#server/sync/row-queries.js';

import { createHub } from './hub.js';
import { openNoticeLine } from './notice-line.js';
import { positionNotices } from './notices.js';
import { announce, findListeners, findPositions, findUnanswered, savePositions } from './queries.js';

const HEARTBEAT_MS = 30_000;
// A phone that has lost its signal never answers a close, and must not hold up a shutdown.
const CLOSE_TIMEOUT_MS = 2000;

function attend(socket, hub) {
  const { receive, isCurrent, close } = hub.connect(socket);
  let hasAnswered = true;

  const heartbeat = setInterval(() => {
    if (!hasAnswered) socket.terminate();
    else if (isCurrent()) socket.ping();
    hasAnswered = false;
  }, HEARTBEAT_MS);

  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', (data) => receive(data.toString()));
  // ws closes the socket itself after an error, such as a frame that is too large.
  socket.on('error', () => {});
  socket.on('close', () => {
    clearInterval(heartbeat);
    close();
  });
}

function start(server, context, isAllowed) {
  const { pool, keyring, clock, log } = context;
  const hub = createHub({
    clock,
    log,
    after: (ms, task) => setTimeout(task, ms).unref(),
    store: {
      readToken: createAccessTokens(context).read,
      findListeners: (sessionIds) => findListeners(line, sessionIds),
      loadRowsAtOnce: (entity, ids) => loadRows({ db: line, keyring }, entity, ids),
      loadRows: (entity, ids) => loadRows({ db: pool, keyring }, entity, ids),
      findUnanswered: (wanted) => findUnanswered(pool, wanted),
      savePositions: async (positions) => announce(pool, positionNotices(await savePositions(pool, positions))),
      findPositions: (eventId) => findPositions(pool, eventId),
    },
  });
  const line = openNoticeLine(context, { onNotice: (text) => hub.hear(readFrame(text)), onRestored: hub.catchUp });
  const sockets = new WebSocketServer({
    server,
    path: REALTIME_PATH,
    maxPayload: MOST_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    verifyClient: ({ req }, decide) => decide(isAllowed(req), 400),
  });

  sockets.on('connection', (socket) => attend(socket, hub));

  return function stop() {
    sockets.close();
    hub.close();
    line.close();
  };
}

/** Serves the socket for as long as `server` listens. `isAllowed(request)` can refuse an upgrade. */
export function serveRealtime(server, context, isAllowed) {
  const closeServer = server.close.bind(server);
  let stop = () => {};

  server.on('listening', () => (stop = start(server, context, isAllowed)));

  // Node's own close() waits for upgraded connections, and has no event on which to end them.
  server.close = (done) => {
    stop();

    return closeServer(done);
  };

  return server;
}
