import { createAdmin } from '../support/people-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { enterCode, openAsMember, submitEmail } from './support/session';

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

for (const [label, field] of [
  ['No new conversations', 'allowsNewConversations'],
  ['Show my ratings', 'showsRatings'],
  ['Let members find and follow me', 'isDiscoverable'],
]) {
  test(`"${label}" is saved`, async ({ page, server }) => {
    const ada = await server.createMember('Ada');
    await openAsMember(page, ada, '/profile');

    await page.getByRole('switch', { name: label }).click();

    await expect
      .poll(() => ada.api.members.getCurrentMember.query())
      .toMatchObject({ [field]: false });
  });
}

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
    ['My reading', '/profile/reading'],
    ['Recently removed', '/profile/removed'],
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

test('feedback is not doubled after a lost reply', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/ERR_FAILED/);
  const admin = await createAdmin(server);
  await openAsMember(page, admin, '/profile/feedback');
  await page.route(
    '**/members.sendFeedback',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await page.getByRole('textbox').fill('More poetry.');
  await pressButton(page, 'Send');
  await expect(page.getByRole('alert')).toBeVisible();

  await pressButton(page, 'Send');

  await expect(page.getByText('Thank you')).toBeVisible();
  expect(
    (await admin.api.moderation.listFeedback.query({})).items,
  ).toHaveLength(1);
});

test("saving a bio keeps another device's change of name", async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await openAsMember(page, ada, '/profile/edit');
  await page.getByRole('textbox', { name: 'Short bio' }).fill('Maps');
  await ada.api.members.updateProfile.mutate({ displayName: 'Ada King' });

  await pressButton(page, 'Save');

  await expect(page).toHaveURL('/profile');
  expect(await ada.api.members.getCurrentMember.query()).toMatchObject({
    displayName: 'Ada King',
    bio: 'Maps',
  });
});

test('a member changes their address with a mailed code', async ({
  page,
  server,
}) => {
  await openAsMember(page, await server.createMember('Ada'), '/profile');
  await pressButton(page, 'Change e-mail address');
  await expectAccessible(page);

  await enterCode(page, await submitEmail(page, server, 'king@books.example'));
  await pressButton(page, 'Done');

  await expect(page).toHaveURL('/profile');
  await expect(page.getByText('king@books.example')).toBeVisible();
});

test('a notice shows while the server answers 502, and goes by itself', async ({
  page,
  server,
  browserMonitor,
}) => {
  browserMonitor.allowConsoleError(/status of 502/);
  await page.route(/\/(trpc\/|health)/, (route) =>
    route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await openAsMember(page, await server.createMember('Ada'), '/profile');
  const notice = page.getByText('Our server is having trouble').first();
  await expect(notice).toBeVisible();

  await page.unrouteAll();

  await expect(notice).toBeHidden();
});
