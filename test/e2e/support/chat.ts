import type { EntryState } from '@book-lovers/core/wheel/wheel-entry';
import { expect, type Page } from '@playwright/test';
import type { ScratchServer } from '../../../dev/scratch-server';
import { toRoomChannel } from '../../support/chat-helpers';
import { addBook } from '../../support/wheel-helpers';
import { pressButton } from './navigation';

/** Ada has shelved the book. Ben's entry is in `benState`. */
export async function createSaltRoadRoom(
  server: ScratchServer,
  benState: EntryState = 'shelf',
  benOptions = {},
) {
  const ada = await server.createMember('Ada');
  const ben = await server.createMember('Ben');
  const { bookId } = await addBook(ada, 'Salt Road');
  await addBook(ben, 'Salt Road', benState, benOptions);
  return { ada, ben, room: toRoomChannel(bookId), path: `/rooms/${bookId}` };
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** `label` is the author and the text, as in "Ada: Hello" or "You: Hello". */
export function getMessage(page: Page, label: string) {
  return page
    .getByRole('log')
    .getByRole('button', { name: label, exact: true });
}

export async function submitMessage(page: Page, body: string) {
  await getMessageInput(page).fill(body);
  await pressButton(page, 'Send');
  await expect(getMessage(page, `You: ${body}`)).toBeVisible();
}

export async function setProgress(page: Page, percent: number) {
  await page.getByRole('button', { name: /^Your progress/ }).click();
  await page.getByRole('radio', { name: /percent/i }).click();
  await page.getByRole('dialog').getByRole('textbox').fill(String(percent));
  await page.getByRole('button', { name: /^Save/ }).click();
}
