/** Drives sessions and their stores without rendering the app. */
import type {UnknownAction} from '@reduxjs/toolkit';
import {saveDraft} from '../src/store/draftActions';
import {SessionManager} from '../src/store/SessionManager';
import {draftOpened, listDrafts} from '../src/store/slices/drafts';
import {syncPractice} from '../src/store/sync/syncPractice';
import type {AppDispatch, AppThunk} from '../src/store/types';
import {buildAppointment} from './factories';
import type {FakePhone} from './fakePhone';
import {ServerError} from './ServerError';

export const appointment = buildAppointment();

/** Runs the fake timers before and after `promise`, so that it and its storage writes finish. */
export async function awaitWithTimers(promise: unknown) {
  await jest.advanceTimersByTimeAsync(100);
  await promise;
  await jest.advanceTimersByTimeAsync(100);
}

/** A new process's session manager, with whatever the phone has stored. */
export async function restoreSession(phone: FakePhone) {
  const manager = new SessionManager(phone);
  await awaitWithTimers(manager.restoreSession());
  return manager;
}

export async function signIn(phone: FakePhone) {
  phone.server.isReachable = true;
  phone.server.sessionError = null;
  const manager = await restoreSession(phone);
  await awaitWithTimers(
    manager.signIn({email: 'maya@example.com', password: 'password'}),
  );
  await dispatchAction(manager, syncPractice());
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

export function dispatchAction(
  manager: SessionManager,
  action: AppThunk<unknown> | UnknownAction,
) {
  return awaitWithTimers((getStore(manager).dispatch as AppDispatch)(action));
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
  await dispatchAction(manager, draftOpened({appointment, note: null}));
  await dispatchAction(
    manager,
    saveDraft(appointment.id, {subjective: 'Sore neck'}),
  );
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
  await dispatchAction(manager, syncPractice());
}
