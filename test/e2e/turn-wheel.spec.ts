import type { Page } from '@playwright/test';
import {
  dragRim,
  getFocusIndex,
  getScrubber,
  measureRim,
} from '../../dev/wheel-gestures';
import { createNumberedTitles, importTitles } from '../support/imports-helpers';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { openAsMember } from './support/session';
import { expectTopBook, getBook, getWheel, showList } from './support/wheel';

async function pressScrubber(page: Page, fraction: number) {
  const box = await getScrubber(page).boundingBox();
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, box.y, { steps: 4 });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, server }) => {
  const ada = await server.createMember('Ada');
  await importTitles(ada, createNumberedTitles('Old', 30), {
    state: 'shelf',
    finishedOn: '2019-05',
  });
  await importTitles(ada, createNumberedTitles('Recent', 10), {
    state: 'shelf',
    finishedOn: '2024-03',
  });
  await importTitles(ada, createNumberedTitles('Unread', 60));
  await openAsMember(page, ada);
  await expect(getBook(page, 'Unread 1')).toBeVisible();
});

test('a large wheel rests with five books face out around the front of the pile', async ({
  page,
}) => {
  const rim = getWheel(page).getByRole('group', { name: 'Shelf and pile' });

  await expectTopBook(page, 'pile 1 of 60');
  await expect(rim.getByRole('button')).toHaveCount(5);
  await expectAccessible(page);
});

test('dragging a cover to the top turns the wheel to that book', async ({
  page,
}) => {
  await dragRim(page, { fromAngle: 57, toAngle: 0, durationMs: 3000 });

  await expectTopBook(page, 'pile 3 of 60');
});

test('a dragged spine stays under the finger', async ({ page }) => {
  await dragRim(page, { fromAngle: -129, toAngle: -71, durationMs: 9000 });

  await expectTopBook(page, 'shelf 10 of 40');
});

test('a fling carries the wheel far past the dragged distance', async ({
  page,
}) => {
  await dragRim(page, { fromAngle: 119, toAngle: 90, durationMs: 80 });

  await expect.poll(() => getFocusIndex(page)).toBeGreaterThan(20);
});

test('releasing the mouse on a dragged cover does not open it', async ({
  page,
}) => {
  const getRimPoint = await measureRim(page);
  const [start, end] = [getRimPoint(0), getRimPoint(-8)];

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
  await pressButton(page, 'Pile, 60 books');

  await expectTopBook(page, 'pile 60 of 60');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('tapping a cover opens its back', async ({ page }) => {
  await getBook(page, 'Unread 2').tap();

  await expect(page.getByRole('dialog', { name: 'Unread 2' })).toBeVisible();
});

test('tapping a spine brings its book to the top', async ({ page }) => {
  const { x, y } = (await measureRim(page))(100);

  await page.touchscreen.tap(x, y);

  await expectTopBook(page, 'pile 9 of 60');
});

test('Next and Previous turn the wheel by one book a press', async ({
  page,
}) => {
  await page
    .getByRole('button', { name: 'Next book', exact: true })
    .click({ clickCount: 3 });
  await expectTopBook(page, 'pile 4 of 60');

  await pressButton(page, 'Previous book');
  await expectTopBook(page, 'pile 3 of 60');
});

test('an arrow key turns the wheel', async ({ page }) => {
  await page.keyboard.press('ArrowLeft');

  await expectTopBook(page, 'shelf 1 of 40');
});

test('the mouse wheel turns the wheel', async ({ page }) => {
  await getWheel(page).hover();
  await page.mouse.wheel(0, 300);

  await expectTopBook(page, 'pile 4 of 60');
});

test("the scrubber's bubble names the month on the shelf", async ({ page }) => {
  await pressScrubber(page, 0.2);

  await expect(getScrubber(page)).toHaveText('May 2019');
});

test('the scrubber reaches the end of the pile', async ({ page }) => {
  await pressScrubber(page, 1);
  await expect(getScrubber(page)).toHaveText('pile 60 of 60');
  await page.mouse.up();

  await expect(getScrubber(page)).toHaveText('');
  await expect(getBook(page, 'Unread 60')).toBeVisible();
});

test('Shelf jumps to the oldest book, and Now returns', async ({ page }) => {
  await pressButton(page, 'Shelf, 40 books');
  await expectTopBook(page, 'shelf 40 of 40');

  await pressButton(page, 'Now');
  await expectTopBook(page, 'pile 1 of 60');
});

test('the wheel keeps its position behind another tab', async ({ page }) => {
  await pressButton(page, 'Next book');
  await openTab(page, 'People');
  await page.keyboard.press('End');
  await openTab(page, 'My wheel');
  await pressButton(page, 'Next book');

  await expectTopBook(page, 'pile 3 of 60');
});

test('the wheel keeps its position behind the list', async ({ page }) => {
  await pressButton(page, 'Pile, 60 books');
  await expectTopBook(page, 'pile 60 of 60');

  await showList(page);
  await pressButton(page, 'Show as wheel');

  await expectTopBook(page, 'pile 60 of 60');
});

test('a second tap on the tab returns the wheel to Now', async ({ page }) => {
  await pressButton(page, 'Pile, 60 books');
  await expectTopBook(page, 'pile 60 of 60');

  await openTab(page, 'My wheel');

  await expectTopBook(page, 'pile 1 of 60');
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a jump passes no other book', async ({ page }) => {
    const valueTexts = await getScrubber(page).evaluateHandle((slider) => {
      const texts = [];
      new MutationObserver(() => texts.push(slider.ariaValueText)).observe(
        slider,
        {
          attributeFilter: ['aria-valuetext'],
        },
      );
      return texts;
    });

    await pressButton(page, 'Pile, 60 books');

    await expect.poll(() => valueTexts.jsonValue()).toEqual(['pile 60 of 60']);
  });
});
