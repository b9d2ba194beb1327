import type {Page} from '@playwright/test';
import {openTab, pressButton} from './app';

export async function openSetting(page: Page, title: string) {
  await openTab(page, 'Settings');
  await pressButton(page, new RegExp(`^${title}`));
}
