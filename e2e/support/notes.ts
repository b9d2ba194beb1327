import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {openTab, pressButton} from './app';
import {openClient} from './clients';
import type {Practice} from './practice';

/** A completed visit of Tom Whitfield's today, with an unsigned note. */
export async function createDraftNote(practice: Practice, fields: object = {}) {
  const appointment = await practice.createCompletedAppointment();
  return practice.post('/soap-notes', {
    appointmentId: appointment.id,
    subjective: 'Dull ache',
    ...fields,
  });
}

export async function openNotesTab(page: Page, clientName = 'Tom Whitfield') {
  await openClient(page, clientName);
  await openTab(page, 'Notes');
}

export function openListedNote(page: Page, state: 'Draft' | 'Signed') {
  return page
    .getByRole('button', {name: new RegExp(`202\\d.*${state}`)})
    .first()
    .click();
}

export function getNoteField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export async function setPainScore(page: Page, name: string, score: number) {
  const slider = page.getByRole('slider', {name, exact: true});
  const {width, height} = (await slider.boundingBox())!;
  await slider.click({
    position: {x: (width * (score + 0.5)) / 11, y: height / 2},
  });
}

/** Attaches a screenshot of the page as the photo. */
export async function attachPhoto(page: Page, name: string) {
  const buffer = await page.screenshot();
  await pressButton(page, 'Add file');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose a photo'}).click();
  await (await chooser).setFiles({name, mimeType: 'image/png', buffer});
}

export async function exportNote(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export PDF');
  const download = await downloadEvent;
  return {
    filename: download.suggestedFilename(),
    content: await readFile(await download.path(), 'latin1'),
  };
}
