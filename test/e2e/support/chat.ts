import { expect, type Page } from '@playwright/test';
import { pressButton } from './navigation';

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
