import { createNumberedTitles, importCsv } from '../support/imports-helpers';
import { addBooks, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { chooseCsvFile, importSelected, openPreview } from './support/imports';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { getBook } from './support/wheel';

const HEADER =
  'Title,Author,Exclusive Shelf,Date Read,Bookshelves with positions';

function createPileFile(titles: string[]) {
  return [HEADER, ...titles.map((title) => `${title},Test Author,to-read,,`)];
}

test('acceptance 9: a file of 10 rows with 2 owned books adds 8 and skips 2', async ({
  page,
  server,
}) => {
  const titles = createNumberedTitles('Story', 10);
  const member = await server.createMember();
  await addBooks(member, titles.slice(0, 2));
  await openAsMember(page, member, '/import');
  await chooseCsvFile(page, createPileFile(titles));
  await expect(page.getByText('10 of 10 books selected')).toBeVisible();
  await expectAccessible(page);

  await importSelected(page, '8 books added');

  await expect(page.getByText('2 skipped')).toBeVisible();
  await expectAccessible(page);
  expect(listTitles((await fetchWheel(member)).pile)).toEqual(titles.slice(2));
  await pressButton(page, 'See my wheel');
  await expect(getBook(page, 'Story 3')).toBeVisible();
});

test('only the ticked rows are imported', async ({ page, server }) => {
  const member = await openPreview(
    page,
    server,
    createPileFile(['Kept', 'Left']),
  );

  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await expect(
    page.getByRole('button', { name: 'Import selected' }),
  ).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Kept' }).click();
  await importSelected(page, '1 book added');

  expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Kept']);
});

test('an unknown status gets one target and privacy for its group', async ({
  page,
  server,
}) => {
  const member = await openPreview(page, server, [
    HEADER,
    'First,Test Author,on-hold,,',
    'Second,Test Author,on-hold,,',
  ]);

  await pressButton(page, 'on-hold: Choose');
  await page.getByRole('radio', { name: 'Reading' }).click();
  await page.getByRole('switch', { name: 'Private', exact: true }).click();
  await expectAccessible(page);
  await pressButton(page, 'Done');
  await importSelected(page, '2 books added');

  expect((await fetchWheel(member)).reading).toMatchObject([
    { isPrivate: true },
    { isPrivate: true },
  ]);
});

test("changing a group's target keeps its private row private", async ({
  page,
  server,
}) => {
  const member = await openPreview(page, server, [
    'Title,Author,Status,Privacy',
    'Open,Test Author,Read,Public',
    'Secret,Test Author,Read,Private',
  ]);

  await pressButton(page, 'Read: Shelf');
  await page.getByRole('radio', { name: 'Pile' }).click();
  await pressButton(page, 'Done');
  await importSelected(page, '2 books added');

  expect((await fetchWheel(member)).pile).toMatchObject([
    { isPrivate: false },
    { isPrivate: true },
  ]);
});

test('the answer to the date question sets the finish date', async ({
  page,
  server,
}) => {
  const member = await openPreview(page, server, [
    HEADER,
    'Dated,Test Author,read,3/4/2021,',
  ]);

  await page.getByRole('radio', { name: '3 April 2021' }).click();
  await importSelected(page, '1 book added');

  expect((await fetchWheel(member)).shelf).toMatchObject([
    { finishedOn: '2021-04-03' },
  ]);
});

test('"My Goodreads order" orders the pile by position', async ({
  page,
  server,
}) => {
  const member = await openPreview(page, server, [
    HEADER,
    'Second,Test Author,to-read,,to-read (#2)',
    'First,Test Author,to-read,,to-read (#1)',
  ]);

  await page.getByRole('switch', { name: 'My Goodreads order' }).click();
  await importSelected(page, '2 books added');

  expect(listTitles((await fetchWheel(member)).pile)).toEqual([
    'First',
    'Second',
  ]);
});

test('a preview of 5,000 rows renders only the visible ones', async ({
  page,
  server,
}) => {
  await openPreview(
    page,
    server,
    createPileFile(createNumberedTitles('Story', 5000)),
  );

  await pressButton(page, 'Show all 5,000');
  await page.getByRole('checkbox', { name: 'Story 5,' }).click();

  await expect(page.getByText('4,999 of 5,000 books selected')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(50);
});

test('a retry after a lost response reports the first result', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/ERR_FAILED/);
  await openPreview(page, server, createPileFile(['First', 'Second']));
  await page.route(
    '**/imports.importBooks',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Import selected');
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await importSelected(page, '2 books added');
});

test('Back asks before it discards edited choices', async ({
  page,
  server,
}) => {
  await openPreview(page, server, createPileFile(['First']));
  await page.getByRole('checkbox', { name: 'First' }).click();

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(
    page.getByRole('heading', { name: 'Bring your books' }),
  ).toBeVisible();
});

test('a refused file shows the cause', async ({ page, server }) => {
  await openPreview(page, server, [
    '{',
    '"book": {',
    '"title": "Emma"',
    '}',
    '}',
  ]);

  await expect(page.getByRole('alert')).toContainText('This is a JSON file');
  await expectAccessible(page);
});

test('the summary can undo the import', async ({ page, server }) => {
  const member = await openPreview(
    page,
    server,
    createPileFile(['First', 'Second']),
  );
  await importSelected(page, '2 books added');

  await pressButton(page, 'Undo this import');
  await expectAccessible(page);
  await pressButton(page, 'Remove the books');

  await expect(page.getByText('Import undone. 2 books removed.')).toBeVisible();
  expect((await fetchWheel(member)).pile).toEqual([]);
});

test('a past import can be undone later', async ({ page, server }) => {
  const member = await server.createMember();
  await importCsv(member, createPileFile(['First']));
  await openAsMember(page, member, '/import');

  await pressButton(page, 'Undo this import: library.csv');
  await pressButton(page, 'Remove the books');

  await expect(page.getByText('· Undone')).toBeVisible();
  expect((await fetchWheel(member)).pile).toEqual([]);
});
