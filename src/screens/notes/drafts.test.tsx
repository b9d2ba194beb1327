import {act, screen} from '@testing-library/react-native';
import {
  AUTOSAVE_MS,
  changeNote,
  createPhoneWithVisit,
  getServerNote,
  launchAtNote,
  openNote,
  SIGNATURE,
} from '../../../test/notes';
import type {FakePhone} from '../../../test/fakePhone';
import {
  advanceTime,
  fillField,
  pressControl,
  restartApp,
  setServerReachable,
} from '../../../test/renderApp';
import {ServerError} from '../../../test/ServerError';
import type {SoapNoteResponse} from '../../api/generated';
import type {SessionManager} from '../../store/SessionManager';

async function typeAndAutosave(text: string) {
  fillField('Subjective', text);
  await advanceTime(AUTOSAVE_MS);
}

async function refuseTokenAndSignIn(
  phone: FakePhone,
  sessionManager: SessionManager,
  therapistId = 'therapist-1',
) {
  phone.server.sessionError = new ServerError(401, {
    code: 'session_refused',
    message: 'Sign in again.',
  });
  await setServerReachable(phone, true);
  phone.server.sessionError = null;
  phone.server.practice.account.id = therapistId;
  await act(() =>
    sessionManager.signIn({email: 'maya@example.com', password: 'password'}),
  );
  await advanceTime();
}

describe('autosave', () => {
  test('text reaches the server within 5 seconds', async () => {
    const phone = createPhoneWithVisit();
    await launchAtNote(phone);

    await typeAndAutosave('Ache');

    expect(getServerNote(phone).subjective).toBe('Ache');
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test.each([
    ['leaving', () => pressControl('Back')],
    [
      'backgrounding',
      (phone: FakePhone) =>
        act(async () => phone.appState.setStatus('background')),
    ],
  ])(
    'text typed 2 seconds after an autosave is saved on %s',
    async (_name, interrupt) => {
      const phone = createPhoneWithVisit();
      await launchAtNote(phone);
      await typeAndAutosave('Ache');
      await advanceTime(2000);
      fillField('Subjective', 'Ache at night');

      await interrupt(phone);
      await advanceTime();

      expect(phone.server.data.soapNotes).toMatchObject([
        {appointmentId: 'a1', subjective: 'Ache at night'},
      ]);
    },
  );

  test('text typed offline survives a restart', async () => {
    const phone = createPhoneWithVisit();
    await launchAtNote(phone);
    await setServerReachable(phone, false);
    await typeAndAutosave('Ache');

    await restartApp(phone);
    await openNote();

    expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('Ache');
    expect(screen.getByText('Saved on phone')).toBeOnTheScreen();
  });

  test('a save whose response was lost does not conflict with later typing', async () => {
    const phone = createPhoneWithVisit();
    await launchAtNote(phone);
    phone.server.dropsResponses = true;
    await typeAndAutosave('Ache');
    phone.server.dropsResponses = false;

    await typeAndAutosave('Ache at night');

    expect(getServerNote(phone).subjective).toBe('Ache at night');
  });

  test('a failed write to the phone is shown while offline', async () => {
    const phone = createPhoneWithVisit();
    await launchAtNote(phone);
    await setServerReachable(phone, false);
    phone.storage.setMany.mockRejectedValue(new Error('The disk is full'));

    await typeAndAutosave('Ache');

    expect(
      screen.getByText('This phone couldn’t save your note'),
    ).toBeOnTheScreen();
  });
});

describe('a token refused before the autosave', () => {
  async function typeThenSignInAgain(phone: FakePhone, therapistId: string) {
    const sessionManager: SessionManager = await launchAtNote(phone);
    fillField('Subjective', 'Ache');
    await refuseTokenAndSignIn(phone, sessionManager, therapistId);
  }

  test('the text returns for the same therapist', async () => {
    const phone = createPhoneWithVisit();

    await typeThenSignInAgain(phone, 'therapist-1');

    expect(getServerNote(phone).subjective).toBe('Ache');
  });

  test('another therapist sees none of it', async () => {
    await typeThenSignInAgain(createPhoneWithVisit(), 'therapist-2');

    await openNote();

    expect(screen.getByLabelText('Subjective')).toHaveDisplayValue('');
  });
});

describe('an unfinished addendum', () => {
  async function typeAddendum() {
    const phone = createPhoneWithVisit({subjective: 'Ache', ...SIGNATURE});
    const sessionManager = await launchAtNote(phone);
    await pressControl('Add addendum');
    fillField('Addendum', 'Soreness settled');
    return {phone, sessionManager};
  }

  test('survives a restart, and is not sent', async () => {
    const {phone} = await typeAddendum();
    await advanceTime(AUTOSAVE_MS);

    await restartApp(phone);
    await openNote();

    expect(screen.getByText('Soreness settled')).toBeOnTheScreen();
    expect(getServerNote(phone).addenda).toEqual([]);
  });

  test('survives a token refused before the autosave', async () => {
    const {phone, sessionManager} = await typeAddendum();

    await refuseTokenAndSignIn(phone, sessionManager);
    await openNote();

    expect(screen.getByText('Soreness settled')).toBeOnTheScreen();
  });
});

describe('two phones', () => {
  /** The other phone's change is downloaded while this one still has unsaved keystrokes. */
  async function createConflict(remoteChanges: Partial<SoapNoteResponse>) {
    const phone = createPhoneWithVisit({subjective: 'Ache'});
    await launchAtNote(phone);
    fillField('Subjective', 'Ache on stairs');
    changeNote(getServerNote(phone), remoteChanges);
    await setServerReachable(phone, true);
    return phone;
  }

  test('both versions are shown', async () => {
    await createConflict({subjective: 'Ache at night'});

    expect(screen.getAllByText(/^Ache (on stairs|at night)$/)).toHaveLength(2);
  });

  test('keeping both saves both texts', async () => {
    const phone = await createConflict({
      subjective: 'Ache at night',
      plan: 'Rest',
    });

    await pressControl('Keep both');

    expect(getServerNote(phone)).toMatchObject({
      subjective: 'Ache at night\nAche on stairs',
      plan: 'Rest',
    });
  });

  test.each([
    ['Keep only this phone’s', 'Ache on stairs'],
    ['Keep only the other device’s', 'Ache at night'],
  ])('%s saves %j once confirmed', async (choice, expectedText) => {
    const phone = await createConflict({subjective: 'Ache at night'});

    await pressControl(choice);
    await pressControl('Discard');

    expect(screen.getByLabelText('Subjective')).toHaveDisplayValue(
      expectedText,
    );
    expect(getServerNote(phone).subjective).toBe(expectedText);
  });

  test('text for a note that was signed first becomes an addendum', async () => {
    const phone = await createConflict(SIGNATURE);

    await pressControl('Add as addendum');

    expect(getServerNote(phone).addenda).toMatchObject([
      {text: 'Subjective: Ache on stairs'},
    ]);
    expect(
      screen.queryByText('This note was signed on another device'),
    ).toBeNull();
  });
});
