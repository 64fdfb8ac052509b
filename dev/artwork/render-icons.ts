import { readFile } from 'node:fs/promises';
import type { Browser } from '@playwright/test';

const SOURCE_PATH = 'app/assets/icon.svg';
const PAPER = '#FAF6EE';

const ICONS = [
  { path: 'app/assets/icon.png', size: 1024, scale: 0.82, background: PAPER },
  // Android's masks keep only a central circle of 61% of the width.
  {
    path: 'app/assets/adaptive-icon.png',
    size: 1024,
    scale: 0.56,
    background: 'none',
  },
  { path: 'app/assets/splash.png', size: 1024, scale: 1, background: 'none' },
  { path: 'app/assets/favicon.png', size: 48, scale: 1, background: 'none' },
  { path: 'app/public/icon-192.png', size: 192, scale: 0.8, background: PAPER },
  { path: 'app/public/icon-512.png', size: 512, scale: 0.8, background: PAPER },
];

export async function renderIcons(browser: Browser): Promise<void> {
  const iconSvg = await readFile(SOURCE_PATH, 'utf8');
  const page = await browser.newPage();
  for (const { path, size, scale, background } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0; background: ${background}; }
        svg { display: block; scale: ${scale}; }
      </style>
      ${iconSvg}
    `);
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
}
