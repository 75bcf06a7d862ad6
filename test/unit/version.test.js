import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const read = (file) => readFileSync(new URL(`../../${file}`, import.meta.url), 'utf8');

test('the version that Settings shows is that of both phone builds', () => {
  const { version } = JSON.parse(read('package.json'));
  const built = [
    ...read('android/app/build.gradle').matchAll(/versionName "(.+)"/g),
    ...read('ios/Staffetta.xcodeproj/project.pbxproj').matchAll(/MARKETING_VERSION = (.+);/g),
  ];

  assert.deepEqual(
    built.map(([, number]) => number),
    [version, version, version],
  );
});
