import { fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import {
  enterBookByHand,
  getSearchResult,
  searchBooks,
  submitBook,
} from './support/add-book';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test("a book entered by hand is in the next member's search", async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/add');
  await searchBooks(page, 'The Quillfort Almanac');
  await expect(page.getByText('Not found')).toBeVisible();

  await pressButton(page, 'Enter it by hand');
  await page.getByRole('textbox', { name: 'Author' }).fill('Ann Lee');
  await expectAccessible(page);
  await submitBook(page, 'Pile');
  await expect
    .poll(async () => (await fetchWheel(member)).pile)
    .toHaveLength(1);

  const otherPage = await openSecondBrowser(
    await server.createMember(),
    '/add',
  );
  await searchBooks(otherPage, 'quillf');
  await expect(
    getSearchResult(otherPage, 'The Quillfort Almanac'),
  ).toContainText('Ann Lee');
});

test('manual entry names a missing field', async ({ page, server }) => {
  await openAsMember(page, await server.createMember(), '/add');
  await pressButton(page, 'Enter it by hand');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill('Salt');

  await submitBook(page, 'Pile');

  await expect(page.getByRole('alert')).toHaveText(
    "The author can't be empty.",
  );
});

test('closing manual entry asks before typed text is lost', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/add');
  await pressButton(page, 'Enter it by hand');
  const authorField = page.getByRole('textbox', { name: 'Author' });
  await authorField.fill('Ann Lee');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep writing');

  await expect(authorField).toHaveValue('Ann Lee');
});

test("the browser's Back asks before typed text is lost", async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember());
  await pressButton(page, 'Add a book');
  await pressButton(page, 'Enter it by hand');
  const authorField = page.getByRole('textbox', { name: 'Author' });
  await authorField.fill('Ann Lee');

  await page.goBack();
  await pressButton(page, 'Keep writing');

  await expect(authorField).toHaveValue('Ann Lee');
});

test('a book typed by hand with a slip is offered its near match', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/add');
  await enterBookByHand(page, 'Vilette', 'Charlotte Bronte');
  await expect(page.getByRole('dialog')).toContainText('Did you mean');
  await expectAccessible(page);

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Villette' })
    .click();

  await expect
    .poll(async () => (await fetchWheel(member)).pile)
    .toMatchObject([{ book: { title: 'Villette', year: 1853 } }]);
});
