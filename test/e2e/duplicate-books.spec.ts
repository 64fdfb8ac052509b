import { recordDuplicatePair } from '../../server/src/features/books/duplicate-pairs';
import { createAdmin } from '../support/people-helpers';
import { addBook } from '../support/wheel-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';

test('an admin merges a listed pair of one title, and its holder is told', async ({
  page,
  server,
}) => {
  const admin = await createAdmin(server);
  const book = { title: 'The Salt Meadows', authors: ['Mara Lind'] };
  const target = await addBook(admin, book, 'shelf', { isInFive: true });
  const source = await addBook(
    admin,
    { ...book, authors: ['M. Lindt'] },
    'shelf',
    { isInFive: true },
  );
  await addBook(await server.createMember(), book);
  await recordDuplicatePair(
    server.context.database,
    source.bookId,
    target.bookId,
  );
  await openAsMember(page, admin, '/admin');

  await openTab(page, 'Books');
  await pressButton(page, 'Same book');
  await expect(page.getByRole('dialog')).toContainText(
    /Goes: “The Salt Meadows” by M\. Lindt.*on 1 wheel.*Stays: “The Salt Meadows” by Mara Lind.*on 2 wheels/s,
  );
  await expectAccessible(page);
  await pressButton(page, 'Merge');
  await expect(page.getByText('These may be one book')).toBeHidden();
  await page.goto('/');

  await expect(
    page.getByText('That left a place in your five empty.'),
  ).toBeVisible();
});
