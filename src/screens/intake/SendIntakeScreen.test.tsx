import {screen} from '@testing-library/react-native';
import {openDefaultClient} from '../../../test/clients';
import {CLIENT_ID} from '../../../test/factories';
import type {FakePhone} from '../../../test/fakePhone';
import {buildOpenForm, createPhoneWithForms} from '../../../test/intake';
import {pressControl, setServerReachable} from '../../../test/renderApp';

async function openSendScreen(phone: FakePhone) {
  await openDefaultClient(phone);
  await pressControl('Intake');
}

function listCreatedForms(phone: FakePhone) {
  return phone.server.listRequests('POST /intake-forms').map(({body}) => body);
}

test('sharing creates a link without emailing it', async () => {
  const phone = createPhoneWithForms();
  await openSendScreen(phone);

  await pressControl(/Share link/);

  expect(listCreatedForms(phone)).toEqual([
    {clientId: CLIENT_ID, sendEmail: false},
  ]);
  expect(phone.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://handspan.test/intake/new'),
  );
});

test('copying reuses the open link, offline too', async () => {
  const phone = createPhoneWithForms(buildOpenForm());
  await openSendScreen(phone);
  await setServerReachable(phone, false);

  await pressControl(/Copy link/);

  expect(phone.clipboard.copyText).toHaveBeenCalledWith(
    'https://handspan.test/intake/open',
  );
});

test.each([
  ['Replace', [{clientId: CLIENT_ID, sendEmail: true}]],
  ['Cancel', []],
])('emailing again asks first, and obeys %s', async (choice, expectedForms) => {
  const phone = createPhoneWithForms(buildOpenForm());
  await openSendScreen(phone);
  await pressControl('Email a new link');

  await pressControl(choice);

  expect(listCreatedForms(phone)).toEqual(expectedForms);
});

test('a client without an email address is offered no email', async () => {
  const phone = createPhoneWithForms();
  phone.server.clients[0].email = null;

  await openSendScreen(phone);

  expect(screen.queryByRole('button', {name: 'Email the form'})).toBeNull();
  expect(screen.getByText('Add an email address')).toBeVisible();
});
