import {
  disconnectServer,
  getVisibleText,
  pressButton,
  reconnectServer,
  setAppStatus,
  signIn,
} from './support/app';
import {expect, test} from './support/fixtures';
import {
  attachPhoto,
  createDraftNote,
  exportNote,
  getNoteField,
  openListedNote,
  openNotesTab,
  setPainScore,
} from './support/notes';

test('acceptance check 7: signed note', async ({page, practice}) => {
  const note = await createDraftNote(practice);
  await practice.post(`/soap-notes/${note.id}/sign`, {version: note.version});
  await signIn(page, practice);
  await openNotesTab(page);
  await openListedNote(page, 'Signed');

  await getVisibleText(page, /^Dull ache$/).click();
  await page.keyboard.type('edited');

  await expect(getNoteField(page, 'Subjective')).toHaveCount(0);
  await expect(getVisibleText(page, /^Dull ache$/)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Add addendum'})).toBeEnabled();
});

test('a note is written, given a photo and signed, and leads to payment', async ({
  page,
  practice,
}) => {
  const note = await createDraftNote(practice);
  await signIn(page, practice);
  await openNotesTab(page);
  await openListedNote(page, 'Draft');

  await pressButton(page, 'Add “Responded well”');
  // The figure draws the viewer's left first, which from the front is the client's right.
  await page.getByTestId('figure-front').locator('#deltoids').first().click();
  await setPainScore(page, 'Pain score', 3);
  await attachPhoto(page, 'Posture.png');
  await getVisibleText(page, 'Posture.jpg').waitFor();
  await getNoteField(page, 'Plan').fill('Heat at home');
  await pressButton(page, 'Sign');
  await pressButton(page, 'Sign note');

  await expect(page.getByRole('heading', {name: 'Take payment'})).toBeVisible();
  expect(await practice.get(`/soap-notes/${note.id}`)).toMatchObject({
    assessment: 'Responded well ',
    plan: 'Heat at home',
    bodyAreas: ['right_shoulder'],
    painScore: 3,
    signedAt: expect.any(String),
  });
});

test('text typed offline, on a note signed meanwhile, is exported as an addendum', async ({
  page,
  practice,
}) => {
  const note = await createDraftNote(practice);
  await signIn(page, practice);
  await openNotesTab(page);
  await openListedNote(page, 'Draft');
  await disconnectServer(page);
  await getNoteField(page, 'Plan').fill('Heat at home');
  await setAppStatus(page, 'background');
  await practice.post(`/soap-notes/${note.id}/sign`, {version: note.version});
  await reconnectServer(page);

  await pressButton(page, 'Add as addendum');
  await getVisibleText(page, 'Addendum added').waitFor();
  const {content} = await exportNote(page);

  const {addenda} = await practice.get(`/soap-notes/${note.id}`);
  expect(addenda).toMatchObject([{text: 'Plan: Heat at home'}]);
  expect(content).toMatch(/^%PDF-/);
});
