import assert from 'node:assert/strict';
import { test } from 'node:test';

import { darkColors, lightColors, severityColors } from '#src/theme/colors.js';

const TONES = ['primary', 'danger', 'warning', 'success', 'neutral'];

const INK_ON_GROUND = [
  ...['text', 'secondary', ...TONES].flatMap((ink) => [
    [ink, 'page'],
    [ink, 'card'],
  ]),
  ...TONES.flatMap((tone) => [tone, 'text', 'secondary', 'primary'].map((ink) => [ink, `${tone}Tint`])),
  ['onPrimary', 'primary'],
  ['onFill', 'dangerFill'],
  ['onFillMuted', 'header'],
  ['secondary', 'track'],
  ['primary', 'thumb'],
];

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));

  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(ink, ground) {
  const levels = [ink, ground].map((hex) => luminance(hex) + 0.05);

  return Math.max(...levels) / Math.min(...levels) >= 4.5;
}

for (const [mode, colors] of Object.entries({ light: lightColors, dark: darkColors })) {
  test(`text keeps a contrast of 4.5 on every ${mode} ground`, () => {
    assert.deepEqual(
      INK_ON_GROUND.filter(([ink, ground]) => !isReadable(colors[ink], colors[ground])),
      [],
    );
  });
}

test('the numeral of each class is readable on its colour', () => {
  assert.deepEqual(
    Object.values(severityColors).filter(({ fill, text }) => !isReadable(text, fill)),
    [],
  );
});
