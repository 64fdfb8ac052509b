import { suspendMember } from '../../server/src/features/moderation/suspensions';
import { createRoom, fetchBodies, sendMessage } from '../support/chat-helpers';
import { signInByEmail } from '../support/sign-in-helpers';
import { addBook } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { getMessage, getMessageInput } from './support/chat';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember, signIn } from './support/session';
import { getBook, openBook } from './support/wheel';

async function expectSignedOut(page) {
  await expect(page.getByText('I have an invite')).toBeVisible();
}

async function expectSessionEnded({ api }) {
  await expect
    .poll(() =>
      api.members.getCurrentMember.query().catch(({ message }) => message),
    )
    .toBe('Please sign in.');
}

/** Lists the keys of localStorage and of the app's IndexedDB store. */
function listStoredKeys(page) {
  return page.evaluate(async () => {
    const toPromise = (request) =>
      new Promise((resolve) => {
        request.onsuccess = () => resolve(request.result);
      });
    const database = await toPromise(indexedDB.open('book-lovers'));
    const store = database.transaction('items').objectStore('items');
    return [
      ...Object.keys(localStorage),
      ...(await toPromise(store.getAllKeys())),
    ];
  });
}

/** Starts reading "Emma" offline, and returns the member. */
async function openWithUnsentChange(page, server, setOffline) {
  const ada = await server.createMember('Ada');
  await addBook(ada, 'Emma', 'pile');
  await openAsMember(page, ada);
  await openBook(page, 'Emma');
  await setOffline(page, true);
  await pressButton(page, 'Start reading');
  await expect(getBook(page, 'Emma')).toHaveAccessibleName(/pending/);
  return ada;
}

async function confirmDeletion(page) {
  await pressButton(page, 'Delete my account');
  await expectAccessible(page);
  await pressButton(page, 'Delete for good');
  await expectSignedOut(page);
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
}

// A request that is in flight when the session ends gets a 401.
test.beforeEach(({ browserMonitor }) =>
  browserMonitor.allowConsoleError(/status of 401/),
);

test('sign-out ends the session on the server', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/profile');
  await pressButton(page, 'Sign out');
  await expectAccessible(page);

  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expectSignedOut(page);
  await expectSessionEnded(ada);
});

test('sign-out warns of unsent changes, then wipes the device', async ({
  page,
  server,
  setOffline,
}) => {
  await openWithUnsentChange(page, server, setOffline);
  await openTab(page, 'Profile');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    "You'll lose 1 unsent change",
  );
  await pressButton(page, 'Sign out anyway');

  await expectSignedOut(page);
  await expect
    .poll(() => listStoredKeys(page))
    .toEqual([expect.stringMatching(/^ended-session\//)]);
});

test('an offline sign-out ends the session on the next connection', async ({
  page,
  server,
  setOffline,
}) => {
  const ada = await openWithUnsentChange(page, server, setOffline);
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out anyway');
  await expectSignedOut(page);

  await setOffline(page, false);

  await expectSessionEnded(ada);
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
});

test('sign-out warns of a draft from before a restart', async ({
  page,
  server,
}) => {
  const { ada, room } = await createRoom(server);
  await openAsMember(page, ada, `/rooms/${room.id}`);
  await getMessageInput(page).fill('Half a thought');
  await expect
    .poll(() => listStoredKeys(page))
    .toContainEqual(expect.stringContaining('/draft/'));
  await page.goto('/profile');

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText(
    "You'll lose 1 message that you wrote but haven't sent.",
  );
});

test('an expired session keeps unsent changes for the next sign-in', async ({
  page,
  server,
  setOffline,
}) => {
  const ada = await openWithUnsentChange(page, server, setOffline);
  await ada.api.auth.endSession.mutate();
  await setOffline(page, false);
  await expectSignedOut(page);

  await signIn(page, server, ada.email);

  await expect(getBook(page, 'Emma')).toHaveAccessibleName(/reading now$/);
});

test('after deletion, room messages show as "former member"', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { ada, ben, room } = await createRoom(server);
  await sendMessage(ada, room, 'What an ending.');
  await openAsMember(page, ada, '/profile');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
  await expectAccessible(page);

  await confirmDeletion(page);

  const benPage = await openSecondBrowser(ben, `/rooms/${room.id}`);
  await expect(
    getMessage(benPage, 'former member: What an ending.'),
  ).toBeVisible();
});

test('"Also erase my room messages" removes them', async ({ page, server }) => {
  const { ada, ben, room } = await createRoom(server);
  await sendMessage(ada, room, 'What an ending.');
  await openAsMember(page, ada, '/profile/delete');

  await page
    .getByRole('checkbox', { name: 'Also erase my room messages' })
    .click();
  await confirmDeletion(page);

  expect(await fetchBodies(ben, room)).not.toContain('What an ending.');
});

test('deletion wipes the device', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await addBook(ada, 'Emma');
  await openAsMember(page, ada, '/profile/delete');

  await confirmDeletion(page);

  await expect.poll(() => listStoredKeys(page)).toEqual([]);
});

test("deletion wipes the member's other device when it reconnects", async ({
  page,
  server,
  setOffline,
}) => {
  const ada = await openWithUnsentChange(page, server, setOffline);
  await ada.api.members.deleteAccount.mutate({
    shouldEraseRoomMessages: false,
  });

  await setOffline(page, false);

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
});

test('Welcome explains a session that the server ended', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/terms');
  await ada.api.auth.endSession.mutate();

  await page.goto('/');

  await expect(page.getByText("You've been signed out.")).toBeVisible();
});

test('Welcome tells a suspended member whom to contact', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/terms');
  await suspendMember(server.context, ada.id);

  await page.goto('/');

  await expect(
    page.getByText(
      'This account is suspended. You can write to hello@books.example.',
    ),
  ).toBeVisible();
});

test('a member signs out their other devices and stays signed in', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  const { token } = await signInByEmail(server, ada.email);
  await openAsMember(page, { ...ada, token }, '/profile');

  await pressButton(page, 'Sign out other devices');
  await pressButton(page, 'Sign them out');

  await expectSessionEnded(ada);
  await page.reload();
  await expect(page.getByText(ada.email)).toBeVisible();
});
