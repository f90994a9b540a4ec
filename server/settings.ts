import { existsSync } from 'node:fs';
import { z } from 'zod';
import { DEFAULT_FEEDBACK_PER_MINUTE, type AppOptions } from './http/createApp';

type Environment = Record<string, string | undefined>;

export interface ServerSettings extends AppOptions {
  databaseUrl: string;
  host: string;
  port: number;
}

const databaseSchema = z.object({
  DATABASE_URL: z
    .string({ error: 'must be set to the address of a PostgreSQL database' })
    .regex(/^postgres(ql)?:\/\//, 'must be a PostgreSQL URL: postgresql://user:password@host/database'),
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

const serverSchema = databaseSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  FEEDBACK_PER_MINUTE: z.coerce.number().int().min(1).default(DEFAULT_FEEDBACK_PER_MINUTE),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

function parseEnvironment<T>(schema: z.ZodType<T>, environment: Environment): T {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}

/** Returns `process.env`, with unset variables filled in from `.env` in the working directory. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function parseServerSettings(environment: Environment): ServerSettings {
  const variables = parseEnvironment(serverSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    feedbackPerMinute: variables.FEEDBACK_PER_MINUTE,
    logger: { level: variables.LOG_LEVEL },
  };
}
