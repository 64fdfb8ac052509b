import { sendChanges } from '../../dev/wheel-client';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { getSearchResult, searchBooks, submitBook } from './support/add-book';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { setPageVisibility } from './support/visibility';
import {
  getBook,
  openAddBook,
  openBook,
  pressMoreAction,
  showList,
} from './support/wheel';

test.describe('with the service worker installed', () => {
  test.use({ serviceWorkers: 'allow' });

  async function addEmmaOffline(page, server, setOffline) {
    const member = await server.createMember();
    await openAsMember(page, member);
    await expect(page.getByText('Your wheel is empty')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await setOffline(page, true);

    await openAddBook(page);
    await searchBooks(page, 'emma austen');
    await getSearchResult(page, 'Emma').click();
    await submitBook(page, 'Pile');
    await expect(page).toHaveURL('/');
    await expect(getBook(page, 'Emma')).toHaveAccessibleName(/pending$/);
    return member;
  }

  test('acceptance 10: an offline add is pending until the connection returns', async ({
    page,
    server,
    setOffline,
  }) => {
    const member = await addEmmaOffline(page, server, setOffline);
    const badge = page.getByText('pending', { exact: true }).first();
    await expect(badge).toBeVisible();

    await setOffline(page, false);

    await expect(badge).toBeHidden();
    expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Emma']);
  });

  test('acceptance 10: a pending add survives an offline reload and syncs once', async ({
    page,
    server,
    setOffline,
  }) => {
    const member = await addEmmaOffline(page, server, setOffline);

    await page.reload();
    await expect(getBook(page, 'Emma')).toHaveAccessibleName(/pending$/);
    await setOffline(page, false);

    await expect(getBook(page, 'Emma')).toHaveAccessibleName(/up next$/);
    expect(listTitles((await fetchWheel(member)).pile)).toEqual(['Emma']);
  });
});

test('an offline change appears in a second tab', async ({
  page,
  server,
  setOffline,
}) => {
  const member = await server.createMember();
  await addBook(member, 'Ash', 'shelf');
  const secondTab = await page.context().newPage();
  for (const tab of [page, secondTab]) {
    await openAsMember(tab, member);
    await expect(getBook(tab, 'Ash')).toBeVisible();
  }
  await setOffline(page, true);

  await openBook(page, 'Ash');
  await pressButton(page, 'Read again');

  await expect(getBook(secondTab, 'Ash')).toHaveAccessibleName(
    /reading now, pending$/,
  );
});

test("returning to the app shows another device's changes", async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member);
  await expect(page.getByText('Your wheel is empty')).toBeVisible();
  await setPageVisibility(page, 'hidden');
  await addBook(member, 'Ash');

  await setPageVisibility(page, 'visible');

  await expect(getBook(page, 'Ash')).toBeVisible();
});

test("returning to the tab shows another device's changes", async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member);
  await expect(page.getByText('Your wheel is empty')).toBeVisible();
  await openTab(page, 'Rooms');
  await addBook(member, 'Ash');

  await openTab(page, 'My wheel');

  await expect(getBook(page, 'Ash')).toBeVisible();
});

test("Refresh shows another device's changes", async ({ page, server }) => {
  const member = await server.createMember();
  await openAsMember(page, member);
  await showList(page);
  await pressButton(page, 'List menu');
  await addBook(member, 'Ash');

  await pressButton(page, 'Refresh');
  await expect(page.getByText('Your wheel is up to date.')).toBeVisible();
  await pressButton(page, 'Close');

  await expect(getBook(page, 'Ash')).toBeVisible();
});

test('two reviews written on two devices can both be kept', async ({
  page,
  server,
  setOffline,
}) => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Ash');
  await openAsMember(page, member);
  await openBook(page, 'Ash');
  await setOffline(page, true);
  await pressMoreAction(page, 'Write a review');
  await page.getByLabel('Your review').fill('On the train');
  await pressButton(page, 'Save review');
  await expect(page.getByText('Only you see this')).toBeVisible();
  await pressButton(page, 'Close');
  await sendChanges(member, [
    {
      type: 'setReview',
      entryId,
      review: 'At home',
      isReviewShared: true,
      isReviewSpoiler: false,
      expectedReview: null,
      wasShared: false,
    },
  ]);
  await setOffline(page, false);

  await pressButton(page, 'Review');
  await pressButton(page, 'Keep both');

  await expect
    .poll(() => fetchWheel(member))
    .toMatchObject({
      shelf: [{ review: 'At home\n\nOn the train', isReviewShared: false }],
    });
});

test('a note refused for a conflict can still be used', async ({
  page,
  server,
  setOffline,
}) => {
  const member = await server.createMember();
  const { entryId } = await addBook(member, 'Ash');
  await openAsMember(page, member);
  await openBook(page, 'Ash');
  await setOffline(page, true);
  await pressButton(page, 'Edit note');
  await page.getByLabel('Your note').fill('On the train');
  await pressButton(page, 'Save note');
  await expect(page.getByText('Only you see this')).toBeVisible();
  await pressButton(page, 'Close');
  await sendChanges(member, [
    {
      type: 'setNote',
      entryId,
      note: 'At home',
      isNoteShared: false,
      expectedNote: null,
    },
  ]);
  await setOffline(page, false);

  await pressButton(page, 'Review');
  await expect(
    page.getByText('a different note from another device'),
  ).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Use the unsaved note');

  await expect
    .poll(() => fetchWheel(member))
    .toMatchObject({ shelf: [{ note: 'On the train' }] });
  await expect(page.getByText("couldn't be saved")).toBeHidden();
});
