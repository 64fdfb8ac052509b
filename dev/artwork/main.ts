import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../chromium';
import { renderCovers } from './render-covers';
import { renderIcons } from './render-icons';

const browser = await chromium.launch(
  getChromiumLaunchOptions([
    '--disable-lcd-text',
    '--font-render-hinting=none',
  ]),
);
try {
  await renderCovers(browser);
  await renderIcons(browser);
} finally {
  await browser.close();
}
