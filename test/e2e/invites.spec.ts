import type { Page } from '@playwright/test';
import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';
import { fetchInviteCode, readInviterId } from '../support/sign-in-helpers';
import { expectAccessible } from './support/accessibility';
import { createCameraTest } from './support/fake-camera';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import {
  acceptInvite,
  enterCode,
  openAsMember,
  signUp,
  submitEmail,
} from './support/session';

const NAME_HEADING = 'What shall we call you?';

const cameraTest = createCameraTest({
  bcid: 'qrcode',
  text: 'https://books.example/invite/ABCD2345',
});

async function submitInvite(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Invite code or link' }).fill(text);
  await pressButton(page, 'Use invite');
}

test('an invite link survives a restart and records the inviter', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await page.goto(`/invite/${await fetchInviteCode(ada)}`);
  await expect(page.getByText("You're invited")).toBeVisible();
  await expectAccessible(page);
  await acceptInvite(page);

  await signUp(page, server, 'Ben');

  expect(await readInviterId(server, 'ben@books.example')).toBe(ada.id);
});

test('"I have an invite" accepts a typed code', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await page.goto('/');
  await pressButton(page, 'I have an invite');
  await expectAccessible(page);

  await submitInvite(page, (await fetchInviteCode(ada)).toLowerCase());
  await pressButton(page, 'Accept and sign in');
  await enterCode(page, await submitEmail(page, server, 'ben@books.example'));

  await expect(page.getByText(NAME_HEADING)).toBeVisible();
  expect(await readInviterId(server, 'ben@books.example')).toBe(ada.id);
});

test('the QR code holds the invite link, in dark mode too', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openAsMember(page, ada, '/profile/invite');

  const image = PNG.sync.read(
    await page.getByRole('img', { name: 'QR code' }).screenshot(),
  );

  const decoded = decodeQrCode(image.data, image.width, image.height, {
    inversionAttempts: 'dontInvert',
  });
  expect(decoded.data).toBe(
    `https://books.example/invite/${await fetchInviteCode(ada)}`,
  );
  await expectAccessible(page);
});

test('a browser with no share sheet copies the link', async ({
  page,
  server,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/profile');

  await pressButton(page, 'Share link');

  await expect(page.getByText('Invite link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `https://books.example/invite/${await fetchInviteCode(ada)}`,
  );
});

test('a reset invite no longer works', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const ada = await server.createMember('Ada');
  const oldCode = await fetchInviteCode(ada);
  await openAsMember(page, ada, '/profile/invite');

  await pressButton(page, 'Reset invite');
  await expectAccessible(page);
  await pressButton(page, 'Reset');
  await expect(page.getByText(oldCode)).toHaveCount(0);

  const visitorPage = await openSecondBrowser(undefined, `/invite/${oldCode}`);
  await expect(visitorPage.getByText("This invite doesn't work")).toBeVisible();
  await expectAccessible(visitorPage);
});

test("without a camera, a member types an invite and reaches its owner's wheel", async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, await server.createMember('Ben'), '/profile');
  await pressButton(page, 'Scan an invite');
  await expect(page.getByText('typing works just as well')).toBeVisible();

  await submitInvite(page, await fetchInviteCode(ada));
  await expectAccessible(page);
  await pressButton(page, 'Open their wheel');

  await expect(page).toHaveURL(`/people/${ada.id}`);
});

cameraTest(
  'a scanned QR code gives its code and opens no address',
  async ({ page, server }) => {
    await openAsMember(page, await server.createMember(), '/profile');

    await pressButton(page, 'Scan an invite');

    await expect(page).toHaveURL(`${server.url}/invite/ABCD2345`);
  },
);

test.describe('with SIGN_UP=invite', () => {
  test.use({ serverOptions: { config: { signUpMode: 'invite' } } });

  test('a visitor who is refused adds an invite and joins', async ({
    page,
    server,
    browserMonitor,
  }) => {
    browserMonitor.allowConsoleError(/412.*auth\.verifyCode/);
    const inviteCode = await fetchInviteCode(await server.createMember());
    await page.goto('/sign-in');
    await enterCode(page, await submitEmail(page, server, 'ben@books.example'));
    await expect(page.getByRole('alert')).toHaveText(
      'To join, you need a current invite from a member.',
    );

    await pressButton(page, 'Add invite');
    await submitInvite(page, inviteCode);
    await pressButton(page, 'Accept and sign in');
    await expect(
      page.getByText(`Your invite ${inviteCode} is saved.`),
    ).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();
    await pressButton(page, 'Continue');

    await expect(page.getByText(NAME_HEADING)).toBeVisible();
  });
});

test('Profile shows the invite that another device has reset', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/profile');
  await expect(page.getByRole('button', { name: 'Share link' })).toBeEnabled();
  await openTab(page, 'Rooms');
  const { inviteCode } = await ada.api.members.resetInviteCode.mutate();

  await openTab(page, 'Profile');

  await expect(page.getByText(inviteCode)).toBeVisible();
});
