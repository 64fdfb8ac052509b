import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { useCameraPermissions } from 'expo-camera';
import { Image } from 'expo-image';
import {
  enterText,
  layOutWheel,
  openTab,
  pressControl,
} from './support/interactions';
import {
  launchAsMember,
  setAirplaneMode,
  setPickedFile,
  signUp,
} from './support/phone';
import { server } from './support/server-process';

function findButton(name) {
  return screen.findByRole('button', { name });
}

function getDateDaysAgo(dayCount) {
  return lightFormat(subDays(new Date(), dayCount), 'yyyy-MM-dd');
}

async function expectServerTitles(member, section, expectedTitles) {
  await waitFor(async () => {
    const wheel = await server.fetchWheel(member);
    expect(wheel[section].map(({ book }) => book.title)).toEqual(
      expectedTitles,
    );
  });
}

test('acceptance 1: a new account sees the empty wheel and "+"', async () => {
  await signUp('Cleo');

  await pressControl('button', 'Skip');
  await layOutWheel();

  expect(
    await screen.findByText('Your wheel is empty — add a book.'),
  ).toBeOnTheScreen();
  expect(await findButton('Add a book')).toBeOnTheScreen();
});

test('acceptance 2: a book added by ISBN to reading is in the centre with its cover', async () => {
  await launchAsMember(await server.createMember());

  await pressControl('button', 'Add a book');
  await enterText('Title, author or ISBN', '978-0-679-78326-8');
  await pressControl('button', /^Pride and Prejudice/);
  await pressControl('radio', 'Reading');
  await pressControl('button', 'Add to reading');
  await layOutWheel();

  const book = await findButton(
    /^Pride and Prejudice by Jane Austen, reading now/,
  );
  expect(within(book).UNSAFE_getByType(Image).props.recyclingKey).toBe(
    'bundled:austen-pride-and-prejudice.webp',
  );
});

test('acceptance 3: a 61-day-old pile book prompts, and "Already read" shelves it', async () => {
  const member = await server.createMember();
  await server.addBook(member, 'Ash', 'pile', {
    addedAt: subDays(new Date(), 61),
  });
  await launchAsMember(member);

  await pressControl('button', 'Already read');

  await expectServerTitles(member, 'shelf', ['Ash']);
});

test('acceptance 4: a sixth book asks for a swap and takes the chosen slot', async () => {
  const member = await server.createMember();
  await server.addBooks(
    member,
    ['Ash', 'Birch', 'Cedar', 'Dock', 'Elm'],
    'shelf',
    { isInFive: true },
  );
  await server.addBook(member, 'Fern', 'reading');
  await launchAsMember(member);
  await layOutWheel();

  await pressControl('button', /^Fern by/);
  await pressControl('button', 'Add to five');
  await screen.findByRole('heading', { name: 'Swap with which?' });
  await pressControl('button', 'Slot 3: Cedar');

  await expectServerTitles(member, 'five', [
    'Ash',
    'Birch',
    'Fern',
    'Dock',
    'Elm',
  ]);
});

test('acceptance 5: Message is disabled with one shared book, and enabled with two', async () => {
  const member = await server.createMember();
  const other = await server.createMember();
  await server.addBooks(other, ['Gorse', 'Hazel']);
  await server.addBook(member, 'Gorse');
  await launchAsMember(member, `people/${other.id}`);
  expect(await screen.findByText(/when you share two books/)).toBeOnTheScreen();
  expect(await findButton('Message')).toBeDisabled();

  await server.addBook(member, 'Hazel');
  await launchAsMember(member, `people/${other.id}`);

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Message' })).toBeEnabled(),
  );
});

test('acceptance 6: with the book only on the pile, its room has no input box', async () => {
  const member = await server.createMember();
  const { bookId } = await server.addBook(member, 'Ivy', 'pile');

  await launchAsMember(member, `rooms/${bookId}`);

  expect(
    await screen.findByText(/Start the book to join in/),
  ).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('')).toBeNull();
});

test('acceptance 7: "Take to my pile" puts the book last, with an estimate', async () => {
  const member = await server.createMember();
  const other = await server.createMember();
  await server.addBook(other, 'Juniper');
  await server.addBooks(member, ['Kelp', 'Larch'], 'pile');
  await launchAsMember(member, `people/${other.id}`);
  await layOutWheel();

  await pressControl('button', /^Juniper by/);
  await pressControl('button', 'Take to my pile');
  await pressControl('button', 'Back');
  await openTab('My wheel');
  await layOutWheel();

  expect(
    await findButton('Juniper by Test Author, pile 3 of 3, in about 6 weeks'),
  ).toBeOnTheScreen();
});

test('acceptance 8: after reads of 14, 21 and 28 days, pile position 2 is "in about 6 weeks"', async () => {
  const member = await server.createMember();
  for (const dayCount of [14, 21, 28]) {
    await server.addBook(member, `Read in ${dayCount}`, 'shelf', {
      startedOn: getDateDaysAgo(10 + dayCount),
      finishedOn: getDateDaysAgo(10),
    });
  }
  await server.addBook(member, 'Maple', 'reading');
  await server.addBooks(member, ['Nettle', 'Oak'], 'pile');

  await launchAsMember(member);
  await layOutWheel();

  expect(
    await findButton('Oak by Test Author, pile 2 of 2, in about 6 weeks'),
  ).toBeOnTheScreen();
});

test('acceptance 9: a file of 10 rows with 2 owned books adds 8 and skips 2', async () => {
  const titles = Array.from({ length: 10 }, (_, index) => `Story ${index + 1}`);
  const member = await server.createMember();
  await server.addBooks(member, titles.slice(0, 2));
  setPickedFile(
    'books.csv',
    [
      'Title,Author,Exclusive Shelf',
      ...titles.map((title) => `${title},Test Author,to-read`),
    ].join('\n'),
  );
  await launchAsMember(member, 'import');

  await pressControl('button', 'Choose a CSV file');
  await pressControl('button', 'Import selected');

  expect(
    await screen.findByRole('heading', { name: '8 books added' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/2 skipped/)).toBeOnTheScreen();
});

test('acceptance 10: an add in airplane mode is pending until the connection returns', async () => {
  const member = await server.createMember();
  await launchAsMember(member);
  await layOutWheel();
  await screen.findByText('Your wheel is empty — add a book.');
  setAirplaneMode(true);

  await pressControl('button', 'Add a book');
  await enterText('Title, author or ISBN', 'Middlemarch');
  await pressControl('button', /^Middlemarch/);
  await pressControl('radio', 'Pile');
  await pressControl('button', 'Add to my pile');
  await layOutWheel();
  expect(await findButton(/^Middlemarch.*pending$/)).toBeOnTheScreen();
  setAirplaneMode(false);

  expect(await findButton(/^Middlemarch.*up next$/)).toBeOnTheScreen();
  await expectServerTitles(member, 'pile', ['Middlemarch']);
});

test('acceptance 11: the next weekly digest lists a shelved book once', async () => {
  const member = await server.createMember();
  await server.addBook(member, 'Poplar');
  await launchAsMember(member, 'profile');
  fireEvent(await screen.findByLabelText('E-mail digest'), 'valueChange', true);
  await waitFor(async () => {
    const { digest } = await server.runQuery(
      member,
      'members',
      'getCurrentMember',
    );
    expect(digest).toEqual({ isEnabled: true, frequency: 'weekly' });
  });

  await server.addBook(await server.createMember('Ben'), 'Poplar');
  await server.sendDigestsAfter(millisecondsInWeek);
  await server.sendDigestsAfter(2 * millisecondsInWeek);

  const mails = await server.listMails(member.email);
  expect(mails.map(({ text }) => text.match(/.*Poplar.*/g))).toEqual([
    ['Ben shelved “Poplar”.'],
  ]);
});

test('acceptance 12: with the camera denied, Scan shows the ISBN field', async () => {
  const denial = { granted: false, canAskAgain: false, status: 'denied' };
  useCameraPermissions.mockReturnValue([
    denial,
    async () => denial,
    async () => denial,
  ]);
  await launchAsMember(await server.createMember(), 'add');

  await pressControl('button', /^Scan/);

  expect(await screen.findByText(/The camera is off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('ISBN')).toBeOnTheScreen();
});
