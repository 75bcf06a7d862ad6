import { conditions } from './conditions.js';
import { withCutSocket } from './cut-socket.js';

export const openSocket = withCutSocket(
  (url) => new WebSocket(url),
  () => conditions.get().airplane,
);
