import { withAdminClient } from './database.js';

// Runs before the tests, so that an absent PostgreSQL is one line of advice instead of a failure in every file.
await withAdminClient(() => {});
