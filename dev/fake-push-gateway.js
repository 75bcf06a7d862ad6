/** A PushGateway that delivers nothing, and keeps what it was given in `messages` and `devices`. */
export function createFakePushGateway() {
  const messages = [];
  const devices = [];

  return {
    messages,
    devices,
    send: async (userIds, payload, tokens) => void messages.push({ userIds, payload, tokens }),
    registerDevice: async (token) => void devices.push(token),
  };
}
