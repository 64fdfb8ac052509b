import { expect, type Locator, type Page } from '@playwright/test';
import { getWheel } from '../../../dev/wheel-gestures';
import { pressButton } from './navigation';

type WheelSection = 'Reading' | 'Five' | 'Shelf and pile';

export { getWheel };

/** The title, author and rank of the book at the top of the wheel. */
function getTopBookCaption(page: Page) {
  return page.getByRole('group', { name: 'Top book' });
}

function getBookButtons(scope: Page | Locator, title: string) {
  const escapedTitle = title.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return scope.getByRole('button', {
    name: new RegExp(`^${escapedTitle}( by .+)?, (pile|read|didn't finish)`),
  });
}

/**
 * A face-out cover, or a row of the list view. Its accessible name reads
 * "Emma by Jane Austen, pile 2 of 5, in about 6 weeks" (or "reading now", or
 * "read March 2026"), then any of "4 stars", "in the five", "shared", "private", "pending".
 */
export function getBook(page: Page, title: string, section?: WheelSection) {
  const scope = section
    ? getWheel(page).getByRole('group', { name: section, exact: true })
    : page;
  return getBookButtons(scope, title).first();
}

/** Opens the back of a book that `getBook` finds. */
export async function openBook(page: Page, title: string) {
  await getBook(page, title).click();
  return page.getByRole('dialog');
}

/** Presses an action that is under "More" on the open back of a book. */
export async function pressMoreAction(page: Page, name: string) {
  await pressButton(page, 'More');
  await pressButton(page, name);
}

export async function showList(page: Page) {
  await pressButton(page, 'Show as list');
}

export async function openAddBook(page: Page) {
  await pressButton(page, 'Add a book');
}

export async function expectTopBook(page: Page, text: string) {
  await expect(getTopBookCaption(page)).toContainText(text);
}
