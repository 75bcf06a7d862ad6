import { join } from 'node:path';

export const fixture = (path) => join(import.meta.dirname, '../../fixtures', path);

/** Presses the button that opens the picker, and answers it with a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(phone, file, button = 'files.choose') {
  const opened = phone.waitForEvent('filechooser');

  await phone.getByRole('button', { name: phone.t(button), exact: true }).click();
  await (await opened).setFiles(file);
}
