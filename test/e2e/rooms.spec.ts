import { sendMessage } from '../support/chat-helpers';
import { addBook, addBooks } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import {
  createSaltRoadRoom,
  getMessage,
  getMessageInput,
  setProgress,
  submitMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test('acceptance 6: with the book only on the pile, its room is read-only with no input box', async ({
  page,
  server,
}) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server, 'pile');
  await sendMessage(ada, room, 'What a first chapter');

  await openAsMember(page, ben, path);

  await expect(getMessage(page, 'Ada: What a first chapter')).toBeVisible();
  await expect(page.getByText('Start the book to join in.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectAccessible(page);
});

test('starting the book from its preview opens the room for posting', async ({
  page,
  server,
}) => {
  const { ben, room, path } = await createSaltRoadRoom(server, 'pile');
  await openAsMember(page, ben, path);

  await pressButton(page, 'Start reading');

  await expect(getMessageInput(page)).toBeVisible();
  await expect
    .poll(() => ben.api.chat.getRoom.query({ bookId: room.id }))
    .toMatchObject({ access: 'full' });
});

test('two browsers talk live in a room', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { ada, ben, path } = await createSaltRoadRoom(server);
  await openAsMember(page, ada, path);
  const benPage = await openSecondBrowser(ben, path);
  await expect(benPage.getByText('1 other reader')).toBeVisible();

  await submitMessage(page, 'That <b>ending</b>!');
  await expect(getMessage(benPage, 'Ada: That <b>ending</b>!')).toHaveText(
    'That <b>ending</b>!',
  );
  await submitMessage(benPage, 'I know');

  await expect(getMessage(page, 'Ben: I know')).toBeVisible();
  await expectAccessible(page);
});

test('an empty room offers an opening question as the draft', async ({
  page,
  server,
}) => {
  const { ben, path } = await createSaltRoadRoom(server);
  await openAsMember(page, ben, path);

  await pressButton(page, 'Ask the room');

  await expect(getMessageInput(page)).toHaveValue(/^(Wh|How).+\?$/);
  await expectAccessible(page);
});

test("a private book's composer says what posting reveals", async ({
  page,
  server,
}) => {
  const { ben, path } = await createSaltRoadRoom(server, 'shelf', {
    isPrivate: true,
  });

  await openAsMember(page, ben, path);

  await expect(
    page.getByText('Posting here shows that you have it.'),
  ).toBeVisible();
});

test('a marked spoiler stays folded until the reader gets that far', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { ada, ben, path } = await createSaltRoadRoom(server, 'reading');
  await openAsMember(page, ben, path);
  const adaPage = await openSecondBrowser(ada, path);

  await pressButton(adaPage, 'Mark as a spoiler');
  await expectAccessible(adaPage);
  await adaPage.getByRole('radio', { name: 'The first half' }).click();
  await submitMessage(adaPage, 'The guide is her brother');
  await expect(
    getMessage(page, 'Ada: Spoiler for the first half. Show'),
  ).toBeVisible();
  expect(await page.content()).not.toContain('her brother');

  await setProgress(page, 50);
  await expect(getMessage(page, 'Ada: The guide is her brother')).toBeVisible();
});

test('a spoiler is hidden in the rooms list, and "Show" unfolds it in the room', async ({
  page,
  server,
}) => {
  const { ada, ben, room } = await createSaltRoadRoom(server, 'reading');
  await sendMessage(ada, room, 'They never arrive', { spoilerPercent: 100 });
  await openAsMember(page, ben, '/rooms');

  await page.getByText('Ada: Spoiler for the ending').click();
  await getMessage(page, 'Ada: Spoiler for the ending. Show').click();

  await expect(getMessage(page, 'Ada: They never arrive')).toBeVisible();
});

test('reading a room clears its unread count on the row and the tab', async ({
  page,
  server,
}) => {
  const { ada, ben, room } = await createSaltRoadRoom(server);
  await sendMessage(ada, room, 'One');
  await sendMessage(ada, room, 'Two');
  await openAsMember(page, ben, '/rooms');
  await expect(
    page.getByRole('tab', { name: 'Rooms, 1 unread' }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Salt Road, 2 unread' }).click();
  await expect(getMessage(page, 'Ada: Two')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(
    page.getByRole('button', { name: 'Salt Road, Ada: Two' }),
  ).toBeVisible();
  await expect(
    page.getByRole('tab', { name: 'Rooms', exact: true }),
  ).toBeVisible();
});

test('search narrows the rooms list', async ({ page, server }) => {
  const { ben } = await createSaltRoadRoom(server);
  await addBook(ben, 'Winter Orchard');
  await openAsMember(page, ben, '/rooms');
  const rows = page.getByRole('button', { name: 'Test Author' });
  await expect(rows).toHaveCount(2);

  await page.getByRole('searchbox').fill('orch');

  await expect(rows).toHaveText([/Winter Orchard/]);
});

test('quiet rooms are folded away, and search also finds a pile preview', async ({
  page,
  server,
}) => {
  const { ben } = await createSaltRoadRoom(server);
  await addBooks(ben, ['Alder', 'Birch', 'Cedar', 'Damson']);
  await addBook(
    ben,
    { title: 'Thérèse Revisited', authors: ['Émile Zola'] },
    'pile',
  );
  await openAsMember(page, ben, '/rooms');
  const rows = page.getByRole('button', { name: 'Test Author' });
  await expect(rows).toHaveText([/Salt Road.*You and 1 other/]);

  await page.getByRole('button', { name: 'Show 4 quiet rooms' }).click();
  await expect(rows).toHaveCount(5);
  await page.getByRole('searchbox').fill('ZOLA ther');

  await expect(
    page.getByRole('button', {
      name: 'Thérèse Revisited, Émile Zola, Preview',
    }),
  ).toBeVisible();
});

test("blocking from a message removes its author's messages", async ({
  page,
  server,
}) => {
  const { ada, ben, room, path } = await createSaltRoadRoom(server);
  await sendMessage(ada, room, 'Buy my novel');
  await openAsMember(page, ben, path);

  await getMessage(page, 'Ada: Buy my novel').click();
  await expectAccessible(page);
  await pressButton(page, 'Block');
  await expect(page.getByText('Block Ada?')).toBeVisible();
  await pressButton(page, 'Block');

  await expect(page.getByText('No other readers yet')).toBeVisible();
  await expect(page.getByText('Buy my novel')).toHaveCount(0);
});

test('the room of a book that is not on the wheel offers Add book', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/status of 404/);
  const { bookId } = await addBook(await server.createMember(), 'Salt Road');
  await openAsMember(page, await server.createMember(), `/rooms/${bookId}`);
  await expect(page.getByText('Add the book to join in')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Add a book');

  await expect(page).toHaveURL('/add?target=reading');
});
