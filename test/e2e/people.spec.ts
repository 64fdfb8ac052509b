import type { Page } from '@playwright/test';
import { createReader, createReaders } from '../support/people-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab } from './support/navigation';
import { openAsMember } from './support/session';

function getMatchRows(page: Page) {
  return page.getByRole('button', { name: /shared book/ });
}

test('People ranks by shared books, or by closest taste', async ({
  page,
  server,
}) => {
  const otherTitles = Array.from(
    { length: 20 },
    (_, index) => `Almanac ${index + 1}`,
  );
  const viewer = await createReader(server, 'Viewer', ['Emma', 'Dune', 'Kim']);
  await createReader(server, 'Ada', ['Emma', 'Dune', 'Kim', ...otherTitles]);
  await createReader(server, 'Ben', ['Emma', 'Dune']);

  await openAsMember(page, viewer, '/people');
  await expect(getMatchRows(page)).toHaveText([
    /Ada.*3 shared books.*Only you two have read Kim/,
    /Ben.*2 shared books.*You're two of only 3 readers of/,
  ]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Closest taste' }).click();
  await expect(getMatchRows(page)).toHaveText([/Ben/, /Ada/]);
});

test('scrolling People loads the next page', async ({ page, server }) => {
  const viewer = await createReader(server, 'Viewer', ['Emma', 'Dune']);
  await createReaders(server, 32, ['Emma', 'Dune']);
  await createReader(server, 'Zora', ['Emma']);
  await openAsMember(page, viewer, '/people');
  await getMatchRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Zora')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('an empty People tab fills on return once a book is shared', async ({
  page,
  server,
}) => {
  const viewer = await createReader(server, 'Viewer', ['Emma']);
  await openAsMember(page, viewer, '/people');
  await expect(
    page.getByText('No one shares a book with you yet'),
  ).toBeVisible();
  await expectAccessible(page);

  await openTab(page, 'Profile');
  await createReader(server, 'Ada', ['Emma']);
  await openTab(page, 'People');

  await expect(getMatchRows(page)).toHaveText([/Ada.*1 shared book/]);
});

test('offline, People keeps its rows under a notice', async ({
  page,
  server,
  setOffline,
}) => {
  const viewer = await createReader(server, 'Viewer', ['Emma']);
  await createReader(server, 'Ada', ['Emma']);
  await openAsMember(page, viewer, '/people');
  await expect(getMatchRows(page)).toHaveCount(1);

  await setOffline(page, true);
  await openTab(page, 'Profile');
  await openTab(page, 'People');

  await expect(
    page.getByText("You're offline. This list may be out of date."),
  ).toBeVisible();
  await expect(getMatchRows(page)).toHaveCount(1);
});

test('only an empty wheel is told to add books', async ({ page, server }) => {
  await createReader(server, 'Ada', ['Emma']);

  await openAsMember(page, await server.createMember(), '/people');

  await expect(page.getByText('Add books to find people.')).toBeVisible();
  await expect(getMatchRows(page)).toHaveText([/Ada.*No shared books yet/]);
});
