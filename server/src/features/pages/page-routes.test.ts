import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { parseServerConfig } from '../../platform/environment';
import { registerPageRoutes } from './page-routes';

const FINGERPRINT = Array(32).fill('AB').join(':');

async function fetchPath(path, variables = {}) {
  const config = parseServerConfig({
    DATABASE_URL: 'postgresql:///books',
    PUBLIC_URL: 'https://books.example',
    SECRET: 's'.repeat(32),
    CONTACT_EMAIL: 'hello@books.example',
    OPERATOR_NAME: 'Ada & <Ben>',
    ...variables,
  });
  const app = fastify();
  await registerPageRoutes(app, { config });
  return app.inject(path);
}

async function createPagesDirectory(fileName, content) {
  const directory = await mkdtemp(join(tmpdir(), 'book-lovers-pages-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, fileName), content);
  return { PAGES_DIRECTORY: directory };
}

test.each(['/privacy', '/terms', '/child-safety', '/delete-account'])(
  "%s shows the operator's name, as text, and the contact",
  async (path) => {
    const { body } = await fetchPath(path);

    expect(body).toContain('Ada &amp; &lt;Ben&gt;');
    expect(body).toContain('mailto:hello@books.example');
    expect(body).not.toContain('{{');
  },
);

test("the operator's file, as Notepad saves it, replaces only its own page", async () => {
  const variables = await createPagesDirectory(
    'terms.md',
    '\ufeff## Club rules\r\n\r\nBring biscuits.\r\n',
  );

  expect((await fetchPath('/terms', variables)).body).toContain(
    '<h2>Club rules</h2>\n<p>Bring biscuits.</p>',
  );
  expect((await fetchPath('/privacy', variables)).body).toContain(
    'We show no ads',
  );
});

test.each([
  ['terms.md.txt', 'Rules', 'PAGES_DIRECTORY holds terms.md.txt'],
  ['terms.md', Buffer.from('Café', 'latin1'), 'must be saved as UTF-8.'],
])(
  'an unusable %s stops the start with the cause',
  async (fileName, content, expected) => {
    const variables = await createPagesDirectory(fileName, content);

    await expect(fetchPath('/terms', variables)).rejects.toThrow(expected);
  },
);

test("Apple's association file names the app and its link paths", async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association', {
    APPLICATION_ID: 'org.example.books',
    APPLE_TEAM_ID: 'ABCDE12345',
  });

  expect(response.headers['content-type']).toContain('application/json');
  expect(response.json().applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.org.example.books'],
      components: [
        { '/': '/invite/*' },
        { '/': '/books/*' },
        { '/': '/groups/*' },
      ],
    },
  ]);
});

test("Android's association file names the package and its certificates", async () => {
  const response = await fetchPath('/.well-known/assetlinks.json', {
    APPLICATION_ID: 'org.example.books',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  });

  expect(response.json()[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'org.example.books',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});

test('an association file is absent without its settings', async () => {
  expect((await fetchPath('/.well-known/assetlinks.json')).statusCode).toBe(
    404,
  );
});
