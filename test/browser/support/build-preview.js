import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { buildPreview } from '../../../dev/preview-server.js';

export const buildFolder = join(import.meta.dirname, '../../../out', process.env.BROWSER_RUN);

export default async function buildOnceForAllWorkers() {
  await buildPreview(buildFolder);

  return () => rm(buildFolder, { recursive: true });
}
