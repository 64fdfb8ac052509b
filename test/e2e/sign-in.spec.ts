import { millisecondsInMinute } from 'date-fns/constants';
import { getIncorrectCode, readSignInCode } from '../support/sign-in-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import {
  acceptTerms,
  chooseName,
  enterCode,
  openAsMember,
  signIn,
  signUp,
  submitEmail,
} from './support/session';

const EMAIL = 'ada@books.example';
const NAME_HEADING = 'What shall we call you?';
const WELCOME_HEADING = 'Meet people through the books you love';

test('acceptance 1: a new account sees the empty wheel and "+"', async ({
  page,
  server,
}) => {
  await signUp(page, server, 'Ada');

  await pressButton(page, 'Skip');

  await expect(
    page.getByText('Your wheel is empty — add a book.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add a book', exact: true }),
  ).toBeVisible();
});

test('every sign-up screen is accessible', async ({ page, server }) => {
  await page.goto('/');
  await expect(page.getByText(WELCOME_HEADING)).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Sign in');
  await expectAccessible(page);

  const code = await submitEmail(page, server, EMAIL);
  await expectAccessible(page);

  await enterCode(page, code);
  await expect(page.getByText(NAME_HEADING)).toBeVisible();
  await expectAccessible(page);

  await chooseName(page, 'Ada');
  await expect(
    page.getByRole('heading', { name: 'Start your wheel' }),
  ).toBeVisible();
  await expectAccessible(page);
});

test('sign-up shows the house rules and the contact address', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signIn(page, server, EMAIL);

  await expect(page.getByText('Mark your spoilers')).toBeVisible();
  await expect(page.getByText('hello@books.example')).toBeVisible();
});

test('a wrong code stays on Sign-in and can be corrected', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/400.*auth\.verifyCode/);
  await page.goto('/sign-in');
  const code = await submitEmail(page, server, EMAIL);

  await enterCode(page, getIncorrectCode(code));
  await expect(page.getByRole('alert')).toHaveText(
    "That code isn't right. Check the latest mail and try again.",
  );
  await enterCode(page, code);

  await expect(page.getByText(NAME_HEADING)).toBeVisible();
});

test('an expired code can be replaced by a new one', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/400.*auth\.verifyCode/);
  await page.goto('/sign-in');
  const expiredCode = await submitEmail(page, server, EMAIL);
  server.clock.advanceTime(11 * millisecondsInMinute);
  await enterCode(page, expiredCode);
  await expect(page.getByRole('alert')).toContainText('That code has expired.');

  await pressButton(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, readSignInCode(server, EMAIL));

  await expect(page.getByText(NAME_HEADING)).toBeVisible();
});

test('the code step survives a reload', async ({ page, server }) => {
  await page.goto('/sign-in');
  const code = await submitEmail(page, server, EMAIL);

  await page.reload();
  await enterCode(page, code);

  await expect(page.getByText(NAME_HEADING)).toBeVisible();
});

test('a mistyped address can be changed', async ({ page, server }) => {
  await page.goto('/sign-in');
  await submitEmail(page, server, 'typo@books.example');

  await pressButton(page, 'Change address');
  await expect(page.getByRole('textbox')).toHaveValue('typo@books.example');
  await enterCode(page, await submitEmail(page, server, EMAIL));

  await expect(page.getByText(NAME_HEADING)).toBeVisible();
});

test("the browser's Back leads from Sign-in to Welcome", async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Sign in');
  await expect(page).toHaveURL('/sign-in');

  await page.goBack();

  await expect(page.getByText(WELCOME_HEADING)).toBeVisible();
});

test('a taken name is refused beside its field', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/409.*members\.updateProfile/);
  await server.createMember('Ada');
  await page.goto('/');
  await signIn(page, server, EMAIL);

  await chooseName(page, 'ADA');

  await expect(page.getByRole('alert')).toHaveText(
    'That name is taken. Please choose another.',
  );
});

test('a returning member lands on My wheel', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await page.goto('/');

  await signIn(page, server, ada.email);

  await expect(
    page.getByRole('tab', { name: 'My wheel', selected: true }),
  ).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a member stays signed in and on their screen after a reload', async ({
  page,
  server,
}) => {
  await signUp(page, server, 'Ada');
  await pressButton(page, 'Skip');
  await openTab(page, 'Profile');
  await expect(page).toHaveURL('/profile');

  await page.reload();

  await expect(page.getByText(EMAIL)).toBeVisible();
});

test('an account can be deleted before it has a name', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signIn(page, server, EMAIL);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByText(WELCOME_HEADING)).toBeVisible();
  expect(
    await server.context.database.selectFrom('member').selectAll().execute(),
  ).toEqual([]);
});

test('Join asks for agreement to the terms first', async ({ page, server }) => {
  await page.goto('/');
  await signIn(page, server, EMAIL);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada');

  await pressButton(page, 'Join');

  await expect(page.getByRole('alert')).toContainText('Please tick the box');
});

test('an existing member agrees once, and then reaches the screen they opened', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await server.context.database
    .updateTable('member')
    .set({ terms_accepted_at: null })
    .execute();
  await openAsMember(page, ada, '/profile');
  await acceptTerms(page);
  await expectAccessible(page);

  await pressButton(page, 'Continue');

  await expect(page.getByText(ada.email)).toBeVisible();
  await page.reload();
  await expect(page.getByText(ada.email)).toBeVisible();
});

test('a visitor opens the privacy policy from Welcome', async ({
  page,
  context,
}) => {
  await page.goto('/');
  const newTab = context.waitForEvent('page');

  await pressButton(page, 'Privacy policy');

  const policy = await newTab;
  await expect(policy.getByText('The Example Reading Society')).toBeVisible();
  await expectAccessible(policy);
});
