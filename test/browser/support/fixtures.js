import { test as base, expect } from '@playwright/test';
import { pickLocale } from '@staffetta/domain/words/locales';

import { createI18n } from '#src/i18n/create-i18n.js';

import { STATIONS } from '../../../dev/demo/places.js';
import { createFakePushGateway } from '../../../dev/fake-push-gateway.js';
import { serveBuild } from '../../../dev/preview-server.js';
import { stageSmallRace } from '../../support/small-race.js';
import { startTestServer } from '../../support/test-server.js';
import { buildFolder } from './build-preview.js';
import { watchConsole } from './console-watch.js';

export { expect };
export { expectAccessible } from './accessibility.js';
export { photograph } from './screenshots.js';

function withControls(page, locale) {
  const set = async (changes) => {
    await page.waitForFunction(() => window.phoneConditions);
    await page.evaluate((given) => window.phoneConditions.set(given), changes);
  };

  return Object.assign(page, {
    t: createI18n(pickLocale([locale])).t,
    setConditions: set,
    setAirplaneMode: (airplane) => set({ airplane }),
    setNfc: (nfc) => set({ nfc }),
    async presentTag(uid) {
      await page.waitForFunction(() => window.phoneConditions?.get().scanning);
      await set({ tag: { uid, touch: crypto.randomUUID() } });
    },
    setGps: (gps, position) => set(position ? { gps, position } : { gps }),
  });
}

/** Where it finds these, React's development build reports every element and every render to the DevTools. */
function withoutProfiling() {
  delete console.createTask;
  delete console.timeStamp;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const pushGateway = createFakePushGateway();
      const server = await startTestServer({ pushGateway });
      const preview = await serveBuild({ outDir: buildFolder, port: 0, serverUrl: server.url, pushGateway });

      await use({ ...server, previewUrl: preview.url });
      await preview.stop();
      await server.stop();
    },
    { scope: 'worker' },
  ],

  race: async ({ server }, use) => use(await stageSmallRace(server)),

  /** What the test's phones wrote to the console. A test that provokes an error takes it out of this list. */
  // eslint-disable-next-line no-empty-pattern
  complaints: async ({}, use) => {
    const complaints = [];

    await use(complaints);
    expect(complaints, 'console errors and warnings').toEqual([]);
  },

  openPhone: async ({ browser, server, complaints }, use) => {
    const contexts = [];

    await use(async (user, { locale = 'en', timezone = 'Europe/Rome', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.previewUrl,
        viewport: { width: 390, height: 844 },
        locale,
        timezoneId: timezone,
        ...options,
      });
      const phone = withControls(await context.newPage(), locale);
      const { lat, lon } = STATIONS[user?.station] ?? STATIONS.rifugio;

      contexts.push(context);
      watchConsole(phone, complaints);
      await phone.addInitScript(withoutProfiling);
      await phone.goto(user ? `phone.html?as=${encodeURIComponent(user.email)}` : 'phone.html');
      await phone.setGps('fix', { lat, lon });

      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
  },
});
