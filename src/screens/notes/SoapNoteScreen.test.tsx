import {fireEvent, screen} from '@testing-library/react-native';
import {
  addEarlierNote,
  AUTOSAVE_MS,
  createPhoneWithVisit,
  getServerNote,
  launchAtNote,
  SIGNATURE,
} from '../../../test/notes';
import {
  advanceTime,
  fillField,
  pressControl,
  setServerReachable,
} from '../../../test/renderApp';
import * as textField from '../../components/forms/TextField';

const LAST_NOTE = {
  subjective: 'Shoulder aches.',
  plan: 'Recheck range.',
  bodyAreas: ['right_shoulder' as const],
  painScore: 5,
};

async function launchWithLastNote() {
  const phone = createPhoneWithVisit();
  addEarlierNote(phone, LAST_NOTE);
  await launchAtNote(phone);
  return phone;
}

describe('editing', () => {
  test('a keystroke re-renders only its own field', async () => {
    const renderField = jest.spyOn(textField, 'TextField');
    await launchAtNote(createPhoneWithVisit());
    renderField.mockClear();

    fillField('Plan', 'R');

    expect(renderField.mock.calls.map(([props]) => props.label)).toEqual([
      'Plan',
    ]);
  });

  test('a phrase is added to the typed text', async () => {
    await launchAtNote(createPhoneWithVisit());
    fillField('Objective', 'Tender');

    await pressControl('Add “Tight”');

    expect(screen.getByLabelText('Objective')).toHaveDisplayValue(
      'Tender. Tight ',
    );
  });

  test('an area chosen from the list is saved', async () => {
    const phone = createPhoneWithVisit();
    await launchAtNote(phone);
    await pressControl('All areas');

    await pressControl('Left jaw', 'checkbox');
    await advanceTime(AUTOSAVE_MS);

    expect(getServerNote(phone).bodyAreas).toEqual(['left_jaw']);
  });

  test('a screen reader sets the pain score, shown beside last visit’s', async () => {
    await launchWithLastNote();

    fireEvent(
      screen.getByRole('slider', {name: 'Pain score'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );

    expect(screen.getByText('0 · was 5 last time')).toBeOnTheScreen();
  });

  test('starting from the last note copies its text and areas but not its score', async () => {
    const phone = await launchWithLastNote();

    await pressControl(/Start from last note/);
    await advanceTime(AUTOSAVE_MS);

    expect(getServerNote(phone)).toMatchObject({...LAST_NOTE, painScore: null});
  });

  test.each([
    [/^Keep what/, 'Shoulder aches.\nSlept badly'],
    [/^Replace what/, 'Shoulder aches.'],
  ])(
    'with text typed, starting from the last note asks first: %s',
    async (choice, expectedText) => {
      await launchWithLastNote();
      fillField('Subjective', 'Slept badly');
      await pressControl(/Start from last note/);

      await pressControl(choice);

      expect(screen.getByLabelText('Subjective')).toHaveDisplayValue(
        expectedText,
      );
    },
  );
});

describe('signing', () => {
  test('an empty note is refused', async () => {
    await launchAtNote(createPhoneWithVisit());

    await pressControl('Sign');

    expect(
      screen.getByText('Write something in the note before you sign it.'),
    ).toBeOnTheScreen();
  });

  test('text typed since the last autosave is in the signed note', async () => {
    const phone = createPhoneWithVisit({subjective: 'Ache'});
    await launchAtNote(phone);
    fillField('Plan', 'Rest');

    await pressControl('Sign');
    await pressControl('Sign note');

    expect(getServerNote(phone)).toMatchObject({plan: 'Rest', ...SIGNATURE});
  });

  test('cancelling the confirmation signs nothing', async () => {
    const phone = createPhoneWithVisit({subjective: 'Ache'});
    await launchAtNote(phone);

    await pressControl('Sign');
    await pressControl('Cancel');

    expect(getServerNote(phone).signedAt).toBeNull();
  });

  test('signing needs a connection', async () => {
    const phone = createPhoneWithVisit();
    await launchAtNote(phone);

    await setServerReachable(phone, false);

    expect(
      screen.getByRole('button', {name: 'Sign: Needs connection'}),
    ).toBeDisabled();
  });
});

describe('a signed note', () => {
  test('shows a new addendum', async () => {
    await launchAtNote(
      createPhoneWithVisit({subjective: 'Ache', ...SIGNATURE}),
    );
    await pressControl('Add addendum');
    fillField('Addendum', 'Soreness settled');

    await pressControl('Save addendum');

    expect(screen.getByText('Soreness settled')).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished addendum')).toBeNull();
  });

  test('discards an unfinished addendum once confirmed', async () => {
    await launchAtNote(
      createPhoneWithVisit({subjective: 'Ache', ...SIGNATURE}),
    );
    await pressControl('Add addendum');
    fillField('Addendum', 'Soreness settled');
    await pressControl('Close');

    await pressControl('Discard addendum');
    await pressControl('Discard');

    expect(screen.queryByText('Soreness settled')).toBeNull();
  });

  test('exports as a PDF', async () => {
    const phone = createPhoneWithVisit({subjective: 'Ache', ...SIGNATURE});
    await launchAtNote(phone);

    await pressControl('Export PDF');

    expect(phone.sharing.shareDownload).toHaveBeenCalledWith(
      expect.objectContaining({
        url: 'https://handspan.test/soap-notes/note-a1/pdf',
        filename: 'SOAP note Tom Whitfield 12 Jan 2027.pdf',
      }),
    );
  });
});
