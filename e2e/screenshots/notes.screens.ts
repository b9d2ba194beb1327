import {
  disconnectServer,
  getVisibleText,
  openTab,
  pressButton,
  reconnectServer,
  setAppStatus,
  signIn,
} from '../support/app';
import {test} from '../support/fixtures';
import {
  attachPhoto,
  createDraftNote,
  getNoteField,
  openListedNote,
  openNotesTab,
  setPainScore,
} from '../support/notes';
import {TODAY} from '../support/practice';
import {captureScreen, LONG_NAME} from '../support/screenshots';

test('notes and files', async ({page, sampleAccount}) => {
  const {appointments} = await sampleAccount.get(
    `/schedule?startDate=${TODAY}&endDate=${TODAY}`,
  );
  await sampleAccount.post('/soap-notes', {
    appointmentId: appointments[1].id,
    subjective: 'Lower back stiff after a long drive.',
  });
  await signIn(page, sampleAccount);
  await openNotesTab(page);
  await captureScreen(page, 'notes-tab', {
    scrollTarget: page.getByRole('tab', {name: 'Notes'}),
  });
  await page.getByLabel('Search notes').fill('soreness');
  await captureScreen(page, 'notes-search');

  await openListedNote(page, 'Signed');
  await captureScreen(page, 'note-signed');
  await captureScreen(page, 'note-signed-lower', {
    scrollTarget: page.getByRole('heading', {name: 'Addendum'}),
  });
  await pressButton(page, 'Add addendum');
  await captureScreen(page, 'note-addendum');
  await getNoteField(page, 'Addendum').fill(
    'Tom rang: no soreness the next day.',
  );
  await pressButton(page, 'Close');
  await captureScreen(page, 'note-addendum-unfinished', {
    scrollTarget: getVisibleText(page, 'Unfinished addendum'),
  });
  await pressButton(page, 'Back');

  await pressButton(page, 'Clear search');
  await openListedNote(page, 'Draft');
  await captureScreen(page, 'note-editor');
  await page.getByRole('button', {name: 'Start from last note'}).click();
  await captureScreen(page, 'note-last-note');
  await page.getByRole('button', {name: 'Keep what'}).click();
  await setPainScore(page, 'Pain score', 3);
  await captureScreen(page, 'note-body', {
    scrollTarget: page.getByRole('heading', {name: 'Body areas'}),
  });
  await pressButton(page, 'All areas');
  await captureScreen(page, 'note-all-areas');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add score after treatment');
  await attachPhoto(page, 'Posture.png');
  await getVisibleText(page, 'Posture.jpg').waitFor();
  await captureScreen(page, 'note-pain-and-files', {
    scrollTarget: getVisibleText(page, 'Posture.jpg'),
  });
  await getVisibleText(page, 'Posture.jpg').click();
  await page.getByLabel('Posture.jpg').waitFor();
  await captureScreen(page, 'file-viewer');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add file');
  await captureScreen(page, 'file-add');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a PDF/);
  await (
    await fileChooser
  ).setFiles({
    name: `${LONG_NAME}.pdf`,
    mimeType: 'application/pdf',
    buffer: await sampleAccount.download(
      `/clients/${appointments[1].clientId}/pdf`,
    ),
  });
  await pressButton(page, /\.pdf/);
  await captureScreen(page, 'file-viewer-pdf');
});

test('note conflicts', async ({page, practice}) => {
  const note = await createDraftNote(practice);
  await practice.patch(`/clients/${note.clientId}`, {name: LONG_NAME});
  await signIn(page, practice);
  await openNotesTab(page, LONG_NAME);
  await openListedNote(page, 'Draft');
  await disconnectServer(page);
  await getNoteField(page, 'Subjective').fill('Dull ache, worse on stairs.');
  await setAppStatus(page, 'background');
  await captureScreen(page, 'note-offline');

  await practice.patch(`/soap-notes/${note.id}`, {
    version: 1,
    subjective: 'Dull ache at night.',
    painScore: 6,
  });
  await reconnectServer(page);
  await getVisibleText(page, 'Keep both').waitFor();
  await captureScreen(page, 'note-conflict');

  await practice.post(`/soap-notes/${note.id}/sign`, {version: 2});
  await setAppStatus(page, 'active');
  await getVisibleText(page, 'Add as addendum').waitFor();
  await captureScreen(page, 'note-signed-conflict');
});

test('note phrases', async ({page, practice}) => {
  await signIn(page, practice);
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: /phrases/i}).click();
  await captureScreen(page, 'note-phrases');
});
