import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { ScratchServer } from '../../../dev/scratch-server';
import { pressButton } from './navigation';
import { openAsMember } from './session';

/** Picks a file with `lines` on the Import screen. */
export async function chooseCsvFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  await (
    await fileChooser
  ).setFiles({
    name: 'library.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

/** Opens the Import screen as a new member, and picks a file with `lines`. */
export async function openPreview(
  page: Page,
  server: ScratchServer,
  lines: string[],
) {
  const member = await server.createMember();
  await openAsMember(page, member, '/import');
  await chooseCsvFile(page, lines);
  return member;
}

export async function importSelected(page: Page, expectedHeading: string) {
  await pressButton(page, 'Import selected');
  await expect(
    page.getByRole('heading', { name: expectedHeading }),
  ).toBeVisible();
}

/** Presses a button that starts a download, and returns the file. */
export async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
