import type { Locator, Page } from '@playwright/test';

/** Fractions of the stage's width. The radius crosses both spines and covers. */
const CENTER_Y = 0.735;
const GRAB_RADIUS = 0.41;
const MOVE_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

export interface RimDrag {
  /** In degrees, clockwise from the top. */
  fromAngle: number;
  toAngle: number;
  durationMs: number;
}

export function getWheel(page: Page): Locator {
  return page.getByRole('group', { name: 'Wheel', exact: true });
}

export function getScrubber(page: Page): Locator {
  return page.getByRole('slider', { name: 'Position on the wheel' });
}

export async function getFocusIndex(page: Page): Promise<number> {
  return Number(await getScrubber(page).getAttribute('aria-valuenow'));
}

/** Returns a function from an angle to the page coordinates of the book there. */
export async function measureRim(
  page: Page,
): Promise<(angle: number) => Point> {
  const box = await getWheel(page).boundingBox();
  if (!box) {
    throw new Error('The wheel is not visible');
  }
  return (angle) => {
    const radians = (angle * Math.PI) / 180;
    return {
      x: box.x + box.width * (0.5 + GRAB_RADIUS * Math.sin(radians)),
      y: box.y + box.width * (CENTER_Y - GRAB_RADIUS * Math.cos(radians)),
    };
  };
}

/**
 * Drags a finger along the rim. The events carry explicit timestamps, so the
 * release velocity does not depend on the machine's load.
 */
export async function dragRim(
  page: Page,
  { fromAngle, toAngle, durationMs }: RimDrag,
): Promise<void> {
  const getRimPoint = await measureRim(page);
  const session = await page.context().newCDPSession(page);
  const startMs = Date.now() - durationMs;

  async function sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    fraction: number,
  ): Promise<void> {
    const point = getRimPoint(fromAngle + (toAngle - fromAngle) * fraction);
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchEnd' ? [] : [point],
      timestamp: (startMs + durationMs * fraction) / 1000,
    });
  }

  await sendTouch('touchStart', 0);
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    await sendTouch('touchMove', index / MOVE_COUNT);
  }
  await sendTouch('touchEnd', 1);
  await session.detach();
}
