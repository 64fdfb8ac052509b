import { screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import {
  enterText,
  layOutWheel,
  pressControl,
  signOut,
} from './support/interactions';
import {
  launchApp,
  launchAsMember,
  receiveLink,
  restartProcess,
  setAirplaneMode,
  setAppState,
  setPickedFile,
  signIn,
} from './support/phone';
import { deleteStore, keychain, sqliteModule } from './support/phone-modules';
import { server } from './support/server-process';

async function createReader(options = {}) {
  const member = await server.createMember();
  const { bookId } = await server.addBook(
    member,
    `Salt ${member.inviteCode}`,
    'reading',
    options,
  );
  return { member, room: { kind: 'room', id: bookId } };
}

async function expectRoomBodies(member, channel, expectedBodies) {
  await waitFor(async () => {
    const { messages } = await server.runQuery(member, 'chat', 'listMessages', {
      channel,
    });
    expect(messages.map(({ body }) => body)).toEqual(expectedBodies);
  });
}

/** Sends a message, and suspends the app while its request is under way. */
async function sendWhileSuspending({ isDelivered }) {
  let rejectRequest;
  await enterText('Message', 'Half way through.');
  globalThis.fetch = async (url, options) => {
    if (!String(url).includes('chat.sendMessage')) {
      return globalThis.nodeFetch(url, options);
    }
    if (isDelivered) {
      await globalThis.nodeFetch(url, options);
    }
    return new Promise((_resolve, reject) => {
      rejectRequest = reject;
    });
  };
  await pressControl('button', 'Send');
  await waitFor(() => expect(rejectRequest).toBeDefined());
  setAppState('background');
  rejectRequest(new TypeError('Network request failed'));
}

describe('the background', () => {
  test('a send whose reply is cut off is stored once', async () => {
    const { member, room } = await createReader();
    await launchAsMember(member, `rooms/${room.id}`);
    await sendWhileSuspending({ isDelivered: true });

    setAirplaneMode(false);
    setAppState('active');
    await enterText('Message', 'Finished.');
    await pressControl('button', 'Send');

    await expectRoomBodies(member, room, ['Half way through.', 'Finished.']);
  });

  test('a send that the system ends goes out at the next launch', async () => {
    const { member, room } = await createReader();
    await launchAsMember(member, `rooms/${room.id}`);
    await sendWhileSuspending({ isDelivered: false });

    const devices = restartProcess();
    setAirplaneMode(false);
    setAppState('active');
    launchApp('', devices);

    await expectRoomBodies(member, room, ['Half way through.']);
  });

  test('an offline change is still pending after a restart', async () => {
    const { member } = await createReader();
    await launchAsMember(member);
    await layOutWheel();
    await pressControl('button', /^Salt.* by /);
    setAirplaneMode(true);
    await pressControl('button', 'Move to pile');
    await screen.findByRole('button', { name: 'Undo' });

    launchApp();
    await layOutWheel();

    expect(
      await screen.findByRole('button', {
        name: /^Salt.*pile 1 of 1.*pending$/,
      }),
    ).toBeOnTheScreen();
  });
});

describe('links', () => {
  test("a link on the server's address opens its screen while the app runs", async () => {
    await launchAsMember(await server.createMember());
    await screen.findByRole('button', { name: 'Add a book' });

    receiveLink(`${server.url}/books/austen-emma`);

    expect(await screen.findByText(/Jane Austen/)).toBeOnTheScreen();
  });

  test('a link opened while signed out opens after signing in', async () => {
    const { email } = await server.createMember();
    launchApp('books/austen-emma');

    await signIn(email);

    expect(await screen.findByText(/Jane Austen/)).toBeOnTheScreen();
  });

  test.each(['at launch', 'while running'])(
    'an invite received %s does not reopen after signing out',
    async (moment) => {
      const path = `invite/${(await server.createMember()).inviteCode}`;
      await launchAsMember(
        await server.createMember(),
        moment === 'at launch' ? path : '',
      );
      if (moment === 'while running') {
        await screen.findByRole('button', { name: 'Add a book' });
        receiveLink(`booklovers://${path}`);
      }
      await screen.findByRole('heading', { name: "You're invited" });
      await pressControl('button', 'Back');

      await signOut();

      expect(
        screen.getByRole('button', { name: 'I have an invite' }),
      ).toBeOnTheScreen();
    },
  );
});

describe('private data', () => {
  test('signing out wipes the store, the session and a shared file', async () => {
    const { member } = await createReader({ note: 'Private.', isInFive: true });
    const devices = await launchAsMember(member, 'five/share');
    await screen.findByText('The card carries your invite link.');
    await pressControl('button', 'Share card');
    const sharedFile = new File(shareAsync.mock.lastCall[0]);
    expect(sharedFile.exists).toBe(true);
    await pressControl('button', 'Back');
    await pressControl('button', 'Back');

    await signOut();

    await waitFor(async () =>
      expect(await devices.storage.listItems('member/')).toEqual([]),
    );
    expect([keychain.has('session'), sharedFile.exists]).toEqual([
      false,
      false,
    ]);
  });

  test("a picked file is deleted if it is iOS's copy, and kept if it is Android's original", async () => {
    const devices = restartProcess();
    const { uri } = setPickedFile('books.csv', 'Title');
    await devices.files.pickFile();

    await devices.clearCaches();

    expect(new File(uri).exists).toBe(Platform.OS === 'android');
    expect(new Directory(Paths.cache, 'member-files').exists).toBe(false);
  });

  test('an export that version 0.1 left in the cache is deleted at launch', () => {
    const file = new File(Paths.cache, 'book-lovers-2026-12-01.json');
    file.create();

    restartProcess();

    expect(file.exists).toBe(false);
  });

  test('a reinstall discards the session that the keychain kept', async () => {
    await restartProcess().secrets.setSecret('session', 'token');
    deleteStore();

    expect(await restartProcess().secrets.getSecret('session')).toBeNull();
    expect(keychain.has('session')).toBe(false);
  });

  test("an update keeps version 0.1's session, now for this device only", async () => {
    const devices = restartProcess();
    keychain.set('session', { value: 'token' });
    await devices.storage.writeItems([['member/1/wheel/checkpoint', '{}']]);

    expect(await devices.secrets.getSecret('session')).toBe('token');
    expect(keychain.get('session').keychainAccessible).toBe('thisDeviceOnly');
  });
});

test('the catalogue is opened once, however often members sign in', async () => {
  const devices = restartProcess();

  await devices.openCatalogueDatabase();
  await devices.openCatalogueDatabase();

  expect(sqliteModule.openDatabaseAsync).toHaveBeenCalledTimes(1);
});
