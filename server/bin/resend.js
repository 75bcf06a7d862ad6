import { uuid } from '@staffetta/domain/fields';

import { openServices } from '#server/open-services.js';
import { resendRows } from '#server/sync/resend.js';

try {
  const { data: rowIds } = uuid.array().min(1).safeParse(process.argv.slice(2));

  if (!rowIds) throw new Error('Usage: npm run resend -w server -- ROW_ID...');

  const { pool } = await openServices(process.env);

  console.log(`Rows that phones will pull again: ${await resendRows(pool, rowIds)}`);
  await pool.end();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
