import {
  createOpenLibraryConfig,
  openStubServer,
} from '../support/stub-server';
import { getSearchResult, searchBooks } from './support/add-book';
import { test as base, expect } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

const WORK = {
  key: '/works/OL7W',
  title: 'Quillfort',
  author_name: ['Ann Lee'],
};

/** Open Library knows one work, and fails for any other query. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
  serverOptions: async ({}, use) => {
    const openLibrary = await openStubServer((url) =>
      url.searchParams.get('q') === 'quillfort'
        ? { body: { docs: [WORK] } }
        : { status: 500 },
    );
    await use({
      config: { openLibrary: createOpenLibraryConfig(openLibrary.url) },
    });
    openLibrary.close();
  },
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
