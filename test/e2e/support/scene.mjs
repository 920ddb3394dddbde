import { fileURLToPath } from 'node:url';

import { test } from './fixtures.mjs';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['light', 'dark'];
const MAX_HEIGHT = 4000;
const STABILITY_LIMITS = { stableFrameCount: 10, maxFrameCount: 120 };

export const FULL_HEIGHT = { isFullHeight: true };

function measureScrollOverflow() {
  const overflows = [...document.querySelectorAll('#root *')]
    .filter(element => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

// The app scrolls inside a view, so Playwright's fullPage option would capture only the viewport.
async function expandViewport(page, { width, height }) {
  await page.evaluate(waitUntilStable, STABILITY_LIMITS);
  const overflow = await page.evaluate(measureScrollOverflow);
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_HEIGHT) });
}

/** Runs in the page. A spinner never stops changing, so `maxFrameCount` limits the wait. */
async function waitUntilStable({ stableFrameCount, maxFrameCount }) {
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => (unchangedFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let count = 0; count < maxFrameCount && unchangedFrameCount++ < stableFrameCount; count++) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/**
 * Writes screenshots/<name>-<width>-<scheme>.png and checks each with axe. `arrange` receives the
 * fixtures, and resolves once the state is on screen. `isFullHeight` captures a long screen whole.
 */
export function defineScene(name, arrange, { isFullHeight = false } = {}) {
  for (const viewport of VIEWPORTS) {
    test(`${name}-${viewport.width}`, async ({ device, server, createDevice }, { title }) => {
      const { page } = device;
      await page.setViewportSize(viewport);
      await arrange({ device, server, createDevice });
      if (isFullHeight) {
        await expandViewport(page, viewport);
      }
      await page.mouse.move(0, 0);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(waitUntilStable, STABILITY_LIMITS);
        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${title}-${colorScheme}.png` });
        await device.checkAccessibility();
      }
    });
  }
}
