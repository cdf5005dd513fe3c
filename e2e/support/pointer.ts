import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const DRAG_STEP_COUNT = 20;

/** Counts the browser's own `pointerdown` events from now on. Returns a reader of the count. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', event => (state.tapCount += Number(event.isTrusted)), {
      capture: true,
    });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

/** Taps each of `targets`. Unlike `click`, it fails on a target that needs scrolling to reach. */
export async function tapWithoutScrolling(...targets: Locator[]): Promise<void> {
  for (const target of targets) {
    // Subpixel layout can keep the ratio of a fully visible element just below 1.
    await expect(target).toBeInViewport({ ratio: 0.99 });
    await target.click();
  }
}

/** Returns the bounds of `target` once it has stopped moving. */
export async function getBounds(target: Locator) {
  await target.hover();
  const bounds = await target.boundingBox();
  if (!bounds) {
    throw new Error(`target has no bounding box: ${target}`);
  }
  return bounds;
}

export async function getCenter(target: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(target);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Holds the pointer down on `target` until `waitForEffect` resolves. */
export async function longPress(
  target: Locator,
  waitForEffect: () => Promise<void>,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  await mouse.down();
  await waitForEffect();
  await mouse.up();
}

export async function movePointer(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
}

export async function dragBy(page: Page, start: Point, offset: Point): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await movePointer(page, { x: start.x + offset.x, y: start.y + offset.y });
  await page.mouse.up();
}

/** Returns whether `target` is painted above everything else at its centre. */
export function isTopmost(target: Locator): Promise<boolean> {
  return target.evaluate(element => {
    // Hit testing skips elements that let taps through, although they are painted.
    const style = document.createElement('style');
    style.textContent = '[role=status], [role=status] * { pointer-events: auto !important }';
    document.head.append(style);
    const { x, y, width, height } = element.getBoundingClientRect();
    const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
    style.remove();
    return element.contains(topElement);
  });
}
