import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../app/src/shell/app';
import { createFakeDevices } from './support/fake-devices';
import { startServerProcess } from './support/server-process';

let server;
beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

function renderApp() {
  render(<App devices={createFakeDevices()} serverUrl={server.url} />);
}

async function pressControl(role, name) {
  await userEvent.press((await screen.findAllByRole(role, { name }))[0]);
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function signUp(displayName) {
  const email = `${displayName.toLowerCase()}@books.example`;
  await pressControl('button', 'Sign in');
  await enterText('E-mail address', email);
  await pressControl('button', 'Send me a code');
  await enterText(
    'Sign-in code',
    await waitFor(() => server.readSignInCode(email)),
  );
  await enterText('Display name', displayName);
  await pressControl('button', 'Join');
  await pressControl('button', 'Skip');
}

/** Jest runs no layout engine, and the wheel waits for its size. */
function fireLayoutEvents() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 500 } };
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  )) {
    fireEvent(view, 'layout', { nativeEvent });
  }
}

test('the signed-out app shows Welcome', async () => {
  renderApp();

  expect(
    await screen.findByRole('button', { name: 'I have an invite' }),
  ).toBeOnTheScreen();
});

test('a new member adds a book, and it reaches the wheel and the server', async () => {
  renderApp();
  await signUp('Ada');

  await pressControl('button', 'Add a book');
  await enterText('Title, author or ISBN', 'Middlemarch');
  await pressControl('button', /Middlemarch/);
  await pressControl('radio', 'Pile');
  await pressControl('button', 'Add to my pile');
  await screen.findByRole('button', { name: 'Add a book' });
  fireLayoutEvents();

  expect(
    await screen.findByRole('button', {
      name: 'Middlemarch by George Eliot, pile 1 of 1, up next',
    }),
  ).toBeOnTheScreen();
});

test('the other tabs render for a signed-in member', async () => {
  renderApp();
  await signUp('Ben');

  for (const name of ['People', 'Rooms', 'Messages', 'Profile']) {
    await userEvent.press(await screen.findByLabelText(name));
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});
