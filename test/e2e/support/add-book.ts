import type { Page } from '@playwright/test';
import { pressButton } from './navigation';

const SUBMIT_LABELS = {
  Pile: 'Add to my pile',
  Reading: 'Add to reading',
  Shelf: 'Add to my shelf',
};

export async function searchBooks(page: Page, query: string) {
  await page
    .getByRole('searchbox', { name: 'Title, author or ISBN' })
    .fill(query);
}

export function getSearchResult(page: Page, title: string) {
  return page.getByRole('button', { name: title }).first();
}

/** Chooses the target in the open sheet and adds the book. */
export async function submitBook(
  page: Page,
  target: keyof typeof SUBMIT_LABELS,
) {
  await page.getByRole('radio', { name: target }).click();
  await pressButton(page, SUBMIT_LABELS[target]);
}

export async function submitIsbn(page: Page, isbn: string) {
  await page.getByRole('textbox', { name: 'ISBN' }).fill(isbn);
  await pressButton(page, 'Find this book');
}

export async function enterBookByHand(
  page: Page,
  title: string,
  author: string,
) {
  await pressButton(page, 'Enter it by hand');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(title);
  await page.getByRole('textbox', { name: 'Author' }).fill(author);
  await submitBook(page, 'Pile');
}
