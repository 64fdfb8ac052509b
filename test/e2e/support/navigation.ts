import type { Page } from '@playwright/test';

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}
