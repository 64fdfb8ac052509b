import { createAdmin } from '../support/people-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test('a new name and bio show in Profile as text', async ({ page, server }) => {
  await openAsMember(page, await server.createMember('Ada'), '/profile');
  await pressButton(page, 'Edit profile');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada King');
  await page.getByRole('textbox', { name: 'Short bio' }).fill('<b>Maps</b>');
  await expectAccessible(page);

  await pressButton(page, 'Save');

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('Ada King')).toBeVisible();
  await expect(page.getByText('<b>Maps</b>')).toBeVisible();
});

test('leaving an edited profile asks first', async ({ page, server }) => {
  await openAsMember(page, await server.createMember('Ada'), '/profile/edit');
  await page.getByRole('textbox', { name: 'Short bio' }).fill('Maps');

  await pressButton(page, 'Back');

  await expect(page.getByText('Leave without saving?')).toBeVisible();
});

test('"No new conversations" is saved', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/profile');

  await page.getByRole('switch', { name: 'No new conversations' }).click();

  await expect
    .poll(() => ada.api.members.getCurrentMember.query())
    .toMatchObject({ allowsNewConversations: false });
});

test('a switch that cannot be saved reverts and says why', async ({
  page,
  server,
  setOffline,
}) => {
  await openAsMember(page, await server.createMember('Ada'), '/profile');
  const digestSwitch = page.getByRole('switch', { name: 'E-mail digest' });
  await expect(digestSwitch).toBeVisible();
  await setOffline(page, true);

  await digestSwitch.click();

  await expect(
    page.getByText("Try again when you're back online."),
  ).toBeVisible();
  await expect(digestSwitch).not.toBeChecked();
});

test('feedback that fails offline is kept, and then reaches the admins', async ({
  page,
  server,
  setOffline,
}) => {
  await openAsMember(page, await server.createMember('Ada'), '/profile');
  await pressButton(page, 'Send feedback');
  await page
    .getByRole('textbox', { name: 'Your feedback' })
    .fill('More poetry.');
  await expectAccessible(page);
  await setOffline(page, true);
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toContainText("You're offline.");

  await setOffline(page, false);
  await pressButton(page, 'Send');

  await expect(page.getByText('Thank you')).toBeVisible();
  const admin = await createAdmin(server);
  const { items } = await admin.api.moderation.listFeedback.query({});
  expect(items).toMatchObject([{ body: 'More poetry.' }]);
});

test("an admin's Profile links to every other screen", async ({
  page,
  server,
}) => {
  await openAsMember(page, await createAdmin(server), '/profile');

  for (const [label, expectedPath] of [
    ['Invite friends', '/profile/invite'],
    ['My five', '/five'],
    ['Import', '/import'],
    ['Export', '/export'],
    ['Blocked members', '/profile/blocked'],
    ['Admin', '/admin'],
  ]) {
    await pressButton(page, label);
    await expect(page).toHaveURL(expectedPath);
    await pressButton(page, 'Back');
    await expect(page).toHaveURL('/profile');
  }
});

test('Profile leads to the house rules and the contact address', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember('Ada'), '/profile');

  await pressButton(page, 'House rules and contact');

  await expect(page.getByText('hello@books.example')).toBeVisible();
  await expectAccessible(page);
});
