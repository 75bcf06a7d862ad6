// Gradle and Xcode run this before a release build, so that a wrong setting stops the build and not a medic's phone.
import { readFileSync } from 'node:fs';
import process from 'node:process';
import { parseEnv } from 'node:util';

import { parseServerUrl } from '#src/device/server-url.js';

try {
  const settings = parseEnv(readFileSync(process.argv[2], 'utf8'));

  parseServerUrl(settings.SERVER_URL);
  if (!settings.GOOGLE_MAPS_API_KEY) throw new Error('Set GOOGLE_MAPS_API_KEY in .env.phone.');
} catch (error) {
  // Xcode lists a line with this prefix among the build's errors.
  process.stderr.write(`error: ${error.message}\n`);
  process.exitCode = 1;
}
