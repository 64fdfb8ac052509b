import {
  createCorrespondent,
  createGroup,
  sendMessage,
  startGroup,
} from '../support/chat-helpers';
import { addBook, fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import {
  getMessage,
  getMessageInput,
  setProgress,
  submitMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test('three browsers read together, and a message unfolds as each reader gets there', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  test.slow();
  const ada = await createCorrespondent(server, 'Ada');
  const ben = await createCorrespondent(server, 'Ben');
  const cleo = await createCorrespondent(server, 'Cleo');
  await addBook(ada, 'Night Ferry', 'reading', { progress: 40 });
  await addBook(cleo, 'Night Ferry', 'reading', {
    progress: 55,
    isPrivate: true,
  });
  await openAsMember(page, ada, `/messages/${ben.id}`);

  await pressButton(page, 'Read a book together');
  await pressButton(page, 'Choose a book');
  await page.getByRole('button', { name: 'Night Ferry' }).click();
  await expect(page.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Cleo' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Start the group');
  await submitMessage(page, 'The captain is lying');

  const benPage = await openSecondBrowser(ben, '/rooms');
  await benPage.getByText('Ada invites you').click();
  await expectAccessible(benPage);
  await pressButton(benPage, 'Join the group');
  await expect(getMessage(benPage, 'Ada: Unfolds at 40%. Show')).toBeVisible();
  expect(listTitles((await fetchWheel(ben)).pile)).toEqual(['Night Ferry']);

  const cleoPage = await openSecondBrowser(cleo, '/rooms');
  await cleoPage.getByText('Ada invites you').click();
  await expect(cleoPage.getByText('This book is private.')).toBeVisible();
  await pressButton(cleoPage, 'Join the group');
  await getMessage(cleoPage, 'Ada: The captain is lying').click();
  await pressButton(cleoPage, 'Agree');
  await expect(page.getByRole('button', { name: 'Agree: 1' })).toBeVisible();

  await pressButton(benPage, 'Start reading');
  await setProgress(benPage, 40);
  await expect(getMessage(benPage, 'Ada: The captain is lying')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Ada: 40%, Ben: 40%, Cleo: 55%' }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('three browsers see a removal, and the removed member keeps their draft', async ({
  page,
  server,
  openSecondBrowser,
  browserMonitor,
}) => {
  test.slow();
  browserMonitor.allowConsoleError(/status of 404/);
  const { ada, ben, cleo, groupId, group } = await createGroup(server, [
    'Ada',
    'Ben',
    'Cleo',
  ]);
  await cleo.api.chat.joinGroup.mutate({ groupId });
  await sendMessage(ada, group, 'Welcome');
  const path = `/groups/${groupId}`;
  await openAsMember(page, ada, path);
  const benPage = await openSecondBrowser(ben, path);
  const cleoPage = await openSecondBrowser(cleo, path);
  await getMessageInput(benPage).fill('Half a thought');

  await pressButton(page, 'Group details');
  await expectAccessible(page);
  await pressButton(page, 'Remove Ben');
  await pressButton(page, 'Remove');

  await expect(
    benPage.getByText("You're not in this reading group."),
  ).toBeVisible();
  await expect(benPage.getByText('Welcome')).toHaveCount(0);
  await expect(benPage.getByText('Your draft: Half a thought')).toBeVisible();
  await expect(
    cleoPage.getByRole('button', { name: 'Ada: 37%, Cleo: At the start' }),
  ).toBeVisible();
});

test("a finished group shows everyone's stars, and offers a book from their piles", async ({
  page,
  server,
}) => {
  const ada = await createCorrespondent(server, 'Ada');
  const ben = await createCorrespondent(server, 'Ben');
  const { bookId } = await addBook(ada, 'Night Ferry', 'shelf', { rating: 5 });
  await addBook(ben, 'Night Ferry', 'shelf', { rating: 3.5 });
  await addBook(ada, 'Glass Harbour', 'pile');
  await addBook(ben, 'Glass Harbour', 'pile');
  const groupId = await startGroup(ada, bookId, [ben]);
  await ben.api.chat.joinGroup.mutate({ groupId });
  await openAsMember(page, ada, `/groups/${groupId}`);
  await expect(page.getByRole('img', { name: '3.5 stars' })).toBeVisible();

  await pressButton(page, 'Next book');
  await page.getByRole('button', { name: 'Glass Harbour' }).click();
  await pressButton(page, 'Start the group');

  await expect
    .poll(async () => listTitles(await ben.api.chat.listGroups.query({})))
    .toEqual(['Glass Harbour', 'Night Ferry']);
});
