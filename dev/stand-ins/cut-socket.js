const ABNORMAL_CLOSURE = 1006;

/** Cuts `openSocket` off while `isCut()`: no socket opens, and an open one breaks at its next frame in either direction. */
export const withCutSocket = (openSocket, isCut) => (url) => {
  const inner = isCut() ? null : openSocket(url);
  let isBroken = false;

  function carries() {
    if (!isBroken && (!inner || isCut())) {
      isBroken = true;
      inner?.close();
      Promise.resolve().then(() => outer.onclose({ code: ABNORMAL_CLOSURE }));
    }

    return !isBroken;
  }

  const outer = { send: (text) => carries() && inner.send(text), close: () => inner?.close() };

  if (carries()) {
    for (const name of ['onopen', 'onmessage', 'onerror', 'onclose']) {
      inner[name] = (event) => carries() && outer[name](event);
    }
  }

  return outer;
};
