import { addBook, fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { test } from './support/entry-fixtures';
import { expect } from './support/fixtures';
import { pressButton } from './support/navigation';
import { getBook, pressMoreAction, showList } from './support/wheel';

function pickOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('the finishing sheet saves half stars and a shown review', async ({
  page,
  ada,
  openAsh,
}) => {
  await openAsh('reading');
  await pressButton(page, 'Mark read');
  await page.getByLabel('Your review').fill('The butler did it');
  await page.getByRole('switch', { name: 'Show to members' }).click();
  await page.getByRole('switch', { name: 'Has spoilers' }).click();
  await pressButton(page, '4 stars');
  await expect(page.getByLabel('Your rating: 4 stars')).toBeVisible();
  await pressButton(page, '4 stars');
  await expectAccessible(page);

  await pressButton(page, 'Done');

  await expect
    .poll(() => fetchWheel(ada))
    .toMatchObject({
      shelf: [
        {
          rating: 3.5,
          review: 'The butler did it',
          isReviewShared: true,
          isReviewSpoiler: true,
        },
      ],
    });
});

test("a book that wasn't finished leaves the ring and stays in the list", async ({
  page,
  openAsh,
}) => {
  await openAsh('reading');

  await pressMoreAction(page, "Didn't finish");
  await expect(getBook(page, 'Ash')).toBeHidden();

  await showList(page);
  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/didn't finish$/);
});

test('the history keeps the first read through a second', async ({
  page,
  openAsh,
}) => {
  await openAsh('shelf', { finishedOn: '2019-03' });
  await pressButton(page, 'Read again');
  await getBook(page, 'Ash', 'Reading').click();

  await pressMoreAction(page, 'Reading history');

  await expect(page.getByRole('dialog')).toContainText(
    /Reading now.+Finished.*March 2019/,
  );
  await expectAccessible(page);
});

test('an earlier read can be added, removed and put back', async ({
  page,
  openAsh,
}) => {
  const card = await openAsh('shelf', { finishedOn: '2019-03' });
  await pressMoreAction(page, 'Reading history');
  await pressButton(page, 'Add an earlier read');
  await pressButton(page, 'Save read');
  await pressButton(page, 'Finished, long ago');
  await pressButton(page, 'Remove this read');

  await pressButton(page, 'Undo');
  await expect(page.getByText('That read was removed.')).toBeHidden();
  await pressButton(page, 'Close');

  await expect(card).toContainText('read 2 times');
});

test.describe('Edit dates', () => {
  test.beforeEach(async ({ page, openAsh }) => {
    await openAsh('shelf', { finishedOn: '2024-12-11' });
    await pressMoreAction(page, 'Edit dates');
  });

  test('keeps the day after "A month" and back', async ({ page }) => {
    await pickOption(page, 'A month');
    await pickOption(page, 'A day');

    await expect(
      page.getByRole('radio', { name: '11 December 2024' }),
    ).toBeChecked();
  });

  test('offers no start after the finish', async ({ page }) => {
    await pressButton(page, 'Started');
    await pickOption(page, 'A day');

    await expect(
      page.getByRole('radio', { name: '11 December 2024' }),
    ).toBeChecked();
    await expect(
      page.getByRole('radio', { name: '12 December 2024' }),
    ).toBeDisabled();
  });
});

test('a title, its series and its ISBN can be corrected', async ({
  page,
  ada,
  openAsh,
}) => {
  const card = await openAsh('shelf');
  await pressMoreAction(page, 'Edit title and details');
  await page.getByLabel('Title', { exact: true }).fill('Ashes');
  await page.getByLabel('Series', { exact: true }).fill('Trees');
  await page.getByLabel('Number in the series').fill('2');
  await page.getByLabel('ISBN').fill('0-306-40615-2');
  await expectAccessible(page);

  await pressButton(page, 'Save details');

  await expect(card).toContainText('Trees, book 2');
  await expect
    .poll(() => fetchWheel(ada))
    .toMatchObject({
      shelf: [
        {
          book: {
            title: 'Ashes',
            series: 'Trees',
            seriesNumber: 2,
            isbn13: '9780306406157',
          },
        },
      ],
    });
});

test('correcting a title to a book on the wheel offers to combine the two', async ({
  page,
  ada,
  openAsh,
}) => {
  await addBook(ada, 'Birch', 'shelf', { finishedOn: '2021-05' });
  await openAsh('shelf', { finishedOn: '2019-03', note: 'From Mum' });
  await pressMoreAction(page, 'Edit title and details');
  await page.getByLabel('Title', { exact: true }).fill('Birch');
  await pressButton(page, 'Save details');

  await pressButton(page, 'Combine the two');

  await expect
    .poll(() => fetchWheel(ada))
    .toMatchObject({
      shelf: [
        {
          book: { title: 'Birch' },
          note: 'From Mum',
          reads: [{ endedOn: '2019-03' }, { endedOn: '2021-05' }],
        },
      ],
    });
});

test('"Not this book" moves the record to the chosen book', async ({
  page,
  ada,
  openAsh,
}) => {
  await openAsh('shelf', { note: 'From Mum' });
  await pressMoreAction(page, 'Not this book');
  await page.getByRole('searchbox').fill('middlemarch');
  await page.getByRole('button', { name: /Middlemarch/ }).click();

  await pressButton(page, 'Use this book');

  await expect
    .poll(() => fetchWheel(ada))
    .toMatchObject({
      shelf: [
        {
          book: { title: 'Middlemarch', authors: ['George Eliot'] },
          note: 'From Mum',
        },
      ],
    });
});
