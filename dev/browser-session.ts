import type { Page } from '@playwright/test';
import type { MemberClient } from './member-client';

/** Stores the member's session in the browser, as signing in does, and opens `path`. */
export async function openAsMember(
  page: Page,
  { token, api }: Pick<MemberClient, 'token' | 'api'>,
  path = '/',
): Promise<void> {
  const member = await api.members.getCurrentMember.query();
  // Any static file gives access to the origin's storage without starting the app.
  await page.goto('/manifest.json');
  await page.evaluate(
    (json) => localStorage.setItem('session', json),
    JSON.stringify({ token, member }),
  );
  await page.goto(path);
}
