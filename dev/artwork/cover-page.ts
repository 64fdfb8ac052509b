import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { CatalogueWork } from '@book-lovers/catalogue/catalogue-work';
import type { Page } from '@playwright/test';
import escapeHtml from 'escape-html';
import { getCoverDesign } from '../../app/src/ui/cover/cover-design';

/** The `viewBox` of every illustration. */
export const COVER_VIEWPORT = { width: 200, height: 300 };

const MAX_TITLE_FONT_SIZE = 31;
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf',
);

const STYLES = `
  body { margin: 0; font-family: Literata; text-align: center; }
  body > * { position: absolute; inset: 0; }
  header, footer { display: flex; align-items: center; justify-content: center; }
  header { inset: 12px 13px auto 17px; height: 70px; }
  h1 { margin: 0; font: inherit; line-height: 1.04; letter-spacing: -0.015em; text-wrap: balance; }
  footer {
    top: 272px; border-top: 1.5px solid #FAF0DA; padding-left: 4px;
    font-size: 10.5px; letter-spacing: 0.04em; text-transform: uppercase;
  }
  .hinge { width: 11px; background: linear-gradient(90deg, #0005, #fff3 35%, #0003 60%, #0000); }
`;

/**
 * Lays the series' lettering over an illustration. The title takes the SVG's
 * `color`, and the author's band takes the colour of the book's spine on the wheel.
 */
export async function loadCoverPage(
  page: Page,
  work: CatalogueWork,
  illustrationSvg: string,
): Promise<void> {
  const font = await readFile(FONT_PATH, 'base64');
  const { cloth, ink } = getCoverDesign(work).palette;
  await page.setContent(`
    <!doctype html>
    <style>
      @font-face { font-family: Literata; src: url(data:font/ttf;base64,${font}); }
      ${STYLES}
    </style>
    ${illustrationSvg}
    <header><h1>${escapeHtml(work.title.replaceAll("'", '’'))}</h1></header>
    <footer style="background: ${cloth}; color: ${ink}">
      ${escapeHtml(work.authors.join(', '))}
    </footer>
    <div class="hinge"></div>
  `);
  await page.evaluate(() => document.fonts.load('1em Literata'));
  await page.locator('h1').evaluate(styleTitle, {
    color: (await page.locator('svg').getAttribute('color')) ?? ink,
    maxFontSize: MAX_TITLE_FONT_SIZE,
  });
}

/** Runs in the browser. Shrinks the title until it fits its parent. */
function styleTitle(
  title: HTMLElement,
  { color, maxFontSize }: { color: string; maxFontSize: number },
): void {
  const { clientWidth, clientHeight } = title.parentElement ?? title;
  title.style.color = color;
  for (let fontSize = maxFontSize; fontSize > 0; fontSize -= 1) {
    title.style.fontSize = `${fontSize}px`;
    if (
      title.offsetWidth <= clientWidth &&
      title.offsetHeight <= clientHeight
    ) {
      return;
    }
  }
}
