import { conditions } from './conditions.js';
import { createPretendReader } from './pretend-reader.js';

const reader = createPretendReader({
  getState: () => conditions.get().nfc,
  onScanning: (scanning) => conditions.set({ scanning }),
  // As if the user had turned NFC on there and come back.
  async openSettings() {
    conditions.set({ nfc: 'ready' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
});

// Left over when the page was closed during a scan.
if (conditions.get().scanning) conditions.set({ scanning: false });

conditions.subscribe((now, before) => {
  if (now.nfc !== before.nfc) reader.stateChanged();
  if (now.tag?.touch !== before.tag?.touch) reader.present(now.tag?.uid);
});

document.addEventListener('visibilitychange', () => document.hidden && reader.nfc.cancel());

export const { nfc } = reader;
