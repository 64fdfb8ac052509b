import type { Page, Route } from '@playwright/test';
import type { MemberClient } from '../../dev/member-client';
import { createNumberedTitles, importTitles } from '../support/imports-helpers';
import {
  addBook,
  addBooks,
  fetchWheel,
  listTitles,
} from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test as base } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { expectTopBook, getBook, getWheel, openBook } from './support/wheel';

const test = base.extend<{ ada: MemberClient; bea: MemberClient }>({
  ada: async ({ server }, use) => use(await server.createMember('Ada')),
  bea: async ({ server }, use) => use(await server.createMember('Bea')),
});

async function openWheelFromPeople(page: Page, name: string) {
  await openTab(page, 'People');
  await page.getByRole('button', { name }).click();
}

test('acceptance 5: Message is disabled with one shared book, and enabled after a second', async ({
  page,
  ada,
  bea,
}) => {
  await addBooks(bea, ['Circe', 'Emma'], 'shelf');
  await addBook(ada, 'Circe', 'shelf');
  await addBook(ada, 'Emma', 'pile');
  const messageButton = page.getByRole('button', {
    name: 'Message',
    exact: true,
  });
  await openAsMember(page, ada);

  await openWheelFromPeople(page, 'Bea');
  await expect(messageButton).toBeDisabled();
  await expect(page.getByText(/when you share two books/)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Back');
  await openTab(page, 'My wheel');
  await openBook(page, 'Emma');
  await pressButton(page, 'Mark read');
  await pressButton(page, 'Done');
  await expect
    .poll(async () => listTitles((await fetchWheel(ada)).shelf))
    .toContain('Emma');

  await openWheelFromPeople(page, 'Bea');
  await expect(messageButton).toBeEnabled();
  await messageButton.click();
  await expect(page).toHaveURL(`/messages/${bea.id}`);
});

test('acceptance 7: "Take to my pile" puts the book last on the pile, with an estimate', async ({
  page,
  ada,
  bea,
}) => {
  await addBook(bea, 'Gilead', 'shelf');
  await addBooks(ada, ['Circe', 'Emma'], 'pile');
  await openAsMember(page, ada, `/people/${bea.id}`);

  await openBook(page, 'Gilead');
  await pressButton(page, 'Take to my pile');
  await pressButton(page, 'Back');
  await openTab(page, 'My wheel');

  await expectTopBook(page, 'Gilead');
  await expect(getBook(page, 'Gilead')).toHaveAccessibleName(
    'Gilead by Test Author, pile 3 of 3, in about 6 weeks',
  );
  await expect(getWheel(page).getByText('in about 6 weeks')).toBeVisible();
});

test('a book that the member has says "Already on your wheel"', async ({
  page,
  ada,
  bea,
}) => {
  await addBook(bea, 'Gilead', 'shelf');
  await addBook(ada, 'Gilead', 'pile');
  await openAsMember(page, ada, `/people/${bea.id}`);

  const card = await openBook(page, 'Gilead');

  await expect(card.getByText('Already on your wheel')).toBeVisible();
  await expect(
    card.getByRole('button', { name: 'Take to my pile' }),
  ).toHaveCount(0);
});

test('the back of a book shows its shared note', async ({ page, ada, bea }) => {
  await addBook(bea, 'Gilead', 'shelf', {
    note: 'Quietly devastating',
    isNoteShared: true,
  });
  await openAsMember(page, ada, `/people/${bea.id}`);

  const card = await openBook(page, 'Gilead');

  await expect(card.getByText('Quietly devastating')).toBeVisible();
  await card.getByRole('button', { name: 'Take to my pile' }).hover();
  await expectAccessible(page);
});

test('Shared leaves only the shared books on the wheel', async ({
  page,
  ada,
  bea,
}) => {
  await addBooks(bea, ['Circe', 'Emma'], 'shelf');
  await addBook(ada, 'Circe', 'reading');
  await openAsMember(page, ada, `/people/${bea.id}`);
  await page.getByRole('radio', { name: 'Their wheel' }).click();
  await expect(getBook(page, 'Emma')).toBeVisible();

  await page.getByRole('radio', { name: 'Shared' }).click();

  await expect(getBook(page, 'Emma')).toHaveCount(0);
  await expect(getBook(page, 'Circe')).toHaveAccessibleName(
    'Circe by Test Author, read long ago, shared',
  );
});

test('a wheel opens on what the two have in common', async ({
  page,
  ada,
  bea,
}) => {
  await addBooks(ada, ['Circe', 'Emma'], 'shelf', { rating: 5 });
  await addBook(bea, 'Circe', 'shelf', { rating: 5 });
  await addBook(bea, 'Emma', 'shelf', { rating: 2 });

  await openAsMember(page, ada, `/people/${bea.id}`);

  await expect(
    page.getByRole('group', { name: 'You both loved' }).getByRole('link'),
  ).toHaveAccessibleName('Circe');
  await expect(
    page.getByRole('group', { name: 'You disagree about' }).getByRole('button'),
  ).toHaveAccessibleName(/Emma.*You 5 stars They 2 stars/);
  await expectAccessible(page);
});

test('a book on both piles starts a group with that member', async ({
  page,
  ada,
  bea,
}) => {
  for (const member of [ada, bea]) {
    await addBooks(member, ['Circe', 'Emma'], 'shelf');
    await addBook(member, 'Gilead', 'pile');
  }
  await openAsMember(page, ada, `/people/${bea.id}`);

  await pressButton(page, 'Read together: Gilead');

  await expect(page.getByRole('checkbox', { name: 'Bea' })).toBeChecked();
});

test('a large wheel draws before all its books have arrived', async ({
  page,
  ada,
  bea,
}) => {
  const titles = createNumberedTitles('Almanac', 40);
  await importTitles(bea, ['Gilead', ...titles, 'Sula']);
  const heldRoutes: Route[] = [];
  await page.route(
    /getMemberWheel(?!Preview)/,
    (route) => void heldRoutes.push(route),
  );
  await openAsMember(page, ada, `/people/${bea.id}`);

  await expect(getBook(page, 'Gilead')).toHaveAccessibleName(/pile 1 of 42/);

  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();
  await pressButton(page, 'Search this wheel');
  await page.keyboard.type('Sula');
  await expect(page.getByRole('button', { name: /^Sula/ })).toBeVisible();
});

test("a link to the member's own wheel opens My wheel", async ({
  page,
  ada,
}) => {
  await openAsMember(page, ada, `/people/${ada.id}`);

  await expect(page.getByRole('heading', { name: 'My wheel' })).toBeVisible();
});

test('the wheel of an unknown member is unavailable', async ({
  page,
  ada,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/404/);

  await openAsMember(page, ada, '/people/00000000-0000-4000-8000-000000000000');

  await expect(page.getByText("This wheel isn't available")).toBeVisible();
});
