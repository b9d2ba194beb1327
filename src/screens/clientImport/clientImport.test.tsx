import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../../../test/fakePhone';
import {pressControl} from '../../../test/renderApp';
import {openSetting, refuseField} from '../../../test/settings';
import type {ImportReport} from '../../api/generated';

const IMPORT_ROUTE = 'POST /clients/import';
const PREVIEW: ImportReport = {
  dryRun: true,
  hasNameColumn: true,
  columns: [{header: 'Who', field: 'name', sampleValues: ['Zoë Brontë']}],
  importedCount: 1,
  duplicateCount: 0,
  skippedCount: 0,
  attentionCount: 0,
  rows: [],
};

async function previewFile(
  report: Partial<ImportReport> = {},
  byteCount = 100,
) {
  const phone = createFakePhone();
  const file = {
    name: 'clients.csv',
    byteCount,
    appendToForm: jest.fn(),
    discard: jest.fn(async () => {}),
  };
  phone.files.pickDocument.mockResolvedValue(file);
  phone.server.addRoute(IMPORT_ROUTE, () => ({...PREVIEW, ...report}));
  await openSetting(phone, 'Import clients');
  await pressControl('Choose a file');
  return {phone, file};
}

test('an oversized file is refused without being uploaded', async () => {
  const {phone} = await previewFile({}, 11 * 1024 * 1024);

  expect(
    screen.getByText('That file is too large. The limit is 10 MB.'),
  ).toBeVisible();
  expect(phone.server.listRequests(IMPORT_ROUTE)).toEqual([]);
});

test('a file cannot be imported without a name column', async () => {
  await previewFile({hasNameColumn: false});

  expect(screen.getByRole('button', {name: /^Import \d/})).toBeDisabled();
});

test('a failed import keeps the preview for another attempt', async () => {
  const {phone} = await previewFile();
  refuseField(phone, IMPORT_ROUTE, 'file', 'That was refused.');

  await pressControl('Import 1 client');

  expect(screen.getByText(/^That was refused/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Import 1 client'})).toBeEnabled();
});

test('a reassigned column is kept when its preview fails', async () => {
  const {phone} = await previewFile();
  refuseField(phone, IMPORT_ROUTE, 'file', 'That was refused.');

  await pressControl('Who: Full name');
  await pressControl('First name', 'radio');

  expect(screen.getByRole('button', {name: 'Who: First name'})).toBeVisible();
});

test('leaving the screen deletes the temporary file', async () => {
  const {file} = await previewFile();

  await pressControl('Back');

  expect(file.discard).toHaveBeenCalledTimes(1);
});
