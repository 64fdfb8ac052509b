import { createReader, fetchMatchNames } from '../support/people-helpers';
import { fetchInviteCode } from '../support/sign-in-helpers';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { doubleTap } from './support/double-tap';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import {
  acceptInvite,
  acceptTerms,
  openAsMember,
  signIn,
  signUp,
} from './support/session';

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

test('tapped books go on the shelf, and the member is offered a five', async ({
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
  await pressButton(page, 'Add 2 books to my five');

  await expect(page).toHaveURL('/');
  await expect
    .poll(async () =>
      listTitles((await fetchWheel(member)).five.filter(Boolean)).sort(),
    )
    .toEqual(['Jane Eyre', 'Pride and Prejudice']);
  await expect
    .poll(async () => listTitles((await fetchWheel(member)).shelf).sort())
    .toEqual(['Jane Eyre', 'Pride and Prejudice']);
});

test('Skip keeps the ticked books', async ({ page, server }) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/start');
  await pressButton(page, "Tap the ones you've read");
  await page.getByRole('checkbox', { name: 'Pride and Prejudice' }).click();

  await pressButton(page, 'Skip');

  await expect
    .poll(async () => listTitles((await fetchWheel(member)).shelf))
    .toEqual(['Pride and Prejudice']);
});

test('an invited member sees the inviter, follows them and ticks one of their books', async ({
  page,
  server,
}) => {
  const ada = await createReader(server, 'Ada', ['Salzwiesen']);
  await page.goto(`/invite/${await fetchInviteCode(ada)}`);
  await expect(page.getByText("You're invited")).toBeVisible();
  await acceptInvite(page);
  await signUp(page, server, 'Ben');
  await expect(
    page.getByRole('button', { name: 'Ada invited you' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Following Ada' }),
  ).toBeVisible();

  await pressButton(page, "Tap the ones you've read");
  await expect(page.getByText("These are Ada's books.")).toBeVisible();
  await page.getByRole('checkbox', { name: 'Salzwiesen' }).click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Add 1 book to my shelf');

  await expect.poll(() => fetchMatchNames(ada)).toEqual(['Ben']);
});

test('the five best-rated books are offered, and one can be swapped', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  const ratings = {
    Beloved: 5,
    Circe: 4.5,
    Dune: 4,
    Emma: 3.5,
    Kindred: 3.25,
    Ulysses: 3,
  };
  for (const [title, rating] of Object.entries(ratings)) {
    await addBook(member, title, 'shelf', { rating });
  }
  await openAsMember(page, member, '/choose-five');

  await page.getByRole('checkbox', { name: 'Dune' }).click();
  await page.getByRole('checkbox', { name: 'Ulysses' }).click();
  await pressButton(page, 'Make these my five');

  await expect
    .poll(async () =>
      listTitles((await fetchWheel(member)).five.filter(Boolean)),
    )
    .toEqual(['Beloved', 'Circe', 'Emma', 'Kindred', 'Ulysses']);
});

test('a double tap on Join does not skip onboarding', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signIn(page, server, 'ada@books.example');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada');
  await acceptTerms(page);

  await doubleTap(page.getByRole('button', { name: 'Join', exact: true }));

  await pressButton(page, "Tap the ones you've read");
  await expect(page).toHaveURL('/start');
});
