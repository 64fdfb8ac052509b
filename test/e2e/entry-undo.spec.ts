import { sendChanges } from '../../dev/wheel-client';
import { addBooks, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { test } from './support/entry-fixtures';
import { expect } from './support/fixtures';
import { pressButton } from './support/navigation';
import { getBook, openBook, showList } from './support/wheel';

test('Undo on the finishing sheet restores the progress', async ({
  page,
  openAsh,
}) => {
  await openAsh('reading', { progress: 40 });
  await pressButton(page, 'Mark read');

  await pressButton(page, 'Undo');

  await expect(
    page.getByRole('button', { name: 'Progress: 40% read' }),
  ).toBeVisible();
});

test('Undo after "Move to pile" restores the date and the slot of the five', async ({
  page,
  openAsh,
}) => {
  await openAsh('shelf', { finishedOn: '2019-03', isInFive: true });
  await pressButton(page, 'Move to pile');
  await expect(
    page.getByText('Ash is on your pile. It left your five.'),
  ).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(
    /March 2019, in the five$/,
  );
});

test("a second removal leaves the first one's Undo", async ({
  page,
  ada,
  openAsh,
}) => {
  await addBooks(ada, ['Birch'], 'shelf');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAsh('shelf');
  await pressButton(page, 'Remove');
  await openBook(page, 'Birch');
  await pressButton(page, 'Remove');

  await page
    .getByRole('status')
    .filter({ hasText: 'Removed Ash' })
    .getByRole('button')
    .click();

  await expect
    .poll(async () => listTitles((await fetchWheel(ada)).shelf))
    .toEqual(['Ash']);
});

test('Recently removed puts a book back after a restart', async ({
  page,
  ada,
  openAsh,
}) => {
  await openAsh('shelf', {
    finishedOn: '2019-03',
    rating: 4,
    review: 'Sturdy',
  });
  await pressButton(page, 'Remove');
  await expect.poll(() => fetchWheel(ada)).toMatchObject({ shelf: [] });
  await page.reload();
  await showList(page);
  await pressButton(page, 'List menu');
  await pressButton(page, 'Recently removed');
  await expectAccessible(page);

  await pressButton(page, 'Put back Ash');

  await expect
    .poll(() => fetchWheel(ada))
    .toMatchObject({
      shelf: [{ finishedOn: '2019-03', rating: 4, review: 'Sturdy' }],
    });
});

test('"Removed" gives way to the reason when the server refuses', async ({
  page,
  ada,
  openAsh,
  setOffline,
}) => {
  await openAsh('shelf');
  await setOffline(page, true);
  const [{ id: entryId }] = (await fetchWheel(ada)).shelf;
  await sendChanges(ada, [
    {
      type: 'setNote',
      entryId,
      note: 'Keep it',
      isNoteShared: false,
      expectedNote: null,
      wasShared: false,
    },
  ]);
  await pressButton(page, 'Remove');
  await expect(page.getByText('Removed Ash')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByText("1 change couldn't be saved.")).toBeVisible();
  expect(await page.getByText('Removed Ash').count()).toBe(0);
});
