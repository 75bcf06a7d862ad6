import { act, fireEvent, screen } from '@testing-library/react-native';

import { WRISTBANDS } from '../../../dev/demo/wristbands.js';
import { press } from '../support/editor.js';

/** Both presses land before the screen redraws. */
export async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export const leaveApp = (phone) => act(async () => phone.services.lifecycle.emit(false));
export const returnToApp = (phone) => act(async () => phone.services.lifecycle.emit(true));

export async function scan(phone, bib) {
  await press(/^Scan NFC/);
  await phone.presentTag(WRISTBANDS[bib]);
}
