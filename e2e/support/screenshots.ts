import type {Page} from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];
const ANIMATION_MS = 250;

/** Saves `<name>.<width>.<scheme>.png` for both widths, in dark and light. */
export async function captureScreen(
  page: Page,
  name: string,
  options: {fullPage?: boolean} = {},
) {
  await page.evaluate(() => document.fonts.ready);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        ...options,
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
}
