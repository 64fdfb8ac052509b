import type { Locator } from '@playwright/test';

const TAP_INTERVAL_MS = 250;

/** Runs in the page. Repeats the next click on whatever is then at its coordinates. */
function repeatNextClick(intervalMs: number) {
  const secondClick = new Promise<void>((resolve) => {
    function clickPoint({ clientX, clientY }: MouseEvent) {
      const target = document.elementFromPoint(clientX, clientY);
      for (const type of ['mousedown', 'mouseup', 'click']) {
        target.dispatchEvent(
          new MouseEvent(type, {
            bubbles: true,
            view: window,
            clientX,
            clientY,
          }),
        );
      }
      resolve();
    }
    window.addEventListener(
      'click',
      (event) => setTimeout(clickPoint, intervalMs, event),
      {
        capture: true,
        once: true,
      },
    );
  });
  return { secondClick };
}

/** The page's own timer makes the second tap, so the machine's load cannot delay it past the app's. */
export async function doubleTap(
  target: Locator,
  position?: { x: number; y: number },
) {
  const handle = await target
    .page()
    .evaluateHandle(repeatNextClick, TAP_INTERVAL_MS);
  await target.click({ position });
  await handle.evaluate(({ secondClick }) => secondClick);
}
