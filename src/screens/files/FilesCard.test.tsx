import {screen} from '@testing-library/react-native';
import {APPOINTMENT_ID, CLIENT_ID, NOW} from '../../../test/factories';
import type {FakePhone} from '../../../test/fakePhone';
import {createPhoneWithVisit, launchAtNote} from '../../../test/notes';
import {advanceTime, pressControl} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';

const RESPONSE_DELAY_MS = 5000;
const STORED_FILE = {
  id: 'f1',
  clientId: CLIENT_ID,
  appointmentId: APPOINTMENT_ID,
  filename: 'Referral.pdf',
  contentType: 'application/pdf',
  byteCount: 2048,
  createdAt: NOW,
};

function createPhone() {
  const phone = createPhoneWithVisit();
  phone.server.addRoute(
    'POST /media',
    () => (phone.server.data.files = [STORED_FILE]),
  );
  phone.server.addRoute(
    'DELETE /media/f1',
    () => (phone.server.data.files = []),
  );
  return phone;
}

async function addPdf(phone: FakePhone, byteCount = 2048) {
  const file = {
    name: 'Referral.pdf',
    byteCount,
    appendToForm: jest.fn(),
    discard: jest.fn(),
  };
  phone.files.pickDocument.mockResolvedValue(file);
  await launchAtNote(phone);
  await pressControl('Add file');
  await pressControl(/Choose a PDF/);
  return file;
}

test('an added file is listed and its temporary copy is deleted', async () => {
  const file = await addPdf(createPhone());

  expect(screen.getByText('Referral.pdf')).toBeOnTheScreen();
  expect(file.discard).toHaveBeenCalled();
});

test('a file over the limit is refused without being sent', async () => {
  const phone = createPhone();

  await addPdf(phone, 15 * 1024 * 1024 + 1);

  expect(
    screen.getByText('That file is too large. The limit is 15 MB.'),
  ).toBeOnTheScreen();
  expect(phone.server.listRequests('POST /media')).toEqual([]);
});

test('retrying a failed upload repeats its idempotency key', async () => {
  const phone = createPhone();
  phone.server.addRoute('POST /media', () => {
    throw new ServerError(503, {
      code: 'file_store_unavailable',
      message: 'Files are unavailable.',
    });
  });
  await addPdf(phone);
  await advanceTime();

  await pressControl('Try again');

  const [first, second] = phone.server.listRequests('POST /media');
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
});

test('a deleted file leaves the list', async () => {
  await addPdf(createPhone());
  await pressControl(/Referral.pdf/);

  await pressControl('Delete file');
  await pressControl('Delete');

  expect(screen.getByText('No photos or PDFs yet.')).toBeOnTheScreen();
});

test('a deletion that finishes after Back leaves the note open', async () => {
  const phone = createPhone();
  phone.server.addRoute(
    'DELETE /media/f1',
    () => new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, null)),
  );
  await addPdf(phone);
  await pressControl(/Referral.pdf/);
  await pressControl('Delete file');
  await pressControl('Delete');

  await pressControl('Back');
  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByRole('button', {name: 'Add file'})).toBeVisible();
});
