import { createReader } from '../support/people-helpers';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

/** Opens a book that the viewer lacks, and that Ben, whom they may message, reviewed. */
async function openReviewedBook(page, server, reviewOptions = {}) {
  const viewer = await createReader(server, 'Viewer', ['Ash', 'Birch']);
  const ben = await createReader(server, 'Ben', ['Ash', 'Birch']);
  const { bookId } = await addBook(ben, 'Cedar (Forest, #3)', 'shelf', {
    rating: 4,
    review: 'The keeper did it.',
    isReviewShared: true,
    ...reviewOptions,
  });
  await openAsMember(page, viewer, `/books/${bookId}`);
  return viewer;
}

test('a book page shows its series, rating, readers and reviews', async ({
  page,
  server,
}) => {
  await openReviewedBook(page, server);

  await expect(page.getByText('Forest, book 3')).toBeVisible();
  await expect(page.getByText('4.0 from 1 member')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Have read it' })).toContainText(
    'Ben',
  );
  await expect(page.getByText('The keeper did it.')).toBeVisible();
  await expectAccessible(page);
});

test('adding a book from its page opens the way to its room', async ({
  page,
  server,
}) => {
  const viewer = await openReviewedBook(page, server);
  await expect(
    page.getByText('The room is for members who have this book'),
  ).toBeVisible();

  await pressButton(page, 'Add to my wheel');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Add to/ })
    .click();

  await expect(page.getByRole('button', { name: 'Open room' })).toBeVisible();
  await expect
    .poll(async () => listTitles((await fetchWheel(viewer)).pile))
    .toEqual(['Cedar']);
});

test('a review is answered in a message, and the room explains its rule', async ({
  page,
  server,
}) => {
  await openReviewedBook(page, server);

  await pressButton(page, 'Reply to Ben');
  await expect(page.getByRole('group', { name: 'In the room' })).toContainText(
    'The room is for members',
  );
  await pressButton(page, 'In a message');

  await expect(page.getByRole('textbox')).toHaveValue(
    'About your review of Cedar: ',
  );
});

for (const [cause, options] of [
  ['spoilers', { isReviewSpoiler: true }],
  ['offensive language', { review: 'The keeper did it, the faggot.' }],
]) {
  test(`a review with ${cause} is folded until it is tapped`, async ({
    page,
    server,
  }) => {
    await openReviewedBook(page, server, options);
    await expect(page.getByText('Notes and reviews')).toBeVisible();
    await expect(page.getByText('The keeper did it')).toHaveCount(0);

    await pressButton(page, `Contains ${cause}. Tap to show.`);

    await expect(page.getByText('The keeper did it')).toBeVisible();
  });
}
