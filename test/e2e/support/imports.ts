import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './navigation';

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
