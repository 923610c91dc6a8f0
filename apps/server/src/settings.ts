import { z } from 'zod';

const list = z
  .string()
  .default('')
  .transform((text) => text.split(',').flatMap((item) => item.trim() || []));

const count = (fallback: number, min = 0) => z.coerce.number().int().min(min).default(fallback);

export const serverSettings = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'set it to postgres://user:password@host:5432/database' }),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'set it to the address where phones reach this server' })
    .transform((url) => url.replace(/\/$/, '')),
  SECRET_KEY: z.string('set it to at least 32 random characters').min(32, 'use at least 32 random characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: count(4000).pipe(z.number().max(65_535)),
  TRUSTED_PROXIES: count(0),
  CORS_ORIGINS: list,
  MAP_ARCHIVES: list,
  DATABASE_POOL_SIZE: count(20, 8),
  SIGN_INS_PER_CLIENT_HOUR: count(60, 1),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

export class SettingsError extends Error {}

/** Reads settings from the environment, where a blank value counts as unset, and names every one that is wrong. */
export function readSettings<S extends z.ZodType>(schema: S, env: NodeJS.ProcessEnv): z.infer<S> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['These settings need attention (see .env.example):', ...lines].join('\n'));
}
