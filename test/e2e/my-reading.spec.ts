import { addBook } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

async function createReader(server) {
  const member = await server.createMember('Ada');
  const createBook = (title) => ({
    title,
    authors: ['Ines Vale'],
    pageCount: 300,
  });
  await addBook(member, createBook('Ash'), 'shelf', {
    finishedOn: '2024-03',
    rating: 5,
  });
  await addBook(member, createBook('Birch'), 'shelf', {
    finishedOn: '2024-07',
    rating: 4,
    isPrivate: true,
  });
  await addBook(member, createBook('Cedar'), 'shelf', {
    finishedOn: '2023-01',
  });
  return member;
}

test('My reading opens on the latest year, and shows another when asked', async ({
  page,
  server,
}) => {
  await openAsMember(page, await createReader(server), '/profile');

  await pressButton(page, 'My reading');
  await expect(page.getByRole('img', { name: '600 pages' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '2023' }).click();

  await expect(
    page.getByRole('img', { name: 'Books by month: January 1, February 0' }),
  ).toBeVisible();
});

test('the card of the year leaves out a private book', async ({
  page,
  server,
}) => {
  await openAsMember(page, await createReader(server), '/profile/reading');

  await pressButton(page, 'Share my 2024');

  await expect(
    page.getByRole('img', {
      name: '2024 in books: Ada 1 book, 300 pages, 5.0 stars on average Ash What did you read?',
    }),
  ).toBeVisible();
});
