/** Drives sessions and their stores without rendering the app. */
import type {UnknownAction} from '@reduxjs/toolkit';
import {saveDraft} from '../src/store/draftActions';
import {SessionManager} from '../src/store/SessionManager';
import {draftOpened, listDrafts} from '../src/store/slices/drafts';
import {syncPractice} from '../src/store/sync/syncPractice';
import type {AppDispatch, AppThunk} from '../src/store/types';
import {buildAppointment, buildClient} from './factories';
import {createFakePhone, type FakePhone} from './fakePhone';
import {ServerError} from './ServerError';

export const appointment = buildAppointment();

export async function settle(promise: unknown) {
  await jest.advanceTimersByTimeAsync(100);
  await promise;
  await jest.advanceTimersByTimeAsync(100);
}

export function createPhone() {
  const phone = createFakePhone();
  phone.server.clients.push(buildClient());
  phone.server.data.appointments.push(buildAppointment());
  return phone;
}

export async function launch(phone: FakePhone) {
  const manager = new SessionManager(phone);
  await settle(manager.restoreSession());
  return manager;
}

export async function signIn(phone: FakePhone) {
  phone.server.isReachable = true;
  phone.server.sessionError = null;
  const manager = await launch(phone);
  await settle(
    manager.signIn({email: 'maya@example.com', password: 'password'}),
  );
  await dispatch(manager, syncPractice());
  return manager;
}

function getStore(manager: SessionManager) {
  const session = manager.getState();
  if (session.status !== 'signed_in') {
    throw new Error(
      `Expected a signed-in session, but its status is ${session.status}`,
    );
  }
  return session.store;
}

export function dispatch(
  manager: SessionManager,
  action: AppThunk<unknown> | UnknownAction,
) {
  return settle((getStore(manager).dispatch as AppDispatch)(action));
}

export const getStoreState = (manager: SessionManager) =>
  getStore(manager).getState();

export const listDraftTexts = (manager: SessionManager) =>
  listDrafts(getStoreState(manager).drafts).map(
    draft => draft.content.subjective,
  );

export const listStoredKeys = (phone: FakePhone) => [
  ...phone.storage.values.keys(),
];

export async function signInWithUnsentDraft(phone: FakePhone) {
  const manager = await signIn(phone);
  phone.server.isReachable = false;
  await dispatch(manager, draftOpened({appointment, note: null}));
  await dispatch(manager, saveDraft(appointment.id, {subjective: 'Sore neck'}));
  return manager;
}

export async function refuseSession(
  phone: FakePhone,
  manager: SessionManager,
  status: number,
  code: string,
) {
  phone.server.isReachable = true;
  phone.server.sessionError = new ServerError(status, {code, message: ''});
  await dispatch(manager, syncPractice());
}
