import type { Page } from '@playwright/test';
import type { MemberClient } from '../../../dev/member-client';

/** Stores the member's session in the browser, as signing in does, and opens `path`. */
export async function openAsMember(
  page: Page,
  member: MemberClient,
  path = '/',
) {
  const session = { token: member.token, memberId: member.id, isNamed: true };
  await page.goto('/health');
  await page.evaluate(
    (json) => localStorage.setItem('session', json),
    JSON.stringify(session),
  );
  await page.goto(path);
}
