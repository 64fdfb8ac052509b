import {
  createOpenLibraryConfig,
  openStubServer,
} from '../support/stub-server';
import { addBook } from '../support/wheel-helpers';
import { getSearchResult, searchBooks } from './support/add-book';
import { test as base, expect } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { getBook } from './support/wheel';

const WORK = {
  key: '/works/OL7W',
  title: 'Quillfort',
  author_name: ['Ann Lee'],
  cover_i: 42,
};

/** Open Library knows one work, and fails for any other query. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
  serverOptions: async ({}, use) => {
    const openLibrary = await openStubServer((url) =>
      url.searchParams.get('q')?.includes('quillfort')
        ? { body: { docs: [WORK] } }
        : { status: 500 },
    );
    await use({
      config: { openLibrary: createOpenLibraryConfig(openLibrary.url) },
    });
    openLibrary.close();
  },
});

test.beforeEach(async ({ page }) => {
  // The stub has no image, and one that fails to load is removed.
  await page.route('**/covers/42', (route) =>
    route.fulfill({ path: 'app/assets/covers/austen-emma.webp' }),
  );
});

test('"Search more catalogues" finds a book in Open Library', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/add');
  await searchBooks(page, 'quillfort');

  await pressButton(page, 'Search more catalogues');

  await expect(getSearchResult(page, 'Quillfort')).toContainText('Ann Lee');
});

test('a failing catalogue leaves manual entry on offer', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/add');
  await searchBooks(page, 'zyxwv');

  await pressButton(page, 'Search more catalogues');

  await expect(page.getByRole('alert')).toContainText("didn't answer");
  await expect(
    page.getByRole('button', { name: 'Enter it by hand' }),
  ).toBeVisible();
});

test('a member-made book gains its cover on an open wheel', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await addBook(
    member,
    { title: 'Quillfort', authors: ['Ann Lee'] },
    'reading',
  );

  await openAsMember(page, member);

  await expect(
    getBook(page, 'Quillfort', 'Reading').locator('img'),
  ).toHaveAttribute('src', /\/covers\/42$/);
});
