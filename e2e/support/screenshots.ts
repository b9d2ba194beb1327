import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import type {Page} from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  {width: 320, height: 640},
  {width: 390, height: 844},
];
const ANIMATION_MS = 250;

const scaleText = (selector: string, fontSize: number, scale: number) =>
  `${selector}[style*="font-size: ${fontSize}px"]:not([style*="MaterialDesignIcons"]) {
    font-size: ${fontSize * scale}px !important; line-height: 1.35 !important;
  }`;

// The preview ignores the system's text size, so this imitates 200%, with the app's main caps.
const LARGE_TEXT_CSS = [
  'html {font-size: 200%}',
  '#root :is(input, textarea) {font-size: 32px !important; line-height: 1.35 !important}',
  ...[12, 14, 16, 18].map(fontSize => scaleText('', fontSize, 2)),
  scaleText('', 28, 1.4),
  scaleText('[role="tab"] ', 12, 1.3),
].join('\n');

/** Saves `<name>.<width>.<scheme>.png` for both widths and schemes, and one with large text. */
export async function captureScreen(
  page: Page,
  name: string,
  options: {fullPage?: boolean} = {},
) {
  async function saveScreenshot(variant: string) {
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({
      ...options,
      path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png`,
    });
  }

  await page.evaluate(() => document.fonts.ready);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await saveScreenshot(`${viewport.width}.${colorScheme}`);
    }
  }

  // A constructed style sheet, because the clients' pages forbid inline styles.
  await page.evaluate(css => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, LARGE_TEXT_CSS);
  await saveScreenshot('390.large-text');
  await page.evaluate(() => (document.adoptedStyleSheets = []));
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
