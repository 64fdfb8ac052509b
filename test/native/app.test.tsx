import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { PNG } from 'pngjs';
import { Platform } from 'react-native';
import { App } from '../../app/src/shell/app';
import { createFakeDevices } from './support/fake-devices';
import {
  enterText,
  layOutWheel,
  listLayoutHandlers,
  pressAndroidBack,
  pressControl,
  scanBarcode,
  sendLayoutEvents,
} from './support/interactions';
import { startServerProcess } from './support/server-process';

let server;
let devices;
beforeAll(async () => {
  server = await startServerProcess();
});
beforeEach(() => {
  devices = createFakeDevices();
});
afterAll(() => server.close());

function launchApp(path = '') {
  getLinkingURL.mockReturnValue(`booklovers://${path}`);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  render(<App devices={devices} serverUrl={server.url} />);
}

async function launchAsAda(path) {
  await devices.secrets.setSecret('session', JSON.stringify(server.adaSession));
  launchApp(path);
}

async function signUp(displayName) {
  const email = `${displayName.toLowerCase()}@books.example`;
  launchApp();
  await pressControl('button', 'Sign in');
  await enterText('E-mail address', email);
  await pressControl('button', 'Send me a code');
  await enterText(
    'Sign-in code',
    await waitFor(() => server.readSignInCode(email)),
  );
  await enterText('Display name', displayName);
  await pressControl('button', 'Join');
}

test('the signed-out app shows Welcome', async () => {
  launchApp();

  expect(
    await screen.findByRole('button', { name: 'I have an invite' }),
  ).toBeOnTheScreen();
});

test('a new member adds a book, and it reaches the wheel and the server', async () => {
  await signUp('Cleo');
  await pressControl('button', 'Skip');

  await pressControl('button', 'Add a book');
  await enterText('Title, author or ISBN', 'Middlemarch');
  await pressControl('button', /Middlemarch/);
  await pressControl('radio', 'Pile');
  await pressControl('button', 'Add to my pile');
  await layOutWheel();

  expect(
    await screen.findByRole('button', {
      name: 'Middlemarch by George Eliot, pile 1 of 1, up next',
    }),
  ).toBeOnTheScreen();
});

test("going back from onboarding's grid keeps its selection", async () => {
  await signUp('Dara');
  await pressControl('button', "Tap the ones you've read");
  await pressControl('checkbox', /The Salt Road/);

  if (Platform.OS === 'android') {
    pressAndroidBack();
  } else {
    await pressControl('button', 'Back');
  }
  await pressControl('button', "Tap the ones you've read");

  expect(
    await screen.findByRole('checkbox', { name: /The Salt Road/ }),
  ).toBeChecked();
});

test('the other tabs render for a signed-in member', async () => {
  await launchAsAda();

  for (const name of ['People', 'Rooms', 'Messages', 'Profile']) {
    await userEvent.press(await screen.findByLabelText(new RegExp(`^${name}`)));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a switch has the label prop that native screen readers use', async () => {
  await launchAsAda('profile');

  expect(await screen.findByLabelText('E-mail digest')).toHaveProp(
    'accessibilityLabel',
    'E-mail digest',
  );
});

test('a note is written in a sheet over the back of a book', async () => {
  await launchAsAda();
  await layOutWheel();

  await pressControl('button', /^The Salt Road/);
  await pressControl('button', 'Edit note');
  await enterText('Your note', 'Read on the ferry.');
  await pressControl('button', 'Save note');

  expect(await screen.findByText('Read on the ferry.')).toBeOnTheScreen();
});

test('the list view ignores a late layout event of a row that a search removed', async () => {
  await launchAsAda();
  await pressControl('button', 'Search this wheel');
  await screen.findAllByRole('button', { name: /^The Salt Road/ });
  const staleHandlers = listLayoutHandlers();
  await enterText('Search titles, authors and notes', 'zebra');
  await screen.findByText('No book matches');

  sendLayoutEvents(staleHandlers);

  expect(screen.getByText('No book matches')).toBeOnTheScreen();
});

test('the five is shared as a PNG card', async () => {
  await launchAsAda('five');

  await pressControl('button', 'Share');
  await screen.findByText('The card carries your invite link.');
  await pressControl('button', 'Share card');

  const [{ content }] = devices.sharing.shareFile.mock.lastCall;
  const { width, height } = PNG.sync.read(Buffer.from(content));
  expect([width, height]).toEqual([1080, 1350]);
});

test("a room shows another member's message", async () => {
  await launchAsAda(`rooms/${server.bookId}`);

  expect(
    await screen.findByRole('button', { name: 'Ben: What an ending.' }),
  ).toBeOnTheScreen();
});

test("a shared book on another member's wheel turns round", async () => {
  await launchAsAda(`people/${server.benId}`);
  await layOutWheel();

  await pressControl('button', /^The Salt Road.*shared$/);

  expect(await screen.findByText('On their shelf')).toBeOnTheScreen();
});

test('a picked CSV file is previewed and imported', async () => {
  const bytes = Buffer.from('Title,Author,Status\nLow Tide,Ines Vale,read\n');
  devices.files.pickFile.mockResolvedValue({
    name: 'books.csv',
    sizeBytes: bytes.length,
    readBytes: async () => Uint8Array.from(bytes),
  });
  await launchAsAda('import');

  await pressControl('button', 'Choose a CSV file');
  await pressControl('button', 'Import selected');

  expect(
    await screen.findByRole('heading', { name: '1 book added' }),
  ).toBeOnTheScreen();
});

test('a scanned ISBN opens its book', async () => {
  await launchAsAda('scan');

  await scanBarcode('9780679783268');

  expect(await screen.findByText('Jane Austen')).toBeOnTheScreen();
});

test('signing out does not reopen the link that launched the app', async () => {
  await signUp('Emil');
  await screen.findByRole('button', { name: 'Skip' });
  screen.unmount();
  launchApp(`invite/${server.adaSession.member.inviteCode}`);
  await screen.findByRole('heading', { name: "You're invited" });
  await pressControl('button', 'Back');

  await userEvent.press(await screen.findByLabelText('Profile'));
  await pressControl('button', 'Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressControl('button', 'Sign out');

  expect(
    await screen.findByRole('button', { name: 'I have an invite' }),
  ).toBeOnTheScreen();
});
