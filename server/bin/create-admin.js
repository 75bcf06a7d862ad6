import { ACCOUNT_LIMITS } from '@staffetta/domain/accounts/account-schemas';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { openServices } from '#server/open-services.js';
import { createAdmin } from '#server/users/create-admin.js';

const USAGE = 'Usage: npm run create-admin -w server -- --email ADDRESS --name "FULL NAME"';

const ADVICE = {
  email: '--email must be an e-mail address.',
  fullName: "--name must be the admin's full name.",
  password: `The password must have ${ACCOUNT_LIMITS.passwordMin} to ${ACCOUNT_LIMITS.passwordMax} characters.`,
};

async function readPassword() {
  const terminal = Boolean(process.stdin.isTTY);
  // With no output, nothing typed is shown.
  const lines = createInterface({ input: process.stdin, terminal });

  if (terminal) console.error('Type the password, which stays hidden, and press Enter.');

  const { value = '' } = await lines[Symbol.asyncIterator]().next();

  lines.close();

  return value;
}

function explain(error) {
  if (error.code === 'email_taken') return 'An account with that e-mail address already exists.';
  if (error.code === 'invalid') return error.extra.issues.map(({ path }) => ADVICE[path]).join('\n');

  return error.message;
}

try {
  const { values } = parseArgs({ options: { email: { type: 'string' }, name: { type: 'string' } } });

  if (!values.email || !values.name) throw new Error(USAGE);

  const services = await openServices(process.env);
  const admin = await createAdmin(services, {
    email: values.email,
    fullName: values.name,
    password: await readPassword(),
  });

  console.log(`${admin.email} can now sign in as an administrator.`);
  await services.pool.end();
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
