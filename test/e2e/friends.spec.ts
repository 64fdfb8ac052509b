import {
  createInvitee,
  fetchFollowedNames,
  finishBook,
  followMember,
} from '../support/activity-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test('a member finds a friend by name, follows them and sees what they finish', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  const { bookId } = await finishBook(
    await server.createMember('Zoë'),
    'Salzwiesen',
  );
  await openAsMember(page, ada, '/people/following');

  await page
    .getByRole('searchbox', { name: 'Search members by name' })
    .fill('zoe');
  await pressButton(page, 'Follow Zoë');
  await expect(
    page.getByRole('button', { name: 'Following Zoë' }),
  ).toBeEnabled();
  await expectAccessible(page);

  await page.goto('/people/activity');
  const line = page.getByRole('button', {
    name: 'Zoë finished Salzwiesen. Today, new',
  });
  await expect(line).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => ada.api.activity.hasUnseenActivity.query())
    .toBe(false);

  await line.click();
  await expect(page).toHaveURL(`/books/${bookId}`);
});

test('the inviter follows a new member from Activity', async ({
  page,
  server,
}) => {
  const ada = await server.createMember('Ada');
  await createInvitee(server, 'Ben', ada);
  await openAsMember(page, ada, '/people/activity');
  await expect(page.getByText('Ben joined by your invite.')).toBeVisible();

  await pressButton(page, 'Follow Ben');

  await expect.poll(() => fetchFollowedNames(ada)).toEqual(['Ben']);
});

test('unfollowing can be undone', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await followMember(ada, await server.createMember('Ben'));
  await openAsMember(page, ada, '/people/following');
  await pressButton(page, 'Following Ben');
  await expect(page.getByText('Follow your friends')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(
    page.getByRole('button', { name: 'Following Ben' }),
  ).toBeVisible();
});

test('a follow whose response is lost still shows as Following', async ({
  page,
  server,
  browserMonitor,
}) => {
  const ada = await server.createMember('Ada');
  await createInvitee(server, 'Ben', ada);
  browserMonitor.allowConsoleError(/ERR_FAILED/);
  await page.route('**/activity.followMember*', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openAsMember(page, ada, '/people/following');

  await pressButton(page, 'Follow Ben');

  await expect(
    page.getByRole('button', { name: 'Following Ben' }),
  ).toBeVisible();
});
