import { addBook } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { downloadFile } from './support/imports';
import { openAsMember } from './support/session';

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
