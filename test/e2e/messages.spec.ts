import type { ScratchServer } from '../../dev/scratch-server';
import {
  createCorrespondent,
  fetchBodies,
  sendMessage,
  sendNumberedMessages,
  toConversationChannel,
  toRoomChannel,
} from '../support/chat-helpers';
import { removeEntry } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { getMessage, getMessageInput, submitMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';

const DAY_MS = 24 * 60 * 60 * 1000;

/** `path` opens Ben's conversation with Ada. */
async function createAdaAndBen(server: ScratchServer) {
  const ada = await createCorrespondent(server, 'Ada');
  const ben = await createCorrespondent(server, 'Ben');
  return {
    ada,
    ben,
    toBen: toConversationChannel(ben),
    path: `/messages/${ada.id}`,
  };
}

test('two browsers talk live in a conversation, and a deletion reaches both', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { ada, ben, path } = await createAdaAndBen(server);
  await openAsMember(page, ben, path);
  const adaPage = await openSecondBrowser(ada, `/messages/${ben.id}`);

  await submitMessage(adaPage, 'Hello Ben');
  await expect(getMessage(page, 'Ada: Hello Ben')).toBeVisible();
  await submitMessage(page, 'Hello Ava');
  await expect(getMessage(adaPage, 'Ben: Hello Ava')).toBeVisible();
  await expectAccessible(page);

  await getMessage(page, 'You: Hello Ava').click();
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete this message?')).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(adaPage.getByText('Hello Ava')).toHaveCount(0);
  await expect(page.getByText('Hello Ava')).toHaveCount(0);
});

test('a first message appears live in the Messages tab, unread until it is opened', async ({
  page,
  server,
}) => {
  const { ada, ben, toBen } = await createAdaAndBen(server);
  await openAsMember(page, ben, '/messages');
  await expect(page.getByText('No messages yet')).toBeVisible();

  await sendMessage(ada, toBen, 'Hello Ben');
  await expect(
    page.getByRole('tab', { name: 'Messages, 1 unread' }),
  ).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Ada, 1 unread, Hello Ben' }).click();
  await expect(getMessage(page, 'Ada: Hello Ben')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'New messages' }),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: 'Ada, Hello Ben' }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();
});

test('on another screen, a notice of a new message leads to its conversation', async ({
  page,
  server,
}) => {
  const { ada, ben, toBen } = await createAdaAndBen(server);
  await sendMessage(ada, toBen, 'Earlier');
  await openAsMember(page, ben, '/profile');
  await expect(
    page.getByRole('tab', { name: 'Messages, 1 unread' }),
  ).toBeVisible();

  await sendMessage(ada, toBen, 'Are you there?');
  await expect(page.getByText('Ada: Are you there?')).toBeVisible();
  await pressButton(page, 'Reply');

  await expect(getMessage(page, 'Ada: Are you there?')).toBeVisible();
});

test('with one shared book left, the conversation is readable and says why sending is off', async ({
  page,
  server,
}) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  await sendMessage(ada, toBen, 'Hello Ben');
  await removeEntry(ada, ada.entries[0].entryId);

  await openAsMember(page, ben, path);

  await expect(getMessage(page, 'Ada: Hello Ben')).toBeVisible();
  await expect(page.getByText('when you share two books')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('offline, the draft is kept across a restart and missed messages arrive', async ({
  page,
  server,
  setOffline,
}) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  await openAsMember(page, ben, path);
  await expect(getMessageInput(page)).toBeVisible();

  await setOffline(page, true);
  await getMessageInput(page).fill('Written on the train');
  await expect(
    page.getByText("You're offline. Your draft is kept."),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await sendMessage(ada, toBen, 'Missed');
  await setOffline(page, false);
  await expect(getMessage(page, 'Ada: Missed')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Send');

  await expect
    .poll(() => fetchBodies(ada, toBen))
    .toEqual(['Missed', 'Written on the train']);
});

test('a stranded first message has a row, and goes out by itself after a restart', async ({
  page,
  server,
  browserMonitor,
}) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  browserMonitor.allowConsoleError(/ERR_FAILED/);
  await openAsMember(page, ben, path);
  await page.route('**/chat.sendMessage', (route) => route.abort());

  await submitMessage(page, 'Hello Ada');
  await expect(page.getByText('Waiting for a connection.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Ada, Sending: Hello Ada' }),
  ).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect.poll(() => fetchBodies(ada, toBen)).toEqual(['Hello Ada']);
});

test('a refused message is marked in the list with its reason, and Retry sends it once', async ({
  page,
  server,
  browserMonitor,
}) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  browserMonitor.allowConsoleError(/status of 429/);
  for (let index = 0; index < 30; index += 1) {
    await sendMessage(ben, toRoomChannel(ben.entries[0].bookId), 'Hi');
  }
  await openAsMember(page, ben, path);

  await submitMessage(page, 'Hello Ada');
  await pressButton(page, 'Back');
  await page
    .getByRole('button', {
      name: "Ada, Not sent. You're sending very quickly.",
    })
    .click();
  server.clock.advanceTime(60_000);
  await pressButton(page, 'Retry');

  await expect.poll(() => fetchBodies(ada, toBen)).toEqual(['Hello Ada']);
  await expect(page.getByText(/Not sent|Sending/)).toHaveCount(0);
  await expect(getMessage(page, 'You: Hello Ada')).toHaveCount(1);
});

test('the length limit shows as it nears, and stops a longer message', async ({
  page,
  server,
}) => {
  const { ben, path } = await createAdaAndBen(server);
  await openAsMember(page, ben, path);
  const sendButton = page.getByRole('button', { name: 'Send' });

  await getMessageInput(page).fill('📚'.repeat(1900));
  await expect(page.getByText('1,900 / 2,000')).toBeVisible();
  await expect(sendButton).toBeEnabled();
  await getMessageInput(page).fill('a'.repeat(2001));

  await expect(page.getByText('2,001 / 2,000')).toBeVisible();
  await expect(sendButton).toBeDisabled();
});

test('Enter sends, and Shift+Enter adds a line', async ({ page, server }) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  await openAsMember(page, ben, path);

  await getMessageInput(page).fill('One');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('Two');
  await page.keyboard.press('Enter');

  await expect.poll(() => fetchBodies(ada, toBen)).toEqual(['One\nTwo']);
  await expect(getMessageInput(page)).toHaveValue('');
});

test('scrolling up loads older pages, back to the first day marker', async ({
  page,
  server,
}) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  server.clock.advanceTime(-DAY_MS);
  await sendMessage(ada, toBen, 'The first');
  server.clock.advanceTime(DAY_MS);
  await sendNumberedMessages(server, ada, toBen, 60);
  await ben.api.chat.markChannelRead.mutate({
    channel: toConversationChannel(ada),
    sequence: 61,
  });
  await openAsMember(page, ben, path);
  await getMessage(page, 'Ada: 60').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(
      page.getByRole('heading', { name: 'Yesterday' }),
    ).toBeInViewport({ timeout: 500 });
  }).toPass();
  await pressButton(page, 'Go to the newest message');

  await expect(getMessage(page, 'Ada: 60')).toBeInViewport();
});

test('a message can be reported', async ({ page, server }) => {
  const { ada, ben, toBen, path } = await createAdaAndBen(server);
  await sendMessage(ada, toBen, 'Buy my novel');
  await openAsMember(page, ben, path);

  await getMessage(page, 'Ada: Buy my novel').click();
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: /spam/i }).click();
  await pressButton(page, 'Send report');

  const reports = server.context.database.selectFrom('report').selectAll();
  await expect
    .poll(async () => JSON.stringify(await reports.execute()))
    .toContain('Buy my novel');
});

test('a notice of a new message closes when the member changes screen', async ({
  page,
  server,
}) => {
  const { ada, ben, toBen } = await createAdaAndBen(server);
  await sendMessage(ada, toBen, 'Earlier');
  await page.clock.install();
  await openAsMember(page, ben, '/profile');
  await expect(page.getByRole('tab', { name: '1 unread' })).toBeVisible();
  // The paused clock keeps the notice from timing out.
  await page.clock.pauseAt(Date.now() + 5000);
  await sendMessage(ada, toBen, 'Are you there?');
  await expect(page.getByRole('button', { name: 'Reply' })).toBeVisible();

  await openTab(page, 'Messages');

  await expect(page.getByRole('button', { name: 'Reply' })).toBeHidden();
});
