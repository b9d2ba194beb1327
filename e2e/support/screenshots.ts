import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {expect, type Locator, type Page} from '@playwright/test';

/** 60 characters, the longest name that every layout must hold. */
export const LONG_NAME =
  'Alexandrina Featherstonehaugh-Cholmondeley of Llanfairfechan';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SMALL_VIEWPORT = {width: 320, height: 640};
const DEFAULT_VIEWPORT = {width: 390, height: 844};
const ANIMATION_MS = 250;

interface CaptureOptions {
  /** Extends the viewport to the height of a client's page or an e-mail. */
  isFullPage?: boolean;
  /** Scrolled to the top in each variant. */
  scrollTarget?: Locator;
  /** By default, the capture waits until any toast has gone. */
  includesToast?: boolean;
}

/** Saves `<name>.<width>.<scheme>.png` for both widths and schemes, and one with large text. */
export async function captureScreen(
  page: Page,
  name: string,
  {isFullPage, scrollTarget, includesToast}: CaptureOptions = {},
) {
  async function saveVariant(viewport: typeof SMALL_VIEWPORT, variant: string) {
    await page.setViewportSize(viewport);
    if (isFullPage) {
      // Playwright's `fullPage` would draw a fixed action bar across the middle of the page.
      const height = await page.evaluate(
        () => document.documentElement.scrollHeight,
      );
      await page.setViewportSize({...viewport, height});
    }
    await page.waitForTimeout(ANIMATION_MS);
    await scrollTarget?.evaluate(element => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView();
    });
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${variant}.png`,
    });
  }

  await page.evaluate(() => document.fonts.ready);
  if (!includesToast) {
    await page.waitForTimeout(ANIMATION_MS);
    await expect(page.getByRole('status').first()).not.toBeInViewport();
  }
  for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await saveVariant(viewport, colorScheme);
    }
  }

  const overrides = await page.evaluateHandle(enlargeText);
  await saveVariant(DEFAULT_VIEWPORT, 'large-text');
  await overrides.evaluate(list => list.forEach(override => override.cancel()));
  await page.setViewportSize(DEFAULT_VIEWPORT);
}

/**
 * Imitates a 200% text size in the page, with animations that override its styles until cancelled.
 * The preview ignores `maxFontSizeMultiplier`, so the app's caps are inferred from the layout.
 */
function enlargeText(): Animation[] {
  const overrideStyle = (element: Element, style: Keyframe) =>
    element.animate([style, style], {fill: 'forwards'});

  if (!document.getElementById('root')) {
    return [overrideStyle(document.documentElement, {fontSize: '32px'})];
  }

  // These grids size their cells from `fontScale`, which is always 1 in the preview.
  const FONT_SCALE_GRIDS =
    '[aria-label="Free times"], :has(> [aria-label^="New appointment, "])';
  const RING = ':has(> [aria-hidden] > svg)';

  const isInScrollView = (element: Element | null): boolean =>
    !!element &&
    (getComputedStyle(element).overflowY === 'auto' ||
      isInScrollView(element.parentElement));

  function getScale(element: Element, fontSize: number): number {
    if (fontSize > 28 || element.closest(FONT_SCALE_GRIDS)) {
      return 1;
    }
    if (element.parentElement!.closest(`[aria-hidden="true"], ${RING}`)) {
      return 1.15;
    }
    if (fontSize === 28) {
      return 1.4;
    }
    return isInScrollView(element.parentElement) ? 2 : 1.5;
  }

  return [...document.querySelectorAll('div[dir], span, h1, input, textarea')]
    .map(element => ({element, style: getComputedStyle(element)}))
    .filter(({style}) => style.fontFamily.includes('Inter'))
    .map(({element, style}) => {
      const scale = getScale(element, parseFloat(style.fontSize));
      const scaleLength = (length: string) =>
        length.replace(/[\d.]+/, pixels => String(Number(pixels) * scale));
      return {
        element,
        fontSize: scaleLength(style.fontSize),
        lineHeight: scaleLength(style.lineHeight),
      };
    })
    .map(({element, ...style}) => overrideStyle(element, style));
}

/** Saves `<name>-<page>.png` for each page. It needs Poppler's pdftoppm. */
export function capturePdf(content: Buffer, name: string) {
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync(
    'pdftoppm',
    ['-png', '-r', '80', '-', `${OUTPUT_DIRECTORY}/${name}`],
    {input: content},
  );
}
