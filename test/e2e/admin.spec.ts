import type { Page } from '@playwright/test';
import { sendMessage, toRoomChannel } from '../support/chat-helpers';
import { createAdmin, createReader } from '../support/people-helpers';
import { addBook, fetchWheel } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { getMessage } from './support/chat';
import { doubleTap } from './support/double-tap';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';

function sendReport({ api }, target) {
  return api.moderation.createReport.mutate({
    target,
    reason: 'harassment',
    details: '',
  });
}

async function pickBook(page: Page, label: string, title: string) {
  const picker = page.getByRole('group', { name: label });
  await picker.getByRole('searchbox').fill(title);
  await picker.getByRole('button', { name: title }).click();
}

test('a reported message reaches an admin, who removes it and resolves the report', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const admin = await createAdmin(server);
  const ada = await createReader(server, 'Ada', ['Emma']);
  const ben = await server.createMember('Ben');
  const { bookId } = await addBook(ben, 'Emma');
  await sendMessage(ben, toRoomChannel(bookId), 'Buy my pills');
  await openAsMember(page, ada, `/rooms/${bookId}`);

  await getMessage(page, 'Ben: Buy my pills').click();
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('The admins have your report.')).toBeVisible();

  const adminPage = await openSecondBrowser(admin, '/profile');
  await pressButton(adminPage, 'Admin');
  await expect(adminPage.getByText('Buy my pills')).toBeVisible();
  await expectAccessible(adminPage);
  await pressButton(adminPage, 'Remove message');
  await pressButton(adminPage, 'Remove');
  await expect(getMessage(page, 'Ben: Buy my pills')).toBeHidden();

  await pressButton(adminPage, 'Resolve');
  await expect(adminPage.getByText('No open reports')).toBeVisible();
});

test('an admin suspends a reported member and restores them', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  const ben = await server.createMember('Ben');
  await sendReport(ada, { kind: 'member', memberId: ben.id });
  await openAsMember(page, await createAdmin(server), '/admin');

  await pressButton(page, 'Suspend Ben');
  await pressButton(page, 'Suspend');
  await expect(page.getByText('member suspended')).toBeVisible();

  await openTab(page, 'Suspended');
  await expectAccessible(page);
  await pressButton(page, 'Restore Ben');
  await pressButton(page, 'Restore');
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
});

test('an admin hides a reported review', async ({ page, server }) => {
  const admin = await createAdmin(server);
  const ben = await server.createMember('Ben');
  const { bookId } = await addBook(ben, 'Emma', 'shelf', {
    review: 'Buy my pills',
    isReviewShared: true,
  });
  await sendReport(admin, { kind: 'review', memberId: ben.id, bookId });
  await openAsMember(page, admin, '/admin');

  await pressButton(page, 'Hide review');
  await pressButton(page, 'Hide');

  await expect(page.getByText('Review · Emma · hidden')).toBeVisible();
  expect((await fetchWheel(ben)).shelf).toMatchObject([
    { isReviewShared: false },
  ]);
});

test('a double tap on Resolve closes one report', async ({ page, server }) => {
  const admin = await createAdmin(server);
  for (const name of ['Ben', 'Bea']) {
    const { id } = await server.createMember(name);
    await sendReport(admin, { kind: 'member', memberId: id });
  }
  await openAsMember(page, admin, '/admin');
  const buttons = page.getByRole('button', { name: 'Resolve', exact: true });

  await doubleTap(buttons.first());

  await expect(buttons).toHaveCount(1);
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(page.getByRole('button', { name: 'Reopen' })).toHaveCount(1);
});

test('an admin reads feedback, whose markup stays text', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await ada.api.members.sendFeedback.mutate({ body: 'More <b>poetry</b>' });
  await openAsMember(page, await createAdmin(server), '/admin');

  await openTab(page, 'Feedback');

  await expect(page.getByText('More <b>poetry</b>')).toBeVisible();
  await expectAccessible(page);
});

test('an admin merges two books, and a note survives', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await addBook(ada, 'Salzwiesen', 'shelf', { note: 'Read on the ferry.' });
  const ben = await server.createMember('Ben');
  const { bookId } = await addBook(ben, 'The Salt Meadows');
  await openAsMember(page, await createAdmin(server), '/admin');

  await openTab(page, 'Books');
  await pickBook(page, 'The duplicate', 'Salzwiesen');
  await pickBook(page, 'The book to keep', 'The Salt Meadows');
  await expectAccessible(page);
  await pressButton(page, 'Merge books');
  await pressButton(page, 'Merge');

  await expect(page.getByText('The books are merged.')).toBeVisible();
  expect((await fetchWheel(ada)).shelf).toMatchObject([
    { book: { id: bookId, title: 'Salzwiesen' }, note: 'Read on the ferry.' },
  ]);
});

test('an admin detaches a wrong ISBN', async ({ page, server }) => {
  const admin = await createAdmin(server);
  await addBook(admin, {
    title: 'Salzwiesen',
    authors: ['Mara Lind'],
    isbn13: '9781234567897',
  });
  await openAsMember(page, admin, '/admin');

  await openTab(page, 'Books');
  await page.getByRole('radio', { name: 'Wrong ISBN' }).click();
  await page.getByRole('textbox', { name: 'ISBN' }).fill('978-1-234-56789-7');
  await pressButton(page, 'Find the book');
  await expectAccessible(page);
  await pressButton(page, 'Detach from this book');
  await pressButton(page, 'Detach');

  await expect(
    page.getByText('No book has the ISBN 9781234567897.'),
  ).toBeVisible();
});
