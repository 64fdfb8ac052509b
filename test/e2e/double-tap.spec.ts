import { subDays } from 'date-fns/subDays';
import { addBook, addBooks } from '../support/wheel-helpers';
import { doubleTap } from './support/double-tap';
import { test as base } from './support/entry-fixtures';
import { expect } from './support/fixtures';
import { openAsMember } from './support/session';
import { expectTopBook, getBook } from './support/wheel';

const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
];

const test = base.extend({
  /** Asserts the types of all the changes that the app has sent, in order. */
  expectChanges: ({ page }, use) => {
    const typesById = new Map();
    page.on('request', (request) => {
      if (request.url().includes('wheel.sync')) {
        for (const { id, type } of request.postDataJSON().changes) {
          typesById.set(id, type);
        }
      }
    });
    return use((types) =>
      expect.poll(() => [...typesById.values()]).toEqual(types),
    );
  },
});

/** Double-taps a button, after which `dialogName` must be the open dialog, or none if null. */
async function doubleTapButton(page, name, dialogName) {
  await doubleTap(
    page.getByRole('button', { name, exact: typeof name === 'string' }).last(),
  );
  if (dialogName === null) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
  } else {
    await expect(page.getByRole('dialog')).toHaveAccessibleName(dialogName);
  }
}

async function doubleTapBook(page, title) {
  await doubleTap(getBook(page, title));
  await expect(page.getByRole('dialog')).toHaveAccessibleName(title);
}

async function doubleTapMoreAction(page, name, dialogName) {
  await doubleTapButton(page, 'More', 'Ash');
  await doubleTapButton(page, name, dialogName);
}

test('both taps of a double tap count on "Next book"', async ({
  page,
  ada,
}) => {
  await addBooks(ada, ['Ash', 'Birch', 'Cedar', 'Dock'], 'pile');
  await openAsMember(page, ada);

  await doubleTapButton(page, 'Next book', null);

  await expectTopBook(page, 'pile 3 of 4');
});

for (const viewport of PHONE_SIZES) {
  test.describe(`at ${viewport.width}×${viewport.height}, a double tap is one tap`, () => {
    test.use({ viewport });
    test.slow();

    test('on each move of a book', async ({ page, ada, expectChanges }) => {
      await addBooks(ada, ['Birch', 'Ash'], 'pile');
      await openAsMember(page, ada);

      await doubleTapBook(page, 'Ash');
      await doubleTapMoreAction(page, 'Read next', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapButton(page, 'Start reading', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapButton(page, 'Mark read', 'Finished');
      await doubleTapButton(page, '4 stars', 'Finished');
      await doubleTapButton(page, 'Done', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapButton(page, 'Read again', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapMoreAction(page, "Didn't finish", null);
      await doubleTapBook(page, 'Ash');
      await doubleTapMoreAction(page, 'Make private', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapButton(page, 'Move to pile', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapButton(page, 'Remove', null);
      await doubleTapButton(page, 'Undo', null);

      await expectChanges([
        'reorderPile',
        'startReading',
        'markRead',
        'setRating',
        'readAgain',
        'stopReading',
        'setPrivacy',
        'moveToPile',
        'removeEntry',
        'restoreEntry',
      ]);
    });

    test('on the editors of progress, note, review and tags', async ({
      page,
      ada,
      expectChanges,
    }) => {
      await addBook(ada, 'Ash', 'reading', { tags: ['oak', 'elm'] });
      await openAsMember(page, ada);
      await doubleTapBook(page, 'Ash');

      await doubleTapButton(
        page,
        'Progress: mark your place',
        'Where are you?',
      );
      await page.getByLabel('Percent read').fill('40');
      await doubleTapButton(page, 'Save my place', 'Ash');
      await doubleTapButton(page, 'Edit note', 'Edit note');
      await page.getByLabel('Your note').fill('From Mum');
      await doubleTapButton(page, 'Close', 'Leave without saving?');
      await doubleTapButton(page, 'Keep writing', 'Edit note');
      await doubleTapButton(page, 'Save note', 'Ash');
      await doubleTapMoreAction(page, 'Write a review', 'Review');
      await page.getByLabel('Your review').fill('Sturdy');
      await doubleTapButton(page, 'Save review', 'Ash');
      await doubleTapMoreAction(page, 'Tags', 'Tags');
      await doubleTapButton(page, 'Remove tag oak', 'Tags');
      await page.getByLabel('Add a tag').fill('trees');
      await doubleTapButton(page, 'Done', 'Ash');
      await expect(page.getByRole('dialog')).toContainText('elm · trees');
      await doubleTapButton(page, 'Edit note', 'Edit note');
      await page.getByLabel('Your note').fill('Never mind');
      await doubleTapButton(page, 'Close', 'Leave without saving?');
      await doubleTapButton(page, 'Discard', 'Ash');
      await doubleTapButton(page, 'Close', null);

      await expectChanges([
        'setProgress',
        'setNote',
        'setReview',
        'setTags',
        'setTags',
      ]);
    });

    test('on the editors of dates, reads and details', async ({
      page,
      ada,
      expectChanges,
    }) => {
      await addBook(ada, 'Ash', 'shelf', { finishedOn: '2019-03-04' });
      await openAsMember(page, ada);
      await doubleTapBook(page, 'Ash');

      await doubleTapMoreAction(page, 'Edit dates', 'Edit dates');
      await doubleTap(page.getByRole('radio', { name: 'A month' }));
      await doubleTapButton(page, 'Save dates', 'Ash');
      await doubleTapMoreAction(page, 'Reading history', 'Reading history');
      await doubleTapButton(page, 'Add an earlier read', 'Add a read');
      await doubleTapButton(page, 'Save read', 'Reading history');
      await doubleTapButton(page, 'Finished, March 2019', 'Edit read');
      await doubleTapButton(page, 'Remove this read', 'Reading history');
      await doubleTapButton(page, 'Close', 'Ash');
      await doubleTapMoreAction(
        page,
        'Edit title and details',
        'Title and details',
      );
      await page.getByLabel('Pages').fill('320');
      await doubleTapButton(page, 'Save details', 'Ash');
      await doubleTapMoreAction(page, 'Not this book', 'Not this book');
      await doubleTapButton(page, 'Keep mine separate', null);
      await doubleTapBook(page, 'Ash');
      await doubleTapMoreAction(page, 'Not this book', 'Not this book');
      await page.getByRole('searchbox').fill('middlemarch');
      await doubleTapButton(page, /Middlemarch/, 'Is this the one?');
      await doubleTapButton(page, 'Use this book', null);

      await expectChanges([
        'setDates',
        'saveRead',
        'removeRead',
        'editBook',
        'separateBook',
        'chooseBook',
      ]);
    });

    test('on the five and the room', async ({ page, ada, expectChanges }) => {
      await addBooks(ada, ['Birch', 'Cedar', 'Dock', 'Elm', 'Fir'], 'shelf', {
        isInFive: true,
      });
      const { bookId } = await addBook(ada, 'Ash', 'reading');
      await openAsMember(page, ada);
      await doubleTapBook(page, 'Ash');

      await doubleTapButton(page, 'Add to five', 'Swap with which?');
      await doubleTapButton(page, 'Slot 3: Dock', 'Ash');
      await doubleTapButton(page, 'Take out of five', 'Ash');
      await doubleTapButton(page, 'Add to five', 'Ash');
      await doubleTapButton(page, 'Open room', null);

      await expect(page).toHaveURL(`/rooms/${bookId}`);
      await expectChanges(['addToFive', 'removeFromFive', 'addToFive']);
    });

    test('on the answers of the pile review', async ({
      page,
      ada,
      expectChanges,
    }) => {
      await addBooks(ada, ['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'], 'pile', {
        addedAt: subDays(new Date(), 61),
      });
      await openAsMember(page, ada);

      await doubleTapButton(page, 'Keep', 'Still want to read it?');
      await doubleTapButton(page, 'Off the pile', 'Still want to read it?');
      await doubleTapButton(page, 'Already read', null);
      await page.reload();
      await doubleTapButton(page, 'Read now', 'Still want to read it?');
      await doubleTapButton(page, 'Later', null);

      await expectChanges([
        'keepOnPile',
        'removeEntry',
        'markRead',
        'startReading',
      ]);
    });
  });
}
