import { z } from 'zod';
import { OperatorError } from './operatorError';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;
const PROXY_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function listOf(item: z.ZodType, message: string): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .refine((parts) => parts.every((part) => item.safeParse(part).success), message)
    .default([]);
}

const perMinute = wholeNumber(1, Number.MAX_SAFE_INTEGER);
const proxy = z.union([z.enum(PROXY_NAMES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environmentSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtp://user:password@host:587' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
    REQUESTS_PER_MINUTE: perMinute.default(1200),
    SIGN_INS_PER_MINUTE: perMinute.optional(),
    TRUST_PROXY: listOf(proxy, 'must list the addresses of your proxies, like 127.0.0.1 or 10.0.0.0/8'),
    CORS_ORIGINS: listOf(
      z.string().regex(/^https?:\/\/[^/\s]+$/),
      'must list origins, like https://example.org',
    ),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of: ${LOG_LEVELS.join(', ')}`).default('warn'),
    WEB_DIR: z.string().optional(),
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set together with SMTP_URL',
  });

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  mail: { smtpUrl: string; from: string } | undefined;
  requestsPerMinute: number;
  signInsPerMinute: number;
  trustedProxies: string[];
  corsOrigins: string[];
  logLevel: (typeof LOG_LEVELS)[number];
  webDir: string | undefined;
}

/** An empty variable counts as unset. A message never repeats the value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new OperatorError(`${String(path[0])} ${message}.`);
  }
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    mail: env.SMTP_URL && env.MAIL_FROM ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    signInsPerMinute: env.SIGN_INS_PER_MINUTE ?? env.REQUESTS_PER_MINUTE,
    trustedProxies: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    logLevel: env.LOG_LEVEL,
    webDir: env.WEB_DIR,
  };
}
