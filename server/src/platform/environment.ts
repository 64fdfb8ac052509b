import { z } from 'zod';
import type { ServerConfig } from './config';
import type { SmtpConfig } from './mail/smtp-mailer';

const MIN_SECRET_LENGTH = 32;

export interface Environment {
  config: ServerConfig;
  smtp: SmtpConfig;
  host: string;
  port: number;
  workerPort: number;
  logLevel: string;
}

function createIntegerSchema(max: number): z.ZodType<number> {
  const message = `must be an integer from 0 to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(0, message)
    .max(max, message);
}

function isOrigin(url: string): boolean {
  return URL.canParse(url) && `${new URL(url).origin}/` === new URL(url).href;
}

const SECRET_MESSAGE = `must have ${MIN_SECRET_LENGTH} or more characters; generate it with "openssl rand -hex 32"`;
const PUBLIC_URL_MESSAGE =
  'must be an origin with no path, such as https://books.example.org';
const DATABASE_URL_MESSAGE =
  'must be a URL such as postgresql://user:password@host/database';

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const variablesSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_URL_MESSAGE)
    .regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  PUBLIC_URL: z.string(PUBLIC_URL_MESSAGE).refine(isOrigin, PUBLIC_URL_MESSAGE),
  SECRET: z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.email('must be the e-mail address that mail is sent from'),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  SIGN_UP: z.enum(['open', 'invite'], 'must be open or invite').default('open'),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(65_535).default(3000),
  WORKER_PORT: createIntegerSchema(65_535).default(3001),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  MAX_REQUESTS_PER_MINUTE: z.coerce
    .number('must be a positive integer')
    .int('must be a positive integer')
    .positive('must be a positive integer')
    .default(1200),
  OPEN_LIBRARY_CONTACT: z.email('must be an e-mail address').optional(),
  ISBNDB_API_KEY: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

type Variables = z.infer<typeof variablesSchema>;

function toServerConfig(variables: Variables): ServerConfig {
  const { OPEN_LIBRARY_CONTACT: contact, ISBNDB_API_KEY: apiKey } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    allowedOrigins: [],
    secret: variables.SECRET,
    contactEmail: variables.CONTACT_EMAIL ?? variables.MAIL_FROM,
    signUpMode: variables.SIGN_UP,
    trustedProxies: variables.TRUSTED_PROXIES,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
    openLibrary: contact
      ? {
          contact,
          baseUrl: 'https://openlibrary.org',
          coversBaseUrl: 'https://covers.openlibrary.org',
        }
      : null,
    isbndb: apiKey ? { apiKey, baseUrl: 'https://api2.isbndb.com' } : null,
  };
}

/** Validates the variables. Throws an error with one line for each invalid one. */
export function parseEnvironment(rawVariables: NodeJS.ProcessEnv): Environment {
  const nonEmptyEntries = Object.entries(rawVariables).filter(
    ([, value]) => value !== '',
  );
  const result = variablesSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `${String(issue.path[0])} ${issue.message}.`,
    );
    throw new Error(lines.join('\n'));
  }

  const variables = result.data;
  return {
    config: toServerConfig(variables),
    smtp: { url: variables.SMTP_URL, fromAddress: variables.MAIL_FROM },
    host: variables.HOST,
    port: variables.PORT,
    workerPort: variables.WORKER_PORT,
    logLevel: variables.LOG_LEVEL,
  };
}
