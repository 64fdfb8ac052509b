import { isIPv4 } from 'node:net';
import { z } from 'zod';
import type { ServerConfig } from './config';
import type { SmtpConfig } from './mail/smtp-mailer';

const MIN_SECRET_LENGTH = 32;
const LOOPBACK_RANGES = ['127.0.0.0/8', '::1'];

type RawVariables = Record<string, string | undefined>;

export interface Environment {
  config: ServerConfig;
  smtp: SmtpConfig;
  host: string;
  port: number;
  workerPort: number;
  logLevel: string;
}

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(min, message)
    .max(max, message);
}

function isOrigin(url: string): boolean {
  return URL.canParse(url) && `${new URL(url).origin}/` === new URL(url).href;
}

function isLoopbackUrl(url: string): boolean {
  const { hostname } = new URL(url);
  return isIPv4(hostname)
    ? hostname.startsWith('127.')
    : hostname === 'localhost' || hostname === '[::1]';
}

function createListSchema(
  itemSchema: z.ZodType<string, string>,
): z.ZodType<string[]> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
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

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(
    /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
    'must be a comma-separated list of SHA-256 fingerprints such as 14:6D:…:E5',
  );
const addressSchema = z.email('must be an e-mail address');

const serverVariablesSchema = z.object({
  DATABASE_URL: z
    .string(DATABASE_URL_MESSAGE)
    .regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  PUBLIC_URL: z
    .string(PUBLIC_URL_MESSAGE)
    .refine(isOrigin, { error: PUBLIC_URL_MESSAGE, abort: true }),
  SECRET: z.string(SECRET_MESSAGE).min(MIN_SECRET_LENGTH, SECRET_MESSAGE),
  CONTACT_EMAIL: addressSchema,
  SIGN_UP: z.enum(['open', 'invite'], 'must be open or invite').default('open'),
  TRUSTED_PROXIES: createListSchema(proxySchema).default(LOOPBACK_RANGES),
  OPERATOR_NAME: z.string().optional(),
  PAGES_DIRECTORY: z.string().optional(),
  APPLICATION_ID: z
    .string()
    .regex(
      /^[\w-]+(\.[\w-]+)+$/,
      'must be an id such as org.example.booklovers',
    )
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must have 10 capital letters and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(fingerprintSchema).optional(),
  MAX_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000).default(1200),
  OPEN_LIBRARY_CONTACT: addressSchema.optional(),
  ISBNDB_API_KEY: z.string().optional(),
});

const processVariablesSchema = serverVariablesSchema.extend({
  PUBLIC_URL: serverVariablesSchema.shape.PUBLIC_URL.refine(
    (url) => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
    'must start with https:// unless it is a loopback address',
  ),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be a URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: addressSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  WORKER_PORT: createIntegerSchema(0, 65_535).default(3001),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});

/** Throws an error with one line for each invalid variable. Empty means unset. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  rawVariables: RawVariables,
): Variables {
  const nonEmptyEntries = Object.entries(rawVariables).filter(
    ([, value]) => value !== '',
  );
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `${String(issue.path[0])} ${issue.message}.`,
    );
    throw new Error(lines.join('\n'));
  }
  return result.data;
}

function parsePhoneApps({
  APPLICATION_ID: applicationId,
  APPLE_TEAM_ID: teamId,
  ANDROID_CERT_FINGERPRINTS: certificateFingerprints,
}: z.infer<typeof serverVariablesSchema>): Pick<
  ServerConfig,
  'appleAppId' | 'androidApp'
> {
  if (!applicationId) {
    if (teamId || certificateFingerprints) {
      throw new Error(
        'APPLICATION_ID must be set with APPLE_TEAM_ID or ANDROID_CERT_FINGERPRINTS.',
      );
    }
    return { appleAppId: null, androidApp: null };
  }
  return {
    appleAppId: teamId ? `${teamId}.${applicationId}` : null,
    androidApp: certificateFingerprints
      ? { packageName: applicationId, certificateFingerprints }
      : null,
  };
}

export function parseServerConfig(rawVariables: RawVariables): ServerConfig {
  const variables = parseVariables(serverVariablesSchema, rawVariables);
  const { OPEN_LIBRARY_CONTACT: contact, ISBNDB_API_KEY: apiKey } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    allowedOrigins: [],
    secret: variables.SECRET,
    contactEmail: variables.CONTACT_EMAIL,
    operatorName:
      variables.OPERATOR_NAME ??
      `the owner of ${new URL(variables.PUBLIC_URL).hostname}`,
    pagesDirectory: variables.PAGES_DIRECTORY ?? null,
    ...parsePhoneApps(variables),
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

export function parseEnvironment(rawVariables: RawVariables): Environment {
  const variables = parseVariables(processVariablesSchema, rawVariables);
  return {
    config: parseServerConfig(rawVariables),
    smtp: {
      url: variables.SMTP_URL,
      fromAddress: variables.MAIL_FROM ?? variables.CONTACT_EMAIL,
      isTlsRequired: !isLoopbackUrl(variables.SMTP_URL),
    },
    host: variables.HOST,
    port: variables.PORT,
    workerPort: variables.WORKER_PORT,
    logLevel: variables.LOG_LEVEL,
  };
}
