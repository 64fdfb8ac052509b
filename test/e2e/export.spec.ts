import { addBook } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { downloadFile } from './support/imports';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { getBook, openBook } from './support/wheel';

test.beforeEach(async ({ page, server }) => {
  const member = await server.createMember('Ada');
  await addBook(member, 'Salt Road', 'pile');
  await openAsMember(page, member, '/export');
});

test('the books download as a CSV file', async ({ page }) => {
  const file = await downloadFile(page, 'Export as CSV');

  expect(file.name).toMatch(/^book-lovers-[\d-]{10}\.csv$/);
  expect(file.text).toContain('Salt Road,Test Author');
  await expectAccessible(page);
});

test("the member's data downloads as a JSON file", async ({ page }) => {
  const file = await downloadFile(page, 'Export as JSON');

  expect(JSON.parse(file.text)).toMatchObject({
    profile: { displayName: 'Ada' },
    wheel: { pile: [{ book: { title: 'Salt Road' } }] },
  });
});

test('an unsynced change is in the CSV, and the JSON says that it lacks it', async ({
  page,
  setOffline,
}) => {
  await pressButton(page, 'Back');
  await openTab(page, 'My wheel');
  await openBook(page, 'Salt Road');
  await setOffline(page, true);
  await pressButton(page, 'Start reading');
  await expect(getBook(page, 'Salt Road')).toHaveAccessibleName(/pending$/);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Export/ }).click();

  const file = await downloadFile(page, 'Export as CSV');

  expect(file.text).toContain(',currently-reading,');
  await expect(
    page.getByText("This file won't include 1 change"),
  ).toBeVisible();
});
