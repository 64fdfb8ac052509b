import type { Page } from '@playwright/test';
import {
  blockMember,
  createAdmin,
  createReader,
} from '../support/people-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

function getDetailsField(page: Page) {
  return page.getByRole('textbox', { name: 'What happened?' });
}

async function draftMemberReport(page: Page, details: string) {
  await pressButton(page, 'Block or report');
  await pressButton(page, 'Report');
  await getDetailsField(page).fill(details);
}

test('blocking from a wheel removes the member from People', async ({
  page,
  server,
  browserMonitor,
}) => {
  // The closing screen refetches the wheel, which the block now hides.
  browserMonitor.allowConsoleError(
    /404.*(getMemberWheel|getCommonBooks|getConversationAccess)/,
  );
  const ada = await createReader(server, 'Ada', ['Emma']);
  await createReader(server, 'Ben', ['Emma']);
  await openAsMember(page, ada, '/people');

  await page.getByRole('button', { name: /^Ben/ }).click();
  await pressButton(page, 'Block or report');
  await expectAccessible(page);
  await pressButton(page, 'Block');
  await expect(page.getByRole('heading', { name: 'Block Ben?' })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Block');

  await expect(page).toHaveURL('/people');
  await expect(
    page.getByRole('heading', { name: 'People', exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Ben(?! is blocked)/ }),
  ).toBeHidden();
});

test('a member is unblocked from Profile', async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await blockMember(ada, await server.createMember('Ben'));
  await openAsMember(page, ada, '/profile');

  await pressButton(page, 'Blocked members');
  await expect(page.getByText('Ben', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Unblock Ben');
  await pressButton(page, 'Unblock');

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
});

test('a report needs a reason', async ({ page, server }) => {
  const ben = await server.createMember('Ben');
  await openAsMember(page, await server.createMember(), `/people/${ben.id}`);
  await draftMemberReport(page, 'His bio is an advert.');

  await pressButton(page, 'Send report');

  await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
  await expectAccessible(page);
});

test('closing a report asks before it discards typed text', async ({
  page,
  server,
}) => {
  const ben = await server.createMember('Ben');
  await openAsMember(page, await server.createMember(), `/people/${ben.id}`);
  await draftMemberReport(page, 'His bio is an advert.');

  await pressButton(page, 'Close');
  await pressButton(page, 'Keep writing');

  await expect(getDetailsField(page)).toHaveValue('His bio is an advert.');
});

test('a report that fails offline can be sent again', async ({
  page,
  server,
  setOffline,
}) => {
  const admin = await createAdmin(server);
  const ben = await server.createMember('Ben');
  await openAsMember(page, await server.createMember(), `/people/${ben.id}`);
  await draftMemberReport(page, 'His bio is an advert.');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();

  await setOffline(page, true);
  await pressButton(page, 'Send report');
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await setOffline(page, false);
  await pressButton(page, 'Send report');

  await expect(page.getByText('The admins have your report.')).toBeVisible();
  const { items } = await admin.api.moderation.listReports.query({
    isResolved: false,
  });
  expect(items).toMatchObject([{ details: 'His bio is an advert.' }]);
});

test("a long name without spaces leaves a sheet's Close button on screen", async ({
  page,
  server,
}) => {
  const ada = await createReader(server, 'Ada', ['Emma']);
  const other = await createReader(server, 'W'.repeat(30), ['Emma']);
  await openAsMember(page, ada, `/people/${other.id}`);

  await pressButton(page, 'Block or report');

  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
});
