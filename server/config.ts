import { resolve } from 'node:path';

import { z } from 'zod';

const DATABASE_URL_HINT = 'Set it to a PostgreSQL URL such as postgres://user@host:5432/database';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_URL_HINT),
});

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'Expected IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
);

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3_000),
  PACK_DIRECTORY: z
    .string()
    .default('build/pack')
    .transform((directory) => resolve(directory)),
  HYDROLOGY_URL: z.url({ protocol: /^https?$/ }).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxySchema))
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerConfig = z.infer<typeof serverEnvironmentSchema>;

/** An empty variable counts as unset. The error omits the value, which may hold a password. */
function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (!result.success) {
    const [issue] = result.error.issues;
    const name = String(issue?.path[0]);
    throw new Error(`${name} is ${name in variables ? 'invalid' : 'not set'}. ${issue?.message}`);
  }
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverEnvironmentSchema, environment);
}
