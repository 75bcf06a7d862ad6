import assert from 'node:assert/strict';
import { test } from 'node:test';

import { distanceM } from '../geo.js';
import { createFormat } from '../words/format.js';
import { readPastedPlace } from './pasted-place.js';

const CORTINA = { lat: 46.5405, lon: 12.1357 };
const USHUAIA = { lat: -54.8019, lon: -68.303 };

const reads = (expected) => (text) =>
  test(`reads ${text}`, () => {
    const { code, place } = readPastedPlace(text);

    assert.equal(code, undefined);
    assert.ok(distanceM(place, expected) < 5, JSON.stringify(place));
  });

[
  '46.5405, 12.1357',
  '46.5405,12.1357',
  ' (46.5405\t12.1357) ',
  '46,5405 12,1357',
  '46,5405, 12,1357',
  '46,5405,12,1357',
  '46,5405; 12,1357',
  'Lat. 46,5405 Long. 12,1357',
  'lon: 12.1357, lat: 46.5405',
  '12.1357E 46.5405N',
  '46,5405 nord 12,1357 est',
  `46°32'25.8"N 12°08'08.5"E`,
  '46° 32′ 25,8″ N, 12° 8′ 8,5″ E',
  '46°32’25.8” 12°08’08.5”',
  `N 46° 32.430' E 012° 08.142'`,
  'https://www.google.com/maps/@46.5405,12.1357,15z',
  'https://www.google.it/maps/place/Rifugio/@46.6,12.2,12z/data=!4m6!3m5!8m2!3d46.5405!4d12.1357!16s',
  `https://www.google.com/maps/place/46%C2%B032'25.8%22N+12%C2%B008'08.5%22E/@46.6,12.2,12z`,
  'https://www.google.com/maps/search/46.5405,+12.1357?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=46.5405%2C12.1357',
  'Siamo qui: maps.google.com/?q=46.5405,12.1357',
  'https://maps.apple.com/?ll=46.5405,12.1357&q=Rifugio',
  'https://www.openstreetmap.org/?mlat=46.5405&mlon=12.1357#map=12/46.6/12.2',
  'https://www.openstreetmap.org/#map=17/46.5405/12.1357',
  'geo:46.5405,12.1357?z=15',
  'geo:0,0?q=46.5405,12.1357(Rifugio)',
].forEach(reads(CORTINA));

[
  '-54.8019, −68.303',
  `-54°48'06.8" -68°18'10.8"`,
  ...['it', 'en'].map((locale) => createFormat(locale).coordinates(USHUAIA)),
].forEach(reads(USHUAIA));

for (const [code, texts] of Object.entries({
  required: ['  '],
  not_coordinates: ['46,5405', `46°32'`, 'Via Roma 46, 12', '46 N 12 N', `46°72'N 12°08'E`, '32T 740452 5157985'],
  link_without_position: ['https://maps.app.goo.gl/Xy12AbCd34', 'geo:0,0?q=Rifugio', 'https://example.org/%E0%A4'],
  off_the_globe: ['96.5, 12.1', '740452 5157985'],
})) {
  test(`refuses with ${code}, and never guesses`, () => {
    for (const text of texts) assert.deepEqual(readPastedPlace(text), { code }, text);
  });
}
