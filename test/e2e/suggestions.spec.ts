import { createRater } from '../support/people-helpers';
import { fetchWheel, listTitles } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { openAsMember } from './support/session';

async function openSuggestions(page, server) {
  const viewer = await createRater(server, 'Viewer', { Ash: 5 });
  await createRater(server, 'Ben', { Ash: 5, Birch: 5 });
  await openAsMember(page, viewer, '/people');
  await pressButton(page, 'See all suggestions');
  const row = page.getByRole('link', {
    name: /Birch.*Ben loved it. You two share Ash/,
  });
  await expect(row).toBeVisible();
  return { viewer, row };
}

test('a double tap on "Add to my pile" adds only that suggestion', async ({
  page,
  server,
}) => {
  const { viewer, row } = await openSuggestions(page, server);
  await expectAccessible(page);

  await page
    .getByRole('button', { name: 'Add to my pile: Birch' })
    .dblclick({ delay: 60 });

  await expect(row).toHaveCount(0);
  await expect
    .poll(async () => listTitles((await fetchWheel(viewer)).pile))
    .toEqual(['Birch']);
});

test('"Not for me" removes a suggestion, and Undo brings it back', async ({
  page,
  server,
}) => {
  const { row } = await openSuggestions(page, server);

  await pressButton(page, 'Not for me: Birch');
  await expect(row).toHaveCount(0);

  await pressButton(page, 'Undo');
  await expect(row).toBeVisible();
});

test('offline, "Not for me" claims nothing', async ({
  page,
  server,
  setOffline,
}) => {
  const { row } = await openSuggestions(page, server);
  await setOffline(page, true);

  await pressButton(page, 'Not for me: Birch');

  await expect(
    page.getByText("You're offline. These may be out of date."),
  ).toBeVisible();
  await expect(page.getByText("We won't suggest")).toHaveCount(0);
  await expect(row).toBeVisible();
});
