import {test} from '../support/fixtures';
import {capturePdf} from '../support/screenshots';

test('documents', async ({sampleAccount}) => {
  const {clientId} = (await sampleAccount.get('/today')).appointments[1];
  const {soapNotes, payments} = await sampleAccount.get(
    `/clients/${clientId}/record`,
  );
  const pathsByName = {
    'pdf-record': `/clients/${clientId}/pdf`,
    'pdf-note': `/soap-notes/${soapNotes.find(note => note.signedAt).id}/pdf`,
    'pdf-receipt': `/payments/${payments.find(payment => payment.status === 'paid').id}/receipt`,
  };

  for (const [name, path] of Object.entries(pathsByName)) {
    capturePdf(await sampleAccount.download(path), name);
  }
});
