import { join } from 'node:path';

import { settle } from './settle.js';

const VIEWPORTS = [
  { width: 360, height: 720 },
  { width: 390, height: 844 },
];

/**
 * Runs `tour(phone, shoot)` once in each language. Each `shoot(name)` saves the screen in both schemes and at both
 * widths, as `<folder>/<name>-<language>-<scheme>-<width>.png`. The other options are those of `openPhone`.
 */
export async function photograph(openPhone, { user, folder, ...options }, tour) {
  for (const locale of ['it', 'en']) {
    const phone = await openPhone(user, { ...options, locale });

    await tour(phone, async (name) => {
      for (const colorScheme of ['dark', 'light']) {
        await phone.emulateMedia({ colorScheme });

        for (const viewport of VIEWPORTS) {
          await phone.setViewportSize(viewport);
          await settle(phone);
          await phone.screenshot({ path: join(folder, `${name}-${locale}-${colorScheme}-${viewport.width}.png`) });
        }
      }
    });
    await phone.close();
  }
}
