import { addBook, addBooks, fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { doubleTap } from './support/double-tap';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { getBook, openBook, pressMoreAction } from './support/wheel';

/** Gives a new member one book, "Ash", and turns it round. */
async function openOnlyBook(page, server, state, options = {}) {
  const member = await server.createMember();
  await addBook(member, 'Ash', state, options);
  await openAsMember(page, member);
  return { member, card: await openBook(page, 'Ash') };
}

async function typeNote(page, note) {
  await pressButton(page, 'Edit note');
  await page.getByLabel('Your note').fill(note);
}

for (const [state, action, expectedName] of [
  ['pile', 'Start reading', /reading now$/],
  ['reading', 'Move to pile', /pile 1 of 1, up next$/],
  ['shelf', 'Read again', /reading now$/],
]) {
  test(`"${action}" moves a ${state} book`, async ({ page, server }) => {
    await openOnlyBook(page, server, state);

    await page
      .getByRole('dialog')
      .getByRole('button', { name: action })
      .click();

    await expect(getBook(page, 'Ash')).toHaveAccessibleName(expectedName);
  });
}

test('"Mark read" moves a reading book', async ({ page, server }) => {
  await openOnlyBook(page, server, 'reading');

  await pressButton(page, 'Mark read');
  await pressButton(page, 'Done');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(
    /read \d+ \w+ \d{4}$/,
  );
});

test('the title on the back opens the book page', async ({ page, server }) => {
  const { card } = await openOnlyBook(page, server, 'shelf');

  await card.getByRole('link', { name: 'Ash' }).click();

  await expect(page).toHaveURL(/\/books\/[\w-]+$/);
});

test('the back counts those who have read or want the book', async ({
  page,
  server,
}) => {
  await addBook(await server.createMember(), 'Ash', 'shelf');
  await addBook(await server.createMember(), 'Ash', 'pile');

  const { card } = await openOnlyBook(page, server, 'pile');

  await expect(card).toContainText('1 member has read it 1 wants to read it');
});

test('a pile book offers to invite a close reader who also wants it', async ({
  page,
  server,
}) => {
  const [ada, bea] = [
    await server.createMember('Ada'),
    await server.createMember('Bea'),
  ];
  for (const member of [ada, bea]) {
    await addBooks(member, ['Birch', 'Cedar', 'Dock'], 'shelf', { rating: 5 });
    await addBook(member, 'Ash', 'pile');
  }
  await openAsMember(page, ada);
  await openBook(page, 'Ash');

  await pressButton(page, 'Bea also wants to read this. Read together');

  await expect(page.getByRole('checkbox', { name: 'Bea' })).toBeChecked();
});

test('the back of a book shows its note and who else is reading it', async ({
  page,
  server,
}) => {
  await addBook(await server.createMember('Bea'), 'Ash', 'reading');

  const { card } = await openOnlyBook(page, server, 'shelf', {
    note: 'From Mum',
  });

  await expect(card).toContainText('From Mum');
  await expect(card).toContainText('1 member is reading this');
  await card
    .getByRole('button', { name: "Open Bea's wheel" })
    .click({ trial: true });
  await expectAccessible(page);
});

test('"Mark read" offers the room when others are in it', async ({
  page,
  server,
}) => {
  const { bookId } = await addBook(await server.createMember(), 'Ash');
  await openOnlyBook(page, server, 'reading');

  await pressButton(page, 'Mark read');
  await expect(page.getByText('1 other reader is in its room.')).toBeVisible();
  await pressButton(page, 'Open room');

  await expect(page).toHaveURL(`/rooms/${bookId}`);
});

test('a note is saved with "Show to members"', async ({ page, server }) => {
  const { member } = await openOnlyBook(page, server, 'shelf');
  await typeNote(page, '<b>Loved</b> it');
  await page.getByRole('switch', { name: 'Show to members' }).click();
  await expectAccessible(page);

  await pressButton(page, 'Save note');

  await expect(page.getByText('Shown to members')).toBeVisible();
  await expect
    .poll(() => fetchWheel(member))
    .toMatchObject({
      shelf: [{ note: '<b>Loved</b> it', isNoteShared: true }],
    });
});

test('a note over 1,000 characters is refused with the limit', async ({
  page,
  server,
}) => {
  await openOnlyBook(page, server, 'shelf');
  await typeNote(page, 'a'.repeat(1001));

  await pressButton(page, 'Save note');

  await expect(page.getByRole('alert')).toHaveText(
    'Your note can have at most 1,000 characters.',
  );
});

test('closing the note editor asks before discarding typed text', async ({
  page,
  server,
}) => {
  await openOnlyBook(page, server, 'shelf');
  await typeNote(page, 'Half a thought');

  await page.keyboard.press('Escape');
  await pressButton(page, 'Keep writing');

  await expect(page.getByLabel('Your note')).toHaveValue('Half a thought');
});

test('a "long ago" finish can be changed to a month of another year', async ({
  page,
  server,
}) => {
  const lastYear = new Date().getFullYear() - 1;
  await openOnlyBook(page, server, 'shelf');
  await pressMoreAction(page, 'Edit dates');

  await page.getByRole('radio', { name: 'A month' }).click();
  await pressButton(page, 'Previous year');
  await page.getByRole('radio', { name: `March ${lastYear}` }).click();
  await expectAccessible(page);
  await pressButton(page, 'Save dates');

  await expect(page.getByText(`Finished March ${lastYear}`)).toBeVisible();
});

test('making a book private takes it out of the five', async ({
  page,
  server,
}) => {
  await openOnlyBook(page, server, 'shelf', { isInFive: true });

  await pressMoreAction(page, 'Make private');

  await expect(
    page.getByText('Ash is private. It left your five.'),
  ).toBeVisible();
  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/long ago, private$/);
});

test('reordering updates the turn at once', async ({ page, server }) => {
  const member = await server.createMember();
  await addBooks(member, ['Ash', 'Birch', 'Cedar'], 'pile');
  await openAsMember(page, member);
  const dialog = await openBook(page, 'Birch');

  await pressMoreAction(page, 'Later');
  await expect(dialog).toContainText('No. 3, in about 6 weeks');

  await pressButton(page, 'Read next');
  await expect(getBook(page, 'Birch')).toHaveAccessibleName(
    /pile 1 of 3, up next$/,
  );
});

test('Undo after Remove restores the note, the date and the five slot', async ({
  page,
  server,
}) => {
  await openOnlyBook(page, server, 'shelf', {
    note: 'From Mum',
    finishedOn: '2019-03',
    isInFive: true,
  });
  await pressButton(page, 'Remove');
  await expect(getBook(page, 'Ash')).toBeHidden();

  await pressButton(page, 'Undo');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(
    /March 2019, in the five$/,
  );
  await expect(await openBook(page, 'Ash')).toContainText('From Mum');
});

test('with reduced motion, the card opens and closes without turning', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { card } = await openOnlyBook(page, server, 'shelf');
  await expect(card).toContainText('Finished long ago');
  await expect(card.locator('[style*="rotateY"]')).toHaveCount(0);

  await pressButton(page, 'Close');

  await expect(card).toBeHidden();
});

test('the second tap of a double tap on a cover runs no action', async ({
  page,
  server,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { card } = await openOnlyBook(page, server, 'reading');
  const star = card.getByRole('button', { name: '3 stars' });
  await expect(card).toContainText('No other readers here yet.');
  const starBox = await star.boundingBox();
  await pressButton(page, 'Close');
  await expect(card).toBeHidden();
  const coverBox = await getBook(page, 'Ash').boundingBox();

  // A point of the cover over which the star appears.
  await doubleTap(getBook(page, 'Ash'), {
    x: starBox.x + starBox.width / 2 - coverBox.x,
    y: starBox.y + starBox.height - 4 - coverBox.y,
  });
  await pressButton(page, 'Close');

  await expect(getBook(page, 'Ash')).toHaveAccessibleName(/reading now$/);
});

test.describe('a long note', () => {
  test.beforeEach(async ({ page, server }) => {
    await openOnlyBook(page, server, 'reading', {
      note: 'A note of many words. '.repeat(45).trim(),
    });
  });

  test("leaves the book's actions in view", async ({ page }) => {
    await expect(
      page.getByRole('button', { name: 'Mark read' }),
    ).toBeInViewport();
  });

  test('is shown in full after "Show all"', async ({ page }) => {
    const note = page.getByText('A note of many words.');

    await pressButton(page, 'Show all');

    await expect
      .poll(() =>
        note.evaluate((element) => element.scrollHeight - element.clientHeight),
      )
      .toBe(0);
  });
});
