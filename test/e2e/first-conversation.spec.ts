import type { Page } from '@playwright/test';
import type { ScratchServer } from '../../dev/scratch-server';
import { getSearchResult, searchBooks, submitBook } from './support/add-book';
import { getMessage, submitMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { signUp } from './support/session';
import { getBook, openAddBook } from './support/wheel';

async function joinWithTwoBooks(
  page: Page,
  server: ScratchServer,
  displayName: string,
) {
  await signUp(page, server, displayName);
  await pressButton(page, 'Skip');
  for (const title of ['Middlemarch', 'Persuasion']) {
    await openAddBook(page);
    await searchBooks(page, title);
    await getSearchResult(page, title).click();
    await submitBook(page, 'Shelf');
    await expect(getBook(page, title)).not.toHaveAccessibleName(/pending/);
  }
}

test('two new accounts sign in, add the same two books, find each other in People, and talk', async ({
  page: adaPage,
  server,
  openSecondBrowser,
}) => {
  test.slow();
  const benPage = await openSecondBrowser();
  await joinWithTwoBooks(adaPage, server, 'Ada');
  await joinWithTwoBooks(benPage, server, 'Ben');

  await openTab(benPage, 'People');
  await expect(
    benPage.getByRole('button', { name: /Ada.*2 shared books/ }),
  ).toBeVisible();
  await openTab(adaPage, 'People');
  await adaPage.getByRole('button', { name: /Ben.*2 shared books/ }).click();
  await pressButton(adaPage, 'Message');
  await submitMessage(adaPage, 'Dorothea or Anne?');

  await openTab(benPage, 'Messages');
  await benPage.getByRole('button', { name: 'Ada, 1 unread' }).click();
  await expect(getMessage(benPage, 'Ada: Dorothea or Anne?')).toBeVisible();
  await submitMessage(benPage, 'Anne, always');

  await expect(getMessage(adaPage, 'Ben: Anne, always')).toBeVisible();
});
