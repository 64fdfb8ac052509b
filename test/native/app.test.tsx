import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PNG } from 'pngjs';
import { Platform } from 'react-native';
import {
  enterText,
  layOutWheel,
  listLayoutHandlers,
  openTab,
  pressAndroidBack,
  pressControl,
  scanBarcode,
  sendLayoutEvents,
} from './support/interactions';
import { launchApp, launchAsMember, signUp } from './support/phone';
import { server } from './support/server-process';

let ada;
let ben;
let bookId;

// Ada and Ben have both read one book. It is in Ada's five, and Ben has posted.
beforeAll(async () => {
  ada = await server.createMember('Ada');
  ben = await server.createMember('Ben');
  await server.addBook(ada, 'The Salt Road', 'shelf', { isInFive: true });
  ({ bookId } = await server.addBook(ben, 'The Salt Road'));
  await server.sendMessage(
    ben,
    { kind: 'room', id: bookId },
    'What an ending.',
  );
});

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
  await launchAsMember(ada);
  await screen.findByText('The Salt Road');

  for (const name of ['People', 'Rooms', 'Messages', 'Profile']) {
    await openTab(name);
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a switch has the label prop that native screen readers use', async () => {
  await launchAsMember(ada, 'profile');

  expect(await screen.findByLabelText('E-mail digest')).toHaveProp(
    'accessibilityLabel',
    'E-mail digest',
  );
});

test('a note is written in a sheet over the back of a book', async () => {
  await launchAsMember(ada);
  await layOutWheel();

  await pressControl('button', /^The Salt Road/);
  await pressControl('button', 'Edit note');
  await enterText('Your note', 'Read on the ferry.');
  await pressControl('button', 'Save note');

  expect(await screen.findByText('Read on the ferry.')).toBeOnTheScreen();
});

test('the list view ignores a late layout event of a row that a search removed', async () => {
  await launchAsMember(ada);
  await pressControl('button', 'Search this wheel');
  await screen.findAllByRole('button', { name: /^The Salt Road/ });
  const staleHandlers = listLayoutHandlers();
  await enterText('Search titles, authors and notes', 'zebra');
  await screen.findByText('No book matches');

  sendLayoutEvents(staleHandlers);

  expect(screen.getByText('No book matches')).toBeOnTheScreen();
});

test('the five is shared as a PNG card', async () => {
  await launchAsMember(ada, 'five');

  await pressControl('button', 'Share');
  await screen.findByText('The card carries your invite link.');
  await pressControl('button', 'Share card');

  const content = await new File(shareAsync.mock.lastCall[0]).bytes();
  const { width, height } = PNG.sync.read(Buffer.from(content));
  expect([width, height]).toEqual([1080, 1350]);
});

test("a room shows another member's message", async () => {
  await launchAsMember(ada, `rooms/${bookId}`);

  expect(
    await screen.findByRole('button', { name: 'Ben: What an ending.' }),
  ).toBeOnTheScreen();
});

test("a shared book on another member's wheel turns round", async () => {
  await launchAsMember(ada, `people/${ben.id}`);
  await pressControl('radio', 'Their wheel');
  await layOutWheel();

  await pressControl('button', /^The Salt Road.*shared$/);

  expect(await screen.findByText('On their shelf')).toBeOnTheScreen();
});

test('a scanned ISBN opens its book', async () => {
  await launchAsMember(ada, 'scan');

  await scanBarcode('9780679783268');

  expect(await screen.findByText('Jane Austen')).toBeOnTheScreen();
});
