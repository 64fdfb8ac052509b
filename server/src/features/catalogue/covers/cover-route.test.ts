import { expect, test } from 'vitest';
import { startStubServer } from '../../../../../test/support/books-helpers';
import {
  createOpenLibraryConfig,
  type StubResponse,
} from '../../../../../test/support/stub-server';
import { startIsolatedServer } from '../../../../../test/support/test-server';
import { isAllowedRedirect } from './download-cover';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

/** Starts a server that has one book with cover 42. */
async function startServers(getResponse: (url: URL) => StubResponse) {
  const { url, requests } = await startStubServer(getResponse);
  const server = await startIsolatedServer({
    config: { openLibrary: createOpenLibraryConfig(url) },
  });
  await server.context.database
    .insertInto('book')
    .values({
      title: 'Salt',
      authors: [],
      source: 'openlibrary',
      cover_url: '/covers/42',
    })
    .execute();
  const getCover = (coverId = '42') => server.app.inject(`/covers/${coverId}`);
  return { requests, getCover };
}

function createRedirect(location: string) {
  return { status: 302, headers: { location } };
}

test('a cover is downloaded once for concurrent and later requests', async () => {
  const { requests, getCover } = await startServers(() => ({ body: JPEG }));

  await Promise.all([getCover(), getCover()]);
  const response = await getCover();

  expect(response.rawPayload).toEqual(JPEG);
  expect(response.headers['content-type']).toBe('image/jpeg');
  expect(requests.map(({ url }) => url.pathname + url.search)).toEqual([
    '/b/id/42-M.jpg?default=false',
  ]);
});

test.each(['43', 'abc', '99999999999'])(
  'cover "%s", which no book has, is not requested',
  async (coverId) => {
    const { requests, getCover } = await startServers(() => ({ body: JPEG }));

    expect((await getCover(coverId)).statusCode).toBe(404);
    expect(requests).toEqual([]);
  },
);

test.each([
  ['missing', { status: 404 }],
  ['oversized', { body: Buffer.concat([JPEG, Buffer.alloc(600_000)]) }],
])(
  'a cover that is %s gives 404 and is not requested again',
  async (_, response) => {
    const { requests, getCover } = await startServers(() => response);

    await getCover();

    expect((await getCover()).statusCode).toBe(404);
    expect(requests).toHaveLength(1);
  },
);

test.each([
  ['a server error', { status: 503 }],
  ['a body that is not a JPEG', { body: Buffer.from('<html>') }],
])('the download is retried after %s', async (_, failure) => {
  const responses: StubResponse[] = [failure];
  const { getCover } = await startServers(
    () => responses.pop() ?? { body: JPEG },
  );

  expect((await getCover()).statusCode).toBe(502);
  expect((await getCover()).statusCode).toBe(200);
});

test('a redirect within the cover host is followed', async () => {
  const { getCover } = await startServers((url) =>
    url.pathname === '/moved.jpg'
      ? { body: JPEG }
      : createRedirect('/moved.jpg'),
  );

  expect((await getCover()).rawPayload).toEqual(JPEG);
});

test('a redirect to another host is not followed', async () => {
  const otherHost = await startStubServer(() => ({ body: JPEG }));
  const { getCover } = await startServers(() => createRedirect(otherHost.url));

  expect((await getCover()).statusCode).toBe(502);
  expect(otherHost.requests).toEqual([]);
});

test.each([
  ['https://archive.org/download/1.jpg', true],
  ['https://ia800100.us.archive.org/1.jpg', true],
  ['http://archive.org/1.jpg', false],
  ['https://archive.org:8443/1.jpg', false],
  ['https://archive.org.example/1.jpg', false],
])('isAllowedRedirect to %s is %s', (target, expected) => {
  expect(
    isAllowedRedirect(new URL('https://covers.example'), new URL(target)),
  ).toBe(expected);
});
