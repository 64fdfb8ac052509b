import { mergeBooks } from '../../server/src/features/moderation/merge-books';
import {
  createCorrespondent,
  fetchBodies,
  sendMessage,
  sendNumberedMessages,
  toConversationChannel,
  toRoomChannel,
} from '../support/chat-helpers';
import { addBook, removeEntry } from '../support/wheel-helpers';
import {
  createSaltRoadRoom,
  getMessage,
  getMessageInput,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test('a book that is started offline opens its whole room on reconnection', async ({
  page,
  server,
  setOffline,
}) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server, 'pile');
  await sendNumberedMessages(server, ada, room, 22);
  await openAsMember(page, ben, path);
  await expect(getMessage(page, 'Ada: 22')).toBeVisible();
  await expect(getMessage(page, 'Ada: 1')).toHaveCount(0);

  await setOffline(page, true);
  await pressButton(page, 'Start reading');
  await setOffline(page, false);

  await expect(getMessage(page, 'Ada: 1')).toBeAttached();
});

test('an open room shows a new reader, and its strip opens the full list', async ({
  page,
  server,
}) => {
  const { ben, path } = await createSaltRoadRoom(server);
  await openAsMember(page, ben, path);
  await expect(page.getByText('1 other reader')).toBeVisible();

  await addBook(await server.createMember('Cleo'), 'Salt Road', 'reading');
  await pressButton(page, 'See all readers: 2');

  await expect(page.getByRole('dialog')).toContainText(
    /Reading now.*Cleo.*Read it.*Ada/,
  );
});

test('an open room and its draft follow a merge', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/status of 404/);
  const { ben, room, path } = await createSaltRoadRoom(server);
  const cleo = await server.createMember('Cleo');
  const { bookId } = await addBook(cleo, 'The Brine Way');
  await openAsMember(page, ben, path);
  await getMessageInput(page).fill('Half a thought');

  await mergeBooks(server.context, {
    sourceBookId: room.id,
    targetBookId: bookId,
  });
  await expect(page).toHaveURL(`/rooms/${bookId}`);
  await pressButton(page, 'Send');

  await expect
    .poll(() => fetchBodies(cleo, toRoomChannel(bookId)))
    .toEqual(['Half a thought']);
});

test('an open conversation closes at one shared book, and still shows its draft', async ({
  page,
  server,
}) => {
  const ada = await createCorrespondent(server, 'Ada');
  await openAsMember(
    page,
    await createCorrespondent(server),
    `/messages/${ada.id}`,
  );
  await getMessageInput(page).fill('Half a thought');

  await removeEntry(ada, ada.entries[0].entryId);

  await expect(page.getByText('when you share two books')).toBeVisible();
  await expect(page.getByText('Your draft: Half a thought')).toBeVisible();
});

test('a deleted message leaves the open menu', async ({ page, server }) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  const { id } = await sendMessage(ada, room, 'Wrong room');
  await openAsMember(page, ben, path);
  await getMessage(page, 'Ada: Wrong room').click();

  await ada.api.chat.deleteMessage.mutate({ messageId: id });

  await expect(page.getByText('This message is gone')).toBeVisible();
  await expect(page.getByText('Wrong room', { exact: true })).toHaveCount(0);
});

test('a deleted direct message leaves its notice', async ({ page, server }) => {
  const ada = await createCorrespondent(server, 'Ada');
  const ben = await createCorrespondent(server);
  await sendMessage(ada, toConversationChannel(ben), 'Earlier');
  await page.clock.install();
  await openAsMember(page, ben, '/profile');
  await expect(page.getByRole('tab', { name: '1 unread' })).toBeVisible();
  // The paused clock keeps the notice from timing out.
  await page.clock.pauseAt(Date.now() + 5000);
  const { id } = await sendMessage(ada, toConversationChannel(ben), 'Oops');
  await expect(page.getByText('Ada: Oops')).toBeVisible();

  await ada.api.chat.deleteMessage.mutate({ messageId: id });

  await expect(page.getByText('Ada: Oops')).toBeHidden();
});

test('a room that is left open overnight renames "Today"', async ({
  page,
  server,
}) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  await sendMessage(ada, room, 'Good night');
  await page.clock.install();
  await openAsMember(page, ben, path);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

  await page.clock.fastForward('24:00:00');

  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});
