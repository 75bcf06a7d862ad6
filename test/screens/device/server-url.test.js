import { parseServerUrl } from '#src/device/server-url.js';

test.each([
  ['https://staffetta.example.org', 'https://staffetta.example.org'],
  [' https://staffetta.example.org/ ', 'https://staffetta.example.org'],
  ['https://example.org:8443/staffetta//', 'https://example.org:8443/staffetta'],
])('takes "%s" as %s', (setting, address) => {
  expect(parseServerUrl(setting)).toBe(address);
});

test('refuses plain http, and says why', () => {
  expect(() => parseServerUrl('http://example.org')).toThrow(/https only.*SERVER_URL.*http:\/\/example\.org/);
});

test('lets a debug build use plain http', () => {
  expect(parseServerUrl('http://localhost:3000/', { allowHttp: true })).toBe('http://localhost:3000');
});

test.each([
  undefined,
  '',
  'example.org',
  'https://',
  'wss://example.org',
  'https://example.org?race=1',
  'https://anna:secret@example.org',
])('names the setting to mend when it is %p', (setting) => {
  expect(() => parseServerUrl(setting, { allowHttp: true })).toThrow('Set SERVER_URL in .env.phone');
});
