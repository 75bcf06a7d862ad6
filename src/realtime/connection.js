import { CLOSE_CODES, readFrame, REALTIME_PATH } from '@staffetta/domain/realtime/frames';

import { backOffMs } from '#src/sync/back-off.js';

// Each beat also asks for the access token, so this must stay well inside the half minute in which it is renewed.
const HEARTBEAT_MS = 15_000;
const ANSWER_MS = 10_000;
const HURRIED_ANSWER_MS = 3000;
const OPENING_MS = 30_000;
const LONGEST_DELAY_MS = 30_000;

/** One socket, signed in and opened again for as long as this runs. It is ready from `onReady` until `onLost`. */
export function createConnection({ services, tokens }, { onReady, onFrame, onLost }) {
  const { clock } = services;
  const url = services.serverUrl.replace(/^http/, 'ws') + REALTIME_PATH;
  // `{ socket, since, token, isReady }`, or null between tries.
  let line = null;
  let failures = 0;
  let cancelTimer = () => {};
  let subscriptions = [];

  function next(ms, task) {
    cancelTimer();
    cancelTimer = clock.after(ms, task);
  }

  function hangUp() {
    const { socket } = line ?? {};

    line = null;
    cancelTimer();
    socket?.close();
  }

  function lose(code) {
    const { token, isReady } = line;

    if (code === CLOSE_CODES.unauthenticated) tokens.reject(token);
    hangUp();
    next(backOffMs(failures, services.randomBytes, LONGEST_DELAY_MS), open);
    failures += 1;
    if (isReady) onLost();
  }

  const write = (frame) => line.socket.send(JSON.stringify(frame));

  /** Sends the access token, if the server has not had this one. */
  async function signIn() {
    const own = line;
    const token = await tokens.get().catch(() => own.token);

    if (line !== own) return;
    if (!token) return lose();
    if (token === own.token) return;

    own.token = token;
    write({ type: 'auth', token });
  }

  // A socket can die with no close event, so only an answer shows that it is alive.
  function probe(patienceMs) {
    next(patienceMs, lose);
    signIn();
    write({ type: 'ping' });
  }

  function receive({ data }) {
    const frame = readFrame(data);
    const becomesReady = frame?.type === 'ready' && !line.isReady;

    if (becomesReady || frame?.type === 'pong') next(HEARTBEAT_MS, () => probe(ANSWER_MS));

    if (becomesReady) {
      line.isReady = true;
      failures = 0;
      onReady();
    } else if (frame) {
      onFrame(frame);
    }
  }

  function open() {
    const own = { socket: services.openSocket(url), since: clock.now(), token: null, isReady: false };
    const whileCurrent = (handle) => (event) => line === own && handle(event);

    hangUp();
    line = own;
    next(OPENING_MS, lose);
    own.socket.onopen = whileCurrent(signIn);
    own.socket.onmessage = whileCurrent(receive);
    own.socket.onerror = whileCurrent(() => lose());
    own.socket.onclose = whileCurrent(({ code }) => lose(code));
  }

  function check(isPromising) {
    // A socket that has been opening for a while may be doing so on a network that is gone.
    const hasJustBegun = line && clock.now() - line.since < HURRIED_ANSWER_MS;

    if (line?.isReady) probe(HURRIED_ANSWER_MS);
    else if (isPromising && !hasJustBegun) open();
  }

  return {
    /** Gives whether the frame left. Nothing is queued. */
    send(frame) {
      if (line?.isReady) write(frame);

      return Boolean(line?.isReady);
    },

    renewToken: () => line?.token && signIn(),

    start() {
      open();
      subscriptions = [
        services.network.subscribe(check),
        services.lifecycle.subscribe((inFront) => inFront && check(true)),
      ];
    },

    stop() {
      hangUp();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
