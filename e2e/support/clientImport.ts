import type {Page} from '@playwright/test';
import {pressButton} from './app';

export const CLIENT_LIST_LINES = [
  'First name,Surname,Mobile,Contact,Date of birth,Loyalty points,Fax',
  'Zoë,Brontë,07700 900107,zoe@example.com,03/04/1985,120,',
  'Priya,Nair,07700 90012,priya@example.com,31/02/1990,40,',
  'Ben,Hartley,07700 900104,ben@example.com,,0,',
  'Ben,Hartley,07700 900104,ben@example.com,,0,',
  ',,07700 900109,,,15,',
];

export async function chooseClientList(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}
