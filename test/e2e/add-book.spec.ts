import { addBook, fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { getSearchResult, searchBooks, submitBook } from './support/add-book';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { getBook, getWheel, openAddBook } from './support/wheel';

test('acceptance 2: a book added by ISBN to reading appears in the centre with its cover', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member);

  await openAddBook(page);
  await searchBooks(page, '978-0-679-78326-8');
  await getSearchResult(page, 'Pride and Prejudice').click();
  await submitBook(page, 'Reading');

  const book = getBook(page, 'Pride and Prejudice', 'Reading');
  await expect(book).toBeVisible();
  await expect(book.locator('img')).toHaveAttribute(
    'src',
    /austen-pride-and-prejudice/,
  );
});

test('a search shows title, author and year as the member types', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/add');
  await expect(
    page.getByRole('heading', { name: 'Popular books' }),
  ).toBeVisible();
  await expectAccessible(page);

  await searchBooks(page, 'bronte villet');

  await expect(getSearchResult(page, 'Villette')).toContainText(
    'Charlotte Brontë · 1853',
  );
  await expectAccessible(page);
});

test('a book goes on the shelf privately, with a finish month', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/add?target=shelf');
  await searchBooks(page, 'villette');
  await getSearchResult(page, 'Villette').click();

  await page.getByRole('radio', { name: 'A month' }).click();
  await page.getByRole('switch', { name: 'Private' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Add to my shelf');

  await expect
    .poll(async () => (await fetchWheel(member)).shelf)
    .toMatchObject([
      { isPrivate: true, finishedOn: expect.stringMatching(/^\d{4}-\d{2}$/) },
    ]);
});

test('"Add another" reopens the search with the same target', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/add');
  await searchBooks(page, 'villette');
  await getSearchResult(page, 'Villette').click();
  await submitBook(page, 'Shelf');

  await pressButton(page, 'Add another');

  await expect(page).toHaveURL('/add?target=shelf');
});

test('a wrong check digit is named', async ({ page, server }) => {
  await openAsMember(page, await server.createMember(), '/add');

  await searchBooks(page, '9780679783269');

  await expect(page.getByRole('alert')).toContainText('check digit');
});

test('a result that the member has is marked "Already on your wheel"', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await addBook(member, {
    title: 'Villette (Classics)',
    authors: ['C. Bronte'],
  });
  await openAsMember(page, member, '/add');

  await searchBooks(page, 'villette');

  await expect(getSearchResult(page, 'Villette')).toContainText(
    'Already on your wheel',
  );
});

test('offline, the bundled catalogue answers and the screen says so', async ({
  page,
  server,
  setOffline,
}) => {
  await openAsMember(page, await server.createMember(), '/add');
  await expect(
    page.getByRole('heading', { name: 'Popular books' }),
  ).toBeVisible();
  await setOffline(page, true);

  await searchBooks(page, 'villette');

  await expect(getSearchResult(page, 'Villette')).toBeVisible();
  await expect(
    page.getByText("You're offline. Only the built-in"),
  ).toBeVisible();
});

test('a typed unknown ISBN is learned for a book that the member already has', async ({
  page,
  server,
}) => {
  const isbn13 = '9780306406157';
  const member = await server.createMember();
  await addBook(member, 'Quillfort');
  await openAsMember(page, member, '/add');
  await searchBooks(page, isbn13);

  await pressButton(page, 'Find it by title');
  await searchBooks(page, 'quillfort');
  await getSearchResult(page, 'Quillfort').click();
  await pressButton(page, 'Save the ISBN for this book');

  await expect
    .poll(() => member.api.catalogue.findBookByIsbn.query({ isbn13 }))
    .toMatchObject({ title: 'Quillfort' });
});

test('on a small phone, the toast lies between the new book and the controls', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAsMember(page, await server.createMember(), '/add');

  await searchBooks(page, 'Villette');
  await getSearchResult(page, 'Villette').click();
  await submitBook(page, 'Pile');

  await expect(getWheel(page).getByText('up next')).toBeVisible();
  const toast = await page
    .getByRole('status')
    .filter({ hasText: 'Added to your pile' })
    .boundingBox();
  const cover = await getBook(page, 'Villette').boundingBox();
  const addButton = await page
    .getByRole('button', { name: 'Add a book' })
    .boundingBox();
  expect(toast.y).toBeGreaterThan(cover.y + cover.height);
  expect(toast.y + toast.height).toBeLessThan(addButton.y);
});

test('a long list of results can be continued', async ({ page, server }) => {
  await openAsMember(page, await server.createMember(), '/add');
  await searchBooks(page, 'steven king');
  const results = page.getByRole('button', { name: 'Stephen King' });
  await expect(results).toHaveCount(20);

  await pressButton(page, 'Show more');

  await expect(results.nth(20)).toBeAttached();
});

test("a result leads to its book's page", async ({ page, server }) => {
  await openAsMember(page, await server.createMember(), '/add');
  await searchBooks(page, 'catching fire');
  await expect(getSearchResult(page, 'Catching Fire')).toContainText(
    'Hunger Games, book 2',
  );
  await getSearchResult(page, 'Catching Fire').click();

  await page.getByRole('link', { name: 'About this book' }).click();

  await expect(
    page.getByRole('heading', { name: 'Catching Fire' }),
  ).toBeVisible();
});

test('a book added for a slot of the five fills that slot', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/add?target=shelf&fiveSlot=3');
  await searchBooks(page, 'villette');
  await getSearchResult(page, 'Villette').click();

  await pressButton(page, 'Add to my shelf');

  await expect(page.getByText('Added to your five')).toBeVisible();
  await expect
    .poll(async () => (await fetchWheel(member)).shelf)
    .toMatchObject([{ fiveSlot: 3 }]);
});

test('a refusal from the server replaces "Added to your shelf"', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member);
  await openAddBook(page);
  await searchBooks(page, 'villette');
  await getSearchResult(page, 'Villette').click();
  await addBook(
    member,
    { title: 'Villette', authors: ['Charlotte Brontë'] },
    'pile',
  );

  await submitBook(page, 'Shelf');

  await expect(page.getByText('Already on your wheel').first()).toBeVisible();
  expect(await page.getByText('Added to your shelf').count()).toBe(0);
});
