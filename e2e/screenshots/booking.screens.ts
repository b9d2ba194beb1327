import {visitClientPages} from '../support/booking';
import {test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

test('booking and manage pages', async ({page, practice}) => {
  await visitClientPages(page, practice, name => captureScreen(page, name));
});
