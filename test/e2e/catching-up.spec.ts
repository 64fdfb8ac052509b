import type { Page } from '@playwright/test';
import type { ScratchServer } from '../../dev/scratch-server';
import { sendMessage, sendNumberedMessages } from '../support/chat-helpers';
import { addBook } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { createSaltRoadRoom, getMessage, submitMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

/** Ben has 91 unread messages, and the 46th answers his question. */
async function openBusyRoom(page: Page, server: ScratchServer) {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  const question = await sendMessage(ben, room, 'Who is the guide?');
  await sendNumberedMessages(server, ada, room, 45);
  await sendMessage(ada, room, 'Her brother', { replyToId: question.id });
  await sendNumberedMessages(server, ada, room, 45, 46);
  await openAsMember(page, ben, path);
  await expect(getMessage(page, 'Ada: 1')).toBeInViewport();
  return async function fetchUnreadCount() {
    return (await ben.api.chat.listRooms.query({})).items[0].unreadCount;
  };
}

test('a room opens at its first unread message, and only what showed is read', async ({
  page,
  server,
}) => {
  const fetchUnreadCount = await openBusyRoom(page, server);

  await expect(
    page.getByRole('heading', { name: 'New messages' }),
  ).toBeInViewport();
  await expect.poll(fetchUnreadCount).toBeLessThan(91);
  expect(await fetchUnreadCount()).toBeGreaterThan(75);
  await pressButton(page, 'Go to the newest message');

  await expect(getMessage(page, 'Ada: 90')).toBeInViewport();
  await expect.poll(fetchUnreadCount).toBe(0);
});

test('a newer page loads without moving what is on screen', async ({
  page,
  server,
}) => {
  await openBusyRoom(page, server);
  let releasePage;
  const release = new Promise((resolve) => (releasePage = resolve));
  await page.route('**/chat.listMessages*', async (route) => {
    await release;
    await route.continue();
  });
  await getMessage(page, 'Ada: 1').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getMessage(page, 'Ada: 30')).toBeInViewport();

  releasePage();

  await expect(getMessage(page, 'Ada: 70')).toBeAttached();
  await expect(getMessage(page, 'Ada: 30')).toBeInViewport();
});

test('a reply to the member is flagged, and its quote leads to the original', async ({
  page,
  server,
}) => {
  await openBusyRoom(page, server);

  await pressButton(page, '1 reply to you');
  await expect(getMessage(page, 'Ada: Her brother')).toBeInViewport();
  await expect(
    page.getByText('Replied to you', { exact: true }),
  ).toBeInViewport();
  await expectAccessible(page);
  await pressButton(page, 'In reply to You: Who is the guide?');

  await expect(getMessage(page, 'You: Who is the guide?')).toBeInViewport();
});

test('a swipe replies to a message', async ({ page, server }) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  await sendMessage(ada, room, 'That ending!');
  await openAsMember(page, ben, path);
  await getMessage(page, 'Ada: That ending!').hover();
  const { y } = await getMessage(page, 'Ada: That ending!').boundingBox();

  await page.mouse.move(300, y + 20);
  await page.mouse.down();
  await page.mouse.move(150, y + 20, { steps: 15 });
  await page.mouse.up();
  await expect(page.getByText('Replying to Ada: That ending!')).toBeVisible();
  await submitMessage(page, 'I know');

  await expect(getMessage(page, 'In reply to Ada: That ending!')).toBeVisible();
});

test("a shared book's card opens its page", async ({ page, server }) => {
  const { ben, path } = await createSaltRoadRoom(server);
  const { bookId } = await addBook(ben, 'Night Ferry');
  await openAsMember(page, ben, path);

  await pressButton(page, 'Share a book');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Night Ferry' })
    .click();
  await pressButton(page, 'Send');
  await pressButton(page, 'Open the page of Night Ferry');

  await expect(page).toHaveURL(`/books/${bookId}`);
});

test('a link opens on a tap', async ({ page, server }) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  const url = `${server.url}/health`;
  await sendMessage(ada, room, `See ${url}.`);
  await openAsMember(page, ben, path);
  await expect(page.getByRole('link', { name: url })).toBeVisible();
  await expectAccessible(page);

  const newPage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: url }).click();

  await expect(await newPage).toHaveURL(url);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a slur is folded in its message and in a quote of it', async ({
  page,
  server,
}) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  const { id } = await sendMessage(ada, room, 'you faggot');
  await sendMessage(ada, room, 'Moby-Dick is better', { replyToId: id });

  await openAsMember(page, ben, path);

  await expect(getMessage(page, 'Ada: May be offensive. Show')).toBeVisible();
  await expect(getMessage(page, 'Ada: Moby-Dick is better')).toBeVisible();
  expect(await page.content()).not.toContain('faggot');
});
