import { expect } from '@playwright/test';
import { createRequire } from 'node:module';

import { settle } from './settle.js';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const OPTIONS = {
  runOnly: WCAG_AA,
  resultTypes: ['violations'],
  // It is about scrolling a web page by keyboard, which says nothing of a phone.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

export async function expectAccessible(page) {
  await settle(page);
  if (await page.evaluate(() => !window.axe)) await page.addScriptTag({ path: AXE });

  const { violations } = await page.evaluate((options) => window.axe.run(options), OPTIONS);
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`),
  );

  expect(faults).toEqual([]);
}
