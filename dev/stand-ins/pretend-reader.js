import { normaliseTagUid } from '@staffetta/domain/participants/tag-uid';

/**
 * An `nfc` service, and `present(uid)` to hold a tag against it. `getState()` is ready, off, absent, or timeout for a
 * reader whose scans all run out.
 */
export function createPretendReader({ getState, openSettings, onScanning }) {
  let open = null;

  function end(settle) {
    if (!open) return;

    settle(open);
    open = null;
    onScanning(false);
  }

  const fail = (code) => end(({ reject }) => reject(Object.assign(new Error('No tag was read'), { code })));
  const cancel = () => fail('cancelled');

  const scan = () =>
    new Promise((resolve, reject) => {
      cancel();
      open = { resolve, reject };
      onScanning(true);
      if (getState() !== 'ready') fail(getState());
    });

  return {
    nfc: { status: async () => (getState() === 'timeout' ? 'ready' : getState()), scan, cancel, openSettings },
    present: (uid) => end(({ resolve }) => resolve(normaliseTagUid(uid))),
    stateChanged: () => getState() !== 'ready' && fail(getState()),
  };
}
