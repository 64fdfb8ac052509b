import type { Route } from '@playwright/test';
import { addBook, fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chooseCsvFile, importSelected, openPreview } from './support/imports';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

const FILE = [
  'Title,Author,Exclusive Shelf,My Rating,My Review,Bookshelves,Read Count',
  'The Salt Road,Test Author,read,5,Sharp<br/>and sad,sea,2',
];

test('the details come along, except a kind that is left out, and a five is offered', async ({
  page,
  server,
}) => {
  const member = await openPreview(page, server, FILE);

  await page
    .getByText(
      '1 rating, 1 review, 1 tag, 1 earlier read. Of these, members will see 1 rating.',
    )
    .click();
  await page.getByRole('switch', { name: '1 review' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Done');
  await importSelected(page, '1 book added');
  await pressButton(page, 'Choose my five');

  await expect(
    page.getByRole('button', { name: 'Add 1 book to my five' }),
  ).toBeVisible();
  expect((await fetchWheel(member)).shelf).toMatchObject([
    {
      rating: 5,
      review: null,
      tags: ['sea'],
      reads: [{ outcome: 'finished' }, { outcome: 'finished' }],
    },
  ]);
});

test('a skipped row fills in its book, and can then be added separately', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await addBook(member, 'Salt Road');
  await openAsMember(page, member, '/import');
  await chooseCsvFile(page, FILE);
  await importSelected(page, '0 books added');
  await expect(
    page.getByText('We filled in what was missing on 1 book'),
  ).toBeVisible();

  await pressButton(page, 'See which');
  await expect(
    page.getByText('Taken for Salt Road by Test Author'),
  ).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Add separately: The Salt Road');

  await expect(
    page.getByRole('heading', { name: '1 book added' }),
  ).toBeVisible();
  expect((await fetchWheel(member)).shelf).toMatchObject([
    { book: { title: 'Salt Road' }, rating: null },
    { book: { title: 'The Salt Road' }, rating: 5 },
  ]);
});

test('the member says which column is which', async ({ page, server }) => {
  const member = await openPreview(page, server, [
    'Titre,Auteur,Status',
    'Candide,Voltaire,read',
  ]);

  await expectAccessible(page);
  await pressButton(page, 'Titre: Leave out');
  await page.getByRole('radio', { name: 'Title', exact: true }).click();
  await pressButton(page, 'Auteur: Leave out');
  await page.getByRole('radio', { name: 'Author', exact: true }).click();
  await pressButton(page, 'Continue');
  await importSelected(page, '1 book added');

  expect((await fetchWheel(member)).shelf).toMatchObject([
    { book: { title: 'Candide', authors: ['Voltaire'] } },
  ]);
});

test('"Keep all private" after a lost reply leaves no book public', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/ERR_FAILED/);
  const member = await openPreview(page, server, FILE);
  await page.route(
    '**/imports.importBooks',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Import selected');
  await expect(page.getByRole('alert')).toBeVisible();

  await page.getByRole('switch', { name: 'Keep all private' }).click();
  await importSelected(page, '1 book added');

  expect((await fetchWheel(member)).shelf).toMatchObject([{ isPrivate: true }]);
});

test('an import that fails after Back says so, and leads back to Import', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/ERR_FAILED/);
  await openPreview(page, server, FILE);
  const heldRoutes: Route[] = [];
  await page.route('**/imports.importBooks', (route) => heldRoutes.push(route));
  await pressButton(page, 'Import selected');
  await expect.poll(() => heldRoutes.length).toBe(1);

  await pressButton(page, 'Back');
  await expect(page.getByText('Matching 1 book')).toBeHidden();
  await heldRoutes[0].abort();

  await expect(page.getByText('Your import was interrupted.')).toBeVisible();
  await pressButton(page, 'See why');
  await expect(page.getByRole('alert')).toContainText(
    "library.csv was interrupted. You're offline",
  );
});
