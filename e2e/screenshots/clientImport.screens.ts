import {getVisibleText, openTab, pressButton, signIn} from '../support/app';
import {chooseClientList, CLIENT_LIST_LINES} from '../support/clientImport';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';
import {openSetting} from '../support/settings';

const MAX_ROW_COUNT = 20_000;

test('client import', async ({page, practice}) => {
  await signIn(page, practice);
  await openSetting(page, 'Import clients');
  await captureScreen(page, 'import');
  await chooseClientList(page, ['']);
  await getVisibleText(page, 'That file couldn’t be checked').waitFor();
  await captureScreen(page, 'import-refused');

  await chooseClientList(page, CLIENT_LIST_LINES);
  await getVisibleText(page, 'ready to add').waitFor();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Contact: Leave out');
  await captureScreen(page, 'import-column');
  await pressButton(page, 'Close');
  await pressButton(page, 'Import 3 clients');
  await getVisibleText(page, '3 clients added').waitFor();
  await captureScreen(page, 'import-report');

  const rows = Array.from(
    {length: MAX_ROW_COUNT},
    (_, index) => `Client ${index + 1},07700 90012`,
  );
  await chooseClientList(page, ['Name,Phone', ...rows]);
  await captureScreen(page, 'import-progress');
  await getVisibleText(page, '20,000 clients ready').waitFor({
    timeout: 120_000,
  });
  await openTab(page, 'Rows to check');
  await getVisibleText(page, /^Client 1$/).waitFor();
  await captureScreen(page, 'import-large');
});
