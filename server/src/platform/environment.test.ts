import { expect, test } from 'vitest';
import { parseEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql:///books',
  PUBLIC_URL: 'https://books.example/',
  SECRET: 's'.repeat(32),
  CONTACT_EMAIL: 'hello@books.example',
  SMTP_URL: 'smtp://127.0.0.1:2525',
};

test('every missing variable is reported on its own line', () => {
  expect(() => parseEnvironment({ SECRET: '' })).toThrow(
    /^DATABASE_URL .+\nPUBLIC_URL .+\nSECRET .+\nCONTACT_EMAIL .+\nSMTP_URL .+$/,
  );
});

test('by default the server is on loopback and calls no outside catalogue', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES)).toMatchObject({
    host: '127.0.0.1',
    config: {
      trustedProxies: ['127.0.0.0/8', '::1'],
      openLibrary: null,
      isbndb: null,
    },
  });
});

test('a trailing slash is removed from PUBLIC_URL', () => {
  expect(parseEnvironment(REQUIRED_VARIABLES).config.publicUrl).toBe(
    'https://books.example',
  );
});

test.each([
  ['SECRET', 'short'],
  ['PUBLIC_URL', 'https://books.example/app'],
  ['PUBLIC_URL', 'books.example'],
  ['PUBLIC_URL', 'http://books.example'],
  ['PUBLIC_URL', 'http://127.books.example'],
  ['APPLE_TEAM_ID', 'team'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
  ['PORT', 'eighty'],
  ['SIGN_UP', 'closed'],
  ['TRUSTED_PROXIES', '127.0.0.1, true'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() =>
    parseEnvironment({ ...REQUIRED_VARIABLES, [name]: value }),
  ).toThrow(`${name} must`);
});

test.each([
  'http://localhost:3000',
  'http://127.0.0.1:3000',
  'http://[::1]:3000',
])('%s needs no HTTPS', (url) => {
  expect(
    parseEnvironment({ ...REQUIRED_VARIABLES, PUBLIC_URL: url }).config
      .publicUrl,
  ).toBe(url);
});

test.each([
  ['smtp://mail.example:587', true],
  ['smtp://localhost:25', false],
])('whether %s requires TLS is %s', (url, expected) => {
  expect(
    parseEnvironment({ ...REQUIRED_VARIABLES, SMTP_URL: url }).smtp
      .isTlsRequired,
  ).toBe(expected);
});

test('a team id without an application id is rejected', () => {
  expect(() =>
    parseEnvironment({ ...REQUIRED_VARIABLES, APPLE_TEAM_ID: 'ABCDE12345' }),
  ).toThrow('APPLICATION_ID must be set');
});
