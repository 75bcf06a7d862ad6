import { z } from 'zod';

const KEY_ADVICE = '32 bytes in base64 (make one with: openssl rand -base64 32)';

const ADVICE = {
  DATABASE_URL: "PostgreSQL's address, such as postgres://user:password@host:5432/staffetta",
  TOKEN_SECRET: '32 characters or more (make one with: openssl rand -hex 32)',
  DATA_KEY: KEY_ADVICE,
  ORGANISATION: 'the name and address of whoever is responsible for the data, for the privacy notice',
  PRIVACY_CONTACT: 'the e-mail address at which they answer about personal data',
  RETENTION_YEARS: 'the whole number of years for which they keep records and logs, or "unlimited"',
  OLD_DATA_KEYS: 'earlier values of DATA_KEY, separated by commas',
  PORT: 'a port number',
  TLS_CERT_FILE: 'set together with TLS_KEY_FILE',
  TRUSTED_PROXY: 'the addresses or subnets of the proxy that ends TLS, separated by commas',
};

const key = z
  .base64()
  .transform((value) => Buffer.from(value, 'base64'))
  .refine((bytes) => bytes.length === 32);

const listOf = (item) =>
  z
    .string()
    .transform((value) => value.split(/\s*,\s*/))
    .pipe(z.array(item))
    .default([]);

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
    TOKEN_SECRET: z.string().min(32),
    DATA_KEY: key,
    ORGANISATION: z.string(),
    PRIVACY_CONTACT: z.email(),
    RETENTION_YEARS: z.union([z.literal('unlimited').transform(() => null), z.coerce.number().int().min(1)]),
    OLD_DATA_KEYS: listOf(key),
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXY: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')])),
  })
  .refine((env) => Boolean(env.TLS_CERT_FILE) === Boolean(env.TLS_KEY_FILE), { path: ['TLS_CERT_FILE'] });

/** Throws one error that names every missing or wrong setting, and none of their values. */
export function readSettings(env) {
  const given = Object.keys(environmentSchema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));

  if (error) {
    const names = new Set(error.issues.map(({ path }) => path[0]));

    throw new Error([...names].map((name) => `${name} must be ${ADVICE[name]}.`).join('\n'));
  }

  const tls = data.TLS_CERT_FILE ? { certFile: data.TLS_CERT_FILE, keyFile: data.TLS_KEY_FILE } : null;
  const isEncrypted = tls !== null || data.TRUSTED_PROXY.length > 0;

  return {
    databaseUrl: data.DATABASE_URL,
    tokenSecret: data.TOKEN_SECRET,
    dataKey: data.DATA_KEY,
    oldDataKeys: data.OLD_DATA_KEYS,
    privacy: { organisation: data.ORGANISATION, contact: data.PRIVACY_CONTACT, retentionYears: data.RETENTION_YEARS },
    // Plain HTTP stays on this machine unless HOST says otherwise.
    host: data.HOST ?? (isEncrypted ? undefined : '127.0.0.1'),
    port: data.PORT,
    tls,
    trustedProxies: data.TRUSTED_PROXY,
    isEncrypted,
  };
}
