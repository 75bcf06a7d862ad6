import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'staffetta-settings-'));

function checkRelease(...lines) {
  const file = path.join(folder, '.env.phone');

  writeFileSync(file, lines.join('\n'));

  return spawnSync(process.execPath, ['scripts/check-release-settings.js', file], { encoding: 'utf8' });
}

const stoppedBy = (words) => ({ status: 1, stderr: expect.stringContaining(words) });

afterAll(() => rmSync(folder, { recursive: true }));

test('a release with an https address and a Maps key goes ahead', () => {
  expect(checkRelease('SERVER_URL=https://example.org', 'GOOGLE_MAPS_API_KEY=key').status).toBe(0);
});

test('a plain http address stops the release', () => {
  expect(checkRelease('SERVER_URL=http://example.org', 'GOOGLE_MAPS_API_KEY=key')).toMatchObject(
    stoppedBy('https only'),
  );
});

test('an empty Maps key stops the release', () => {
  expect(checkRelease('SERVER_URL=https://example.org', 'GOOGLE_MAPS_API_KEY=')).toMatchObject(
    stoppedBy('Set GOOGLE_MAPS_API_KEY'),
  );
});
