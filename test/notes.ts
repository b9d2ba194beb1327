import {act, screen} from '@testing-library/react-native';
import type {AppointmentResponse, SoapNoteResponse} from '../src/api/generated';
import type {Routes} from '../src/navigation/routes';
import {
  APPOINTMENT_ID,
  buildAppointment,
  buildNote,
  CLIENT_ID,
  NOW,
} from './factories';
import {createPhoneWithAppointment, type FakePhone} from './fakePhone';
import {advanceTime, launchSignedInApp} from './renderApp';
import {findById} from './serverRoutes';

export const AUTOSAVE_MS = 5000;
export const SIGNATURE = {signedAt: NOW, signedBy: 'Maya Ellis'};

/** A phone whose server has a completed visit, with `note` if given, and can sign notes. */
export function createPhoneWithVisit(
  note?: Partial<SoapNoteResponse>,
  visit: Partial<AppointmentResponse> = {},
): FakePhone {
  const phone = createPhoneWithAppointment({status: 'completed', ...visit});
  const notes = phone.server.data.soapNotes;
  if (note) {
    notes.push(buildNote(note));
  }
  phone.server.addRoute('POST /soap-notes/:id/sign', ({params}) =>
    changeNote(findById(notes, params.id), SIGNATURE),
  );
  phone.server.addRoute<{text: string}>(
    'POST /soap-notes/:id/addenda',
    ({params, body}) => {
      const signedNote = findById(notes, params.id);
      return changeNote(signedNote, {
        addenda: [...signedNote.addenda, {text: body.text, at: NOW}],
      });
    },
  );
  return phone;
}

export function addEarlierNote(
  phone: FakePhone,
  fields: Partial<SoapNoteResponse>,
): void {
  phone.server.data.appointments.push(
    buildAppointment({
      id: 'a0',
      start: '2026-12-15T10:00:00Z',
      status: 'completed',
    }),
  );
  phone.server.data.soapNotes.push(
    buildNote({appointmentId: 'a0', ...SIGNATURE, ...fields}),
  );
}

export function changeNote(
  note: SoapNoteResponse,
  changes: Partial<SoapNoteResponse>,
): SoapNoteResponse {
  return Object.assign(note, changes, {version: note.version + 1});
}

export function getServerNote(phone: FakePhone): SoapNoteResponse {
  return findById(phone.server.data.soapNotes, `note-${APPOINTMENT_ID}`);
}

/** Opens a screen directly, without the screens that lead to it. */
export async function openScreen<Name extends keyof Routes>(
  name: Name,
  params?: Routes[Name],
): Promise<void> {
  const [rootScreen] = screen.UNSAFE_root.findAll(
    (node: {props: {navigation?: {navigate?: unknown}}}) =>
      !!node.props.navigation?.navigate,
  );
  await act(() => rootScreen.props.navigation.navigate(name, params));
  await advanceTime();
}

export function openNote(): Promise<void> {
  return openScreen('SoapNote', {
    appointmentId: APPOINTMENT_ID,
    clientId: CLIENT_ID,
  });
}

export async function launchAtNote(phone: FakePhone) {
  const sessionManager = await launchSignedInApp(phone);
  await openNote();
  return sessionManager;
}
