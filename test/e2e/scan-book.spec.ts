import type { Page } from '@playwright/test';
import type { MemberClient } from '../../dev/member-client';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import {
  enterBookByHand,
  getSearchResult,
  searchBooks,
  submitBook,
  submitIsbn,
} from './support/add-book';
import { createCameraTest } from './support/fake-camera';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { getBook } from './support/wheel';

const CATALOGUE_ISBN = '9780679783268';
const UNKNOWN_ISBN = '9780306406157';

const cameraTest = createCameraTest({ bcid: 'ean13', text: CATALOGUE_ISBN });

async function openScanner(page: Page, member: MemberClient) {
  await openAsMember(page, member, '/add');
  await pressButton(page, 'Scan');
}

cameraTest(
  'a barcode in front of the camera adds its book',
  async ({ page, server }) => {
    await openScanner(page, await server.createMember());

    await expect(page.getByRole('dialog')).toContainText('Pride and Prejudice');
    await submitBook(page, 'Reading');

    await expect(getBook(page, 'Pride and Prejudice', 'Reading')).toBeVisible();
  },
);

cameraTest(
  '"Keep scanning" returns to the camera after a book',
  async ({ page, server }) => {
    await openScanner(page, await server.createMember());

    await page
      .getByRole('dialog')
      .getByRole('switch', { name: 'Keep scanning' })
      .click();
    await submitBook(page, 'Shelf');

    await expect(
      page.getByRole('heading', { name: '1 book added' }),
    ).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Camera viewfinder' }),
    ).toBeVisible();
    await expectAccessible(page);
  },
);

test('acceptance 12: with the camera denied, Scan shows the ISBN field', async ({
  page,
  server,
}) => {
  await openScanner(page, await server.createMember());

  await expect(page.getByRole('textbox', { name: 'ISBN' })).toBeVisible();
  await expect(page.getByText('The camera is off')).toBeVisible();
  await expectAccessible(page);
});

test("the book that a member names for an unknown ISBN answers the next member's scan", async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const member = await server.createMember();
  await openScanner(page, member);
  await submitIsbn(page, UNKNOWN_ISBN);
  await expect(page.getByText('Which book is it?')).toBeVisible();
  await expectAccessible(page);

  await searchBooks(page, 'villette');
  await getSearchResult(page, 'Villette').click();
  await submitBook(page, 'Pile');
  await expect
    .poll(async () => (await fetchWheel(member)).pile)
    .toHaveLength(1);

  const otherPage = await openSecondBrowser(
    await server.createMember(),
    '/scan',
  );
  await submitIsbn(otherPage, UNKNOWN_ISBN);
  await expect(otherPage.getByRole('dialog')).toContainText('Villette');
});

test('"Not this book" lets the member add the right one', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openScanner(page, member);
  await submitIsbn(page, CATALOGUE_ISBN);

  await pressButton(page, 'Not this book');
  await enterBookByHand(page, 'Salt', 'Ann Lee');

  await expect
    .poll(async () => listTitles((await fetchWheel(member)).pile))
    .toEqual(['Salt']);
});

test('scanning a book that the member has says "Already on your wheel"', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await addBook(member, {
    title: 'Pride & Prejudice',
    authors: ['Jane Austen'],
  });
  await openScanner(page, member);

  await submitIsbn(page, CATALOGUE_ISBN);

  await expect(page.getByRole('dialog')).toContainText('Already on your wheel');
  await expectAccessible(page);
});

test.describe('an ISBN that a member gave to the wrong book', () => {
  const wrongBook = {
    title: 'Quillfort',
    authors: ['Ann Lee'],
    isbn13: UNKNOWN_ISBN,
  };

  function findBook(member: MemberClient) {
    return member.api.catalogue.findBookByIsbn.query({ isbn13: UNKNOWN_ISBN });
  }

  test('is mended by the next member\'s "Not this book"', async ({
    page,
    server,
  }) => {
    await addBook(await server.createMember(), wrongBook);
    const member = await server.createMember();
    await openScanner(page, member);
    await submitIsbn(page, UNKNOWN_ISBN);
    await expect(page.getByRole('dialog')).toContainText(
      'Is it the one in your hand?',
    );

    await pressButton(page, 'Not this book');
    await enterBookByHand(page, 'Brinewater', 'Ann Lee');

    await expect
      .poll(() => findBook(member))
      .toMatchObject({ title: 'Brinewater' });
  });

  test('is withdrawn by their own "Not this book"', async ({
    page,
    server,
  }) => {
    const member = await server.createMember();
    await addBook(member, wrongBook);
    await openScanner(page, member);
    await submitIsbn(page, UNKNOWN_ISBN);

    await pressButton(page, 'Not this book');

    await expect.poll(() => findBook(member)).toBeNull();
  });
});

test('OK on "You have this one" does not give the book the scanned ISBN', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await addBook(member, 'Quillfort');
  await openScanner(page, member);
  await submitIsbn(page, UNKNOWN_ISBN);
  await searchBooks(page, 'quillfort');
  await getSearchResult(page, 'Quillfort').click();

  await pressButton(page, 'OK');
  await pressButton(page, 'Cancel');
  await submitIsbn(page, UNKNOWN_ISBN);

  await expect(page.getByText('That ISBN is new to us')).toBeVisible();
});

test('a failed look-up says so, and can be tried again', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/502/);
  await openScanner(page, await server.createMember());
  await page.route(
    '**/catalogue.findBookByIsbn*',
    (route) => route.fulfill({ status: 502 }),
    { times: 1 },
  );

  await submitIsbn(page, UNKNOWN_ISBN);

  await expect(page.getByText("We couldn't look that ISBN up")).toBeVisible();
  await pressButton(page, 'Try the ISBN again');
  await expect(page.getByText('That ISBN is new to us')).toBeVisible();
});
