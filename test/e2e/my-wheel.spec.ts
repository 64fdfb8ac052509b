import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { createNumberedTitles, importTitles } from '../support/imports-helpers';
import { addBook, addBooks } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import {
  expectTopBook,
  getBook,
  getWheel,
  openBook,
  showList,
} from './support/wheel';

const DAY_MS = 24 * 60 * 60 * 1000;

function getDateDaysAgo(dayCount: number) {
  const noon = new Date().setHours(12, 0, 0, 0);
  return toLocalDate(new Date(noon - dayCount * DAY_MS));
}

test('acceptance 8: after reads of 14, 21 and 28 days, with one book in reading, pile position 2 shows "in about 6 weeks"', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  for (const dayCount of [14, 21, 28]) {
    await addBook(ada, `Read in ${dayCount}`, 'shelf', {
      startedOn: getDateDaysAgo(10 + dayCount),
      finishedOn: getDateDaysAgo(10),
    });
  }
  await addBook(ada, 'Beloved', 'reading');
  await addBooks(ada, ['Circe', 'Emma'], 'pile');

  await openAsMember(page, ada);

  await expect(getBook(page, 'Emma')).toHaveAccessibleName(
    'Emma by Test Author, pile 2 of 2, in about 6 weeks',
  );
  await expect(getWheel(page).getByText('in about 6 weeks')).toBeVisible();
  await expectAccessible(page);
});

test.describe('with a current read', () => {
  test.beforeEach(async ({ page, server }) => {
    const ada = await server.createMember('Ada');
    await addBook(ada, 'Beloved', 'reading');
    await addBooks(ada, ['Circe', 'Emma'], 'pile');
    await openAsMember(page, ada);
    await expectTopBook(page, 'Beloved');
  });

  test('it has the largest cover at rest', async ({ page }) => {
    const currentBox = await getBook(page, 'Beloved').boundingBox();

    await expect
      .poll(async () => (await getBook(page, 'Circe').boundingBox()).height)
      .toBeLessThan(currentBox.height);
  });

  test('one tap opens its progress', async ({ page }) => {
    await pressButton(page, 'Progress: mark your place');
    await page.getByRole('radio', { name: 'By page' }).click();
    await page.getByLabel('Page', { exact: true }).fill('120');
    await page.getByLabel('Out of').fill('324');
    await expectAccessible(page);

    await pressButton(page, 'Save my place');

    await expect(getWheel(page)).toContainText('page 120 of 324');
  });

  test('the front of the pile is one step away', async ({ page }) => {
    await pressButton(page, 'Next book');

    await expectTopBook(page, 'pile 1 of 2');
  });
});

test('a long pile can be thinned out from the back of a distant book', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await importTitles(ada, createNumberedTitles('Unread', 30));
  await openAsMember(page, ada);
  await pressButton(page, 'Pile, 30 books');
  await openBook(page, 'Unread 30');
  await pressButton(page, 'Help with a long pile');
  await expectAccessible(page);

  await pressButton(page, 'Thin it out');
  await pressButton(page, 'Off the pile');
  await pressButton(page, 'Later');

  await expectTopBook(page, 'of 29');
});

test('an empty centre offers to start the front of the pile', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await addBooks(ada, ['Circe', 'Emma'], 'pile');
  await openAsMember(page, ada);

  await pressButton(page, 'Start your next book, Circe');

  await expect(getBook(page, 'Circe', 'Reading')).toBeVisible();
  await expectTopBook(page, 'Circe');
  await expect(getBook(page, 'Emma')).toHaveAccessibleName(/pile 1 of 1/);
});

test('the "+N" tile shows every book being read', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await addBooks(
    ada,
    ['Beloved', 'Circe', 'Dune', 'Emma', 'Gilead'],
    'reading',
  );
  await openAsMember(page, ada);
  const covers = getWheel(page).getByRole('button', { name: /reading now/ });
  await expect(covers).toHaveCount(2);

  await pressButton(page, 'Show 3 more books');

  await expect(covers).toHaveCount(5);
  await expectAccessible(page);
});

test('the wheel turns to a book that moves to the end of the pile', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await importTitles(ada, createNumberedTitles('Unread', 30));
  await addBook(ada, 'Beloved', 'reading');
  await openAsMember(page, ada);

  await openBook(page, 'Beloved');
  await pressButton(page, 'Move to pile');

  await expectTopBook(page, 'pile 31 of 31');
  await expectTopBook(page, 'Beloved');
});

test('removing the last pile book brings the newest finish to the top', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await addBook(ada, 'Circe', 'shelf');
  await addBook(ada, 'Emma', 'pile');
  await openAsMember(page, ada);

  await openBook(page, 'Emma');
  await pressButton(page, 'Remove');

  await expect
    .poll(async () => {
      const box = await getBook(page, 'Circe').boundingBox();
      return Math.round(box.x + box.width / 2);
    })
    .toBe(195);
});

test('the gold ring leads to the Five editor', async ({ page, server }) => {
  await openAsMember(page, await server.createMember('Ada'));
  await expect(getWheel(page)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Edit my five');

  await expect(page).toHaveURL('/five');
});

test('in a short, wide window the wheel takes the height between the header and the tabs', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await addBooks(ada, ['Circe', 'Emma'], 'pile');
  await page.setViewportSize({ width: 844, height: 390 });

  await openAsMember(page, ada);

  await expect
    .poll(async () => (await getWheel(page).boundingBox()).height)
    .toBeGreaterThan(260);
  await expect(page.getByRole('slider')).toBeInViewport({ ratio: 1 });
});

test("an open screen follows a change of the system's colour scheme", async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember('Ada'));
  const heading = page.getByRole('heading', { name: 'My wheel' });
  await expect(getWheel(page)).toBeVisible();
  await expect(heading).toHaveCSS('color', 'rgb(36, 31, 24)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(heading).toHaveCSS('color', 'rgb(242, 234, 219)');
});

test.describe('the list view', () => {
  test.beforeEach(async ({ page, server }) => {
    const ada = await server.createMember('Ada');
    await addBook(ada, 'Beloved', 'reading');
    await addBook(ada, 'Circe', 'shelf', {
      isInFive: true,
      note: 'Bought in Athens',
      rating: 4.25,
    });
    await addBook(ada, 'Emma', 'pile');
    await openAsMember(page, ada);
  });

  test('has a heading for each part of the wheel', async ({ page }) => {
    await showList(page);

    await expect(page.getByRole('heading')).toHaveText([
      'My wheel',
      'Reading',
      'Five',
      'Pile',
      'Shelf',
    ]);
    await expectAccessible(page);
  });

  test("reaches a book's actions through its back", async ({ page }) => {
    await showList(page);

    await openBook(page, 'Emma');
    await pressButton(page, 'Start reading');

    await expect(getBook(page, 'Emma')).toHaveAccessibleName(
      'Emma by Test Author, reading now',
    );
  });

  test('finds a book by a word of its note', async ({ page }) => {
    await pressButton(page, 'Search this wheel');
    await expect(page.getByRole('searchbox')).toBeFocused();

    await page.keyboard.type('athen');

    await expect(page.getByRole('heading')).toHaveText([
      'My wheel',
      'In notes and tags',
    ]);
    await expect(getBook(page, 'Circe')).toContainText('Bought in Athens');
  });

  test('forgives a slip in a title', async ({ page }) => {
    await showList(page);

    await page.getByRole('searchbox').fill('belovde');

    await expect(getBook(page, 'Emma')).toBeHidden();
    await expect(getBook(page, 'Beloved')).toBeVisible();
  });

  test('jumps to a section', async ({ page }) => {
    await showList(page);

    await page.getByRole('radio', { name: 'Shelf' }).click();

    await expect(page.getByRole('heading')).toHaveText(['My wheel', 'Shelf']);
  });

  test('filters by rating until the filter is cleared', async ({ page }) => {
    await showList(page);
    await pressButton(page, 'Sort and filter');
    await page.getByRole('checkbox', { name: '4 stars' }).click();
    await expectAccessible(page);

    await pressButton(page, 'Show 1 book');
    await expect(page.getByRole('heading')).toHaveText(['My wheel', 'Shelf']);

    await pressButton(page, 'Clear 4 stars');
    await expect(getBook(page, 'Emma')).toBeVisible();
  });

  test('says when no book matches a search', async ({ page }) => {
    await showList(page);

    await page.getByRole('searchbox').fill('zebra');

    await expect(page.getByText('No book matches')).toBeVisible();
  });
});
