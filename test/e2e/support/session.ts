import { expect, type Page } from '@playwright/test';
import type { ScratchServer } from '../../../dev/scratch-server';
import { readSignInCode } from '../../support/sign-in-helpers';
import { pressButton } from './navigation';

export { openAsMember } from '../../../dev/browser-session';

/** Submits `email` on the Sign-in screen, and returns the code that is mailed. */
export async function submitEmail(
  page: Page,
  server: ScratchServer,
  email: string,
) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText('Check your mail')).toBeVisible();
  return readSignInCode(server, email);
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

/** Signs in from the Welcome screen with the e-mailed code. */
export async function signIn(page: Page, server: ScratchServer, email: string) {
  await pressButton(page, 'Sign in');
  await enterCode(page, await submitEmail(page, server, email));
}

/** Accepts the open invite and waits until it is stored, so that a reload keeps it. */
export async function acceptInvite(page: Page) {
  await pressButton(page, 'Accept and sign in');
  await expect(page.getByText(/^Your invite \w+ is saved/)).toBeVisible();
}

export async function acceptTerms(page: Page) {
  await page.getByRole('checkbox', { name: /^I am 16 or older/ }).check();
}

export async function chooseName(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await acceptTerms(page);
  await pressButton(page, 'Join');
}

/** Opens the app and creates an account through its screens. Ends on Onboarding. */
export async function signUp(
  page: Page,
  server: ScratchServer,
  displayName: string,
  email = `${displayName.toLowerCase().replace(/\W/g, '')}@books.example`,
) {
  await page.goto('/');
  await signIn(page, server, email);
  await chooseName(page, displayName);
  await expect(page).toHaveURL('/start');
}
