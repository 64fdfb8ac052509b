import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember, signUp } from './support/session';

test('Skip leads a new member to the empty wheel', async ({ page, server }) => {
  await signUp(page, server, 'Ada');
  await expect(
    page.getByRole('heading', { name: 'Start your wheel' }),
  ).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Skip');

  await expect(
    page.getByText('Your wheel is empty — add a book.'),
  ).toBeVisible();
});

test("the grid starts with the community's most-read book", async ({
  page,
  server,
}) => {
  await addBook(await server.createMember(), 'The Club Favourite');
  await addBook(await server.createMember(), 'The Club Favourite');
  await openAsMember(page, await server.createMember(), '/start');

  await pressButton(page, "Tap the ones you've read");

  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(
    'The Club Favourite, Test Author',
  );
  await expectAccessible(page);
});

test('tapped books go on the shelf, and the member is invited to pick their five', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/start');
  await pressButton(page, "Tap the ones you've read");

  await page.getByRole('checkbox', { name: 'Pride and Prejudice' }).click();
  await page.getByRole('checkbox', { name: 'Jane Eyre' }).click();
  await pressButton(page, 'Add 2 books to my shelf');
  await expect(
    page.getByRole('heading', { name: 'Now, your five' }),
  ).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Pick my five');

  await expect(page).toHaveURL('/five');
  await expect
    .poll(async () => listTitles((await fetchWheel(member)).shelf).sort())
    .toEqual(['Jane Eyre', 'Pride and Prejudice']);
});
