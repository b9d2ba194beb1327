import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const VIEWPORT_WIDTHS = [320, 1280];
/** A colour scheme can change the result of the colour rules only. */
const RULES_BY_SCHEME = {light: {}, dark: {runOnly: ['cat.color']}};
const EMPTY_SCRIPT = ';';

/** Checks the open page at phone and desktop widths, in both colour schemes. */
export async function expectNoAxeViolations(page: Page, stateName: string) {
  for (const width of VIEWPORT_WIDTHS) {
    await page.setViewportSize({width, height: 800});
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      // Injecting axe costs more than running it, so each document receives it once.
      const isInjected = await page.evaluate(() => 'axe' in window);
      const axeSource = isInjected ? EMPTY_SCRIPT : undefined;
      // Legacy mode saves opening a page for each run, and these pages have no frames.
      const {violations} = await new AxeBuilder({page, axeSource})
        .setLegacyMode()
        .options({...RULES_BY_SCHEME[colorScheme], resultTypes: ['violations']})
        .analyze();
      expect(violations, `${stateName}, ${width}, ${colorScheme}`).toEqual([]);
    }
  }
}
