import { REALTIME_PATH } from '@staffetta/domain/realtime/frames';
import { EventEmitter, once } from 'node:events';

const PATIENCE_MS = 20_000;

/** A bare socket to the test server or the fake one. Its closing shows as a last frame, `{ type: 'closed', code }`. */
export async function openEar(server) {
  const socket = server.openSocket(server.url.replace('http', 'ws') + REALTIME_PATH);
  const arrivals = new EventEmitter();
  const frames = [];

  function hear(frame) {
    frames.push(frame);
    arrivals.emit('frame');
  }

  /** Takes the oldest frame of a type out of `frames`, waiting for one if need be. */
  async function next(type) {
    const giveUp = () => arrivals.emit('error', new Error(`No ${type} frame came, only ${JSON.stringify(frames)}`));
    const timer = setTimeout(giveUp, PATIENCE_MS);
    const place = () => frames.findIndex((frame) => frame.type === type);

    while (place() === -1) await once(arrivals, 'frame');
    clearTimeout(timer);

    return frames.splice(place(), 1)[0];
  }

  socket.onmessage = ({ data }) => hear(JSON.parse(data));
  socket.onclose = ({ code }) => hear({ type: 'closed', code });
  await new Promise((onopen, onerror) => Object.assign(socket, { onopen, onerror }));

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  return {
    frames,
    next,
    send,
    close: () => socket.close(),

    /** Takes out all that the server had sent by now. */
    async drain() {
      send({ type: 'ping' });
      await next('pong');

      return frames.splice(0);
    },
  };
}

/** The same, signed in and ready. */
export async function listenAs(server, person) {
  const ear = await openEar(server);

  ear.send({ type: 'auth', token: person.accessToken ?? person.api.accessToken });
  await ear.next('ready');

  return ear;
}
