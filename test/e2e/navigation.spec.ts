import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';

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
