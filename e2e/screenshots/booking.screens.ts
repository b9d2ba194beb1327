import {
  CLIENT_DETAILS,
  postBooking,
  visitClientPages,
} from '../support/booking';
import {SERVER_URL} from '../support/environment';
import {expect, test} from '../support/fixtures';
import {captureScreen} from '../support/screenshots';

test('booking and manage pages', async ({page, practice}) => {
  await visitClientPages(page, practice, name => captureScreen(page, name));
});

test('booking e-mails', async ({page, request, practice}) => {
  async function captureMail(name: string, recipient: string) {
    async function listMessages() {
      const response = await request.get(`${SERVER_URL}/dev/mail`, {
        params: {recipient},
        headers: {Accept: 'application/json'},
      });
      return (await response.json()).items;
    }
    await expect.poll(listMessages, {timeout: 60_000}).toHaveLength(1);
    await page.setContent((await listMessages())[0].htmlBody);
    await captureScreen(page, name);
  }
  const email = `${practice.id}.${CLIENT_DETAILS.email}`;
  await postBooking(request, practice, '2027-01-29T10:00:00Z', {email});

  await captureMail('mail-confirmation', email);
  await captureMail('mail-new-booking', practice.email);
});
