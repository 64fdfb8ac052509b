import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import {
  dragGesture,
  enterText,
  layOutWheel,
  openTab,
  pressControl,
} from './support/interactions';
import { launchAsMember, setAirplaneMode } from './support/phone';
import { server } from './support/server-process';

/** Two members who have both read two books that nobody else has. */
async function createPair(otherName) {
  const member = await server.createMember();
  const other = await server.createMember(otherName);
  const titles = [`${otherName}'s Ash`, `${otherName}'s Birch`];
  const [{ bookId }] = await server.addBooks(member, titles, 'shelf', {
    rating: 5,
  });
  await server.addBooks(other, titles, 'shelf', { rating: 5 });
  return { member, other, room: { kind: 'room', id: bookId } };
}

async function expectServerWheel(member, expectedWheel) {
  await waitFor(async () =>
    expect(await server.fetchWheel(member)).toMatchObject(expectedWheel),
  );
}

test('finishing a book saves its stars and review', async () => {
  const member = await server.createMember();
  await server.addBook(member, 'Cedar', 'reading');
  await launchAsMember(member);
  await layOutWheel();

  await pressControl('button', /^Cedar by/);
  await pressControl('button', 'Mark read');
  await enterText('Your review', 'The keeper did it.');
  await pressControl('button', '4 stars');
  await pressControl('button', 'Done');

  await expectServerWheel(member, {
    shelf: [{ rating: 4, review: 'The keeper did it.' }],
  });
});

test('the bundled catalogue forgives a slip', async () => {
  await launchAsMember(await server.createMember(), 'add');
  await screen.findByLabelText('Title, author or ISBN');
  setAirplaneMode(true);

  await enterText('Title, author or ISBN', 'Pride and Prejudise');

  expect(
    await screen.findByRole('button', { name: /^Pride and Prejudice/ }),
  ).toBeOnTheScreen();
});

test('a suggestion is added to the pile', async () => {
  const { member, other } = await createPair('Bea');
  await server.addBook(
    other,
    { title: 'Low Tide', authors: ['Ines Vale'] },
    'shelf',
    { rating: 5 },
  );
  await launchAsMember(member, 'people/suggestions');

  await pressControl('button', /Low Tide.*pile|pile.*Low Tide/);

  await expectServerWheel(member, { pile: [{ book: { title: 'Low Tide' } }] });
});

test('a long press on a message opens the menu with its reactions', async () => {
  const { member, other, room } = await createPair('Cleo');
  await server.sendMessage(other, room, 'What an ending.');
  await launchAsMember(member, `rooms/${room.id}`);

  await userEvent.longPress(
    await screen.findByRole('button', { name: 'Cleo: What an ending.' }),
  );
  await pressControl('button', 'Agree');

  expect(
    await screen.findByRole('button', { name: /^Agree: 1/ }),
  ).toBeOnTheScreen();
});

test('a swipe on a message starts a reply', async () => {
  const { member, other, room } = await createPair('Dara');
  await server.sendMessage(other, room, 'What an ending.');
  await launchAsMember(member, `rooms/${room.id}`);
  await screen.findByLabelText('Message');

  dragGesture(await screen.findByText('What an ending.'), {
    translationX: -70,
  });

  expect(await screen.findByText(/Replying to Dara/)).toBeOnTheScreen();
});

test('a reading group is started from a conversation', async () => {
  const { member, other } = await createPair('Emil');
  await server.addBook(member, 'Night Ferry', 'reading');
  await launchAsMember(member, `messages/${other.id}`);

  await pressControl('button', 'Read a book together');
  await pressControl('button', 'Choose a book');
  await pressControl('button', /Night Ferry/);
  await screen.findByRole('checkbox', { name: /Emil/, checked: true });
  await pressControl('button', 'Start the group');

  await waitFor(async () =>
    expect(
      await server.runQuery(other, 'chat', 'listGroups', {}),
    ).toMatchObject([{ book: { title: 'Night Ferry' } }]),
  );
});

test('pulling Activity loads what has happened since', async () => {
  const { member, other } = await createPair('Finn');
  await server.runMutation(member, 'activity', 'followMember', {
    memberId: other.id,
  });
  await launchAsMember(member, 'people/activity');
  await screen.findAllByText(/loved/);
  await server.addBook(other, 'Glass Harbour', 'reading');

  await act(async () =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
  );

  expect(await screen.findByText(/started.*Glass Harbour/)).toBeOnTheScreen();
});

test('a second tap on a tab scrolls it to the top', async () => {
  await launchAsMember(await server.createMember(), 'profile');
  await screen.findByRole('button', { name: 'Sign out' });
  ScrollView.prototype.scrollTo.mockClear();

  await openTab('Profile');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
      y: 0,
      animated: true,
    }),
  );
});

test('a sheet that is dragged down closes', async () => {
  await launchAsMember(await server.createMember(), 'profile');
  await pressControl('button', 'Sign out');

  dragGesture(await screen.findByText('Sign out?'), { translationY: 300 });

  await waitFor(() => expect(screen.queryByText('Sign out?')).toBeNull());
});
