import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember, signIn } from './support/session';

test('each tab has its own address', async ({ page, server }) => {
  await openAsMember(page, await server.createMember());

  for (const name of ['People', 'Rooms', 'Messages', 'Profile']) {
    await openTab(page, name);
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    await expectAccessible(page);
  }
});

test('Back on a screen opened by its address leads to the wheel', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/import');

  await pressButton(page, 'Back');

  await expect(
    page.getByRole('tab', { name: 'My wheel', selected: true }),
  ).toBeVisible();
});

test("the browser's Back closes a sheet with its screen", async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember());
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('after a reload, Back leads to the tab that the screen belongs to', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/profile/edit');

  await pressButton(page, 'Back');

  await expect(page).toHaveURL('/profile');
});

test('an address with a malformed id opens its tab', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember(), '/rooms/xyz');

  await expect(page).toHaveURL('/rooms');
});

test('a link opened while signed out opens after signing in', async ({
  page,
  server,
}) => {
  const { email } = await server.createMember();
  await page.goto('/profile/edit');

  await signIn(page, server, email);

  await expect(page).toHaveURL('/profile/edit');
});

test('signing in again after signing out starts on the wheel', async ({
  page,
  server,
}) => {
  const member = await server.createMember();
  await openAsMember(page, member, '/profile');
  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await signIn(page, server, member.email);

  await expect(
    page.getByRole('tab', { name: 'My wheel', selected: true }),
  ).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page, server }) => {
  await openAsMember(page, await server.createMember(), '/profile');
  await pressButton(page, 'Sign out');

  await page.getByRole('heading', { name: 'Sign out?' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
