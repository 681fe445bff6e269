import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'e2e/output/screenshots';
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
/** A resize reaches React through observers, and lists measure their rows over further frames. */
const LAYOUT_FRAME_COUNT = 15;

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async (frameCount) => {
    await document.fonts.ready;
    for (let frame = 0; frame < frameCount; frame++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

/** Saves the screen in both themes and at both sizes, as `<name>-<theme>-<width>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    // A render during the theme switch reads the media query, and Chromium then drops its event.
    await waitForLayout(page);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}-${colorScheme}-${viewport.width}.png`,
      });
    }
  }
}
