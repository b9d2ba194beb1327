import type {Adapters} from '../adapters';
import {isApiError, isUnreachableError} from '../api/errors';
import type {Credentials, Practice, SessionToken} from '../api/generated';
import {createRequestSender} from '../api/http';
import {setTimeZone} from '../utils/dates';
import {createStore, type SessionStore} from './createStore';
import {draftsRemoved, isDraftRemovable, listDrafts} from './slices/drafts';
import {ownerVerified} from './slices/lock';
import {preferencesChanged} from './slices/preferences';
import {CorruptValueError, EncryptedStorage} from './storage/EncryptedStorage';
import {syncPractice} from './sync/syncPractice';
import type {AppThunk, SessionEndReason} from './types';

// Its absence marks a reinstalled app, whose keychain can still hold a token.
const SESSION_KEY = 'session';

export type SessionState =
  | {status: 'loading'}
  | {status: 'storage_error'}
  | {status: 'signed_out'; reason?: SessionEndReason}
  | {status: 'signed_in'; store: SessionStore['store']};

interface ActiveSession extends SessionStore {
  token: string;
  cache: EncryptedStorage;
  retained: EncryptedStorage;
}

// Not a mutation, since the sync that follows a mutation would use the revoked token.
const sendAccountDeletion: AppThunk<Promise<void>> = (
  _dispatch,
  _getState,
  {sendRequest},
) => sendRequest({method: 'DELETE', url: '/account'});

/** Starts and ends sessions. Each has its own store, so no state passes between therapists. */
export class SessionManager {
  private state: SessionState = {status: 'loading'};
  private session: ActiveSession | null = null;
  private restoration: Promise<void> | null = null;
  private cleanup: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly adapters: Adapters) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Restores the stored session once. After a storage error, calling it again retries. */
  restoreSession = (): Promise<void> => {
    this.restoration ??= this.readSession().catch(this.reportStorageError);
    return this.restoration;
  };

  /** Discards everything on the phone, unsent work included, for storage that stays unreadable. */
  async eraseStorage(): Promise<void> {
    const {keychain, notifications, widget} = this.adapters;
    await keychain.deleteSecret('sessionToken');
    // Opening the storage without its key removes every value.
    await keychain.deleteSecret('storageKey');
    await Promise.allSettled([widget.clearData(), notifications.cancelAll()]);
    await this.restoreSession();
  }

  async signIn(credentials: Credentials): Promise<void> {
    try {
      const {token} = await createRequestSender(this.adapters)<SessionToken>({
        method: 'POST',
        url: '/auth/sign-in',
        data: credentials,
      });
      const practice = await createRequestSender(
        this.adapters,
        token,
      )<Practice>({url: '/practice'});
      await this.cleanup;
      const storage = await this.openStorage();
      const cache = storage.createNamespace('cache');
      await cache.clear();
      await this.adapters.keychain.setSecret('sessionToken', token);
      await cache.setJson({[SESSION_KEY]: practice});
      await this.startSession(storage, token, practice, false).catch(
        this.reportStorageError,
      );
    } catch (error) {
      if (!isApiError(error, 'subscription_inactive')) {
        throw error;
      }
      this.setState({status: 'signed_out', reason: 'subscription_inactive'});
    }
  }

  /** Wipes the cached records. Unsent work is kept, unless the account was deleted. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const {session} = this;
    this.session = null;
    this.setState({status: 'signed_out', reason});
    if (session) {
      const wipe = this.wipeSession(session, reason);
      // A failed wipe must not fail the next sign-in, which clears the cache again.
      this.cleanup = wipe.catch(() => undefined);
      await wipe;
    }
  }

  /** Deletes the account on the server, then all that this phone holds for it. */
  async deleteAccount(): Promise<void> {
    const {store, retained} = this.session!;
    try {
      await store.dispatch(sendAccountDeletion);
    } catch (error) {
      if (!isUnreachableError(error)) {
        throw error;
      }
      // With no response, a refused token is the only evidence that the deletion took place.
      const {state} = this;
      if (state.status !== 'signed_out' || state.reason !== 'token_refused') {
        store.dispatch(preferencesChanged({isDeletionUnconfirmed: true}));
        store.dispatch(syncPractice());
        throw error;
      }
    }
    await this.endSession('account_deleted');
    // A concurrent request can end the session as `token_refused` first, which keeps unsent work.
    await this.cleanup;
    await retained.clear();
  }

  private async readSession(): Promise<void> {
    const storage = await this.openStorage();
    const cache = storage.createNamespace('cache');
    try {
      const [token, practice] = await Promise.all([
        this.adapters.keychain.getSecret('sessionToken'),
        cache.getJson<Practice>(SESSION_KEY),
      ]);
      if (token && practice) {
        return await this.startSession(storage, token, practice, true);
      }
    } catch (error) {
      // Signing in again replaces a corrupt cache, and keeps the unsent work.
      if (!(error instanceof CorruptValueError)) {
        throw error;
      }
    }
    await Promise.all([
      this.adapters.keychain.deleteSecret('sessionToken'),
      cache.clear(),
    ]);
    this.setState({status: 'signed_out'});
  }

  private reportStorageError = (): void => {
    this.restoration = null;
    this.setState({status: 'storage_error'});
  };

  private async startSession(
    storage: EncryptedStorage,
    token: string,
    practice: Practice,
    isRestored: boolean,
  ): Promise<void> {
    const cache = storage.createNamespace('cache');
    const retained = storage.createNamespace(`retained/${practice.account.id}`);
    const endSession = async (reason: SessionEndReason) => {
      // A late response to an earlier session must not end the current one.
      if (this.session?.token === token) {
        const {isDeletionUnconfirmed} =
          this.session.store.getState().preferences;
        const isDeleted = reason === 'token_refused' && isDeletionUnconfirmed;
        await this.endSession(isDeleted ? 'account_deleted' : reason);
      }
    };
    const {store, persistor} = await createStore({
      adapters: this.adapters,
      token,
      practice,
      cache,
      retained,
      endSession,
    });
    setTimeZone(store.getState().practice.account.timezone);
    this.session = {store, persistor, token, cache, retained};
    if (!isRestored) {
      // The password that was just typed also opens the lock.
      store.dispatch(ownerVerified());
    }
    this.setState({status: 'signed_in', store});
  }

  private async wipeSession(
    {store, persistor, token, cache, retained}: ActiveSession,
    reason: SessionEndReason,
  ): Promise<void> {
    const {keychain, notifications, widget} = this.adapters;
    cache.close();
    // Offline, the server's session lapses by itself; the token leaves the phone either way.
    createRequestSender(
      this.adapters,
      token,
    )({method: 'POST', url: '/auth/sign-out'}).catch(() => undefined);
    await Promise.allSettled([
      keychain.deleteSecret('sessionToken'),
      cache.clear(),
      widget.clearData(),
      notifications.cancelAll(),
    ]);

    // By now an open editor has unmounted and handed over its last keystrokes.
    const sentDrafts = listDrafts(store.getState().drafts).filter(
      isDraftRemovable,
    );
    store.dispatch(draftsRemoved(sentDrafts.map(draft => draft.appointmentId)));
    await persistor.flush();
    retained.close();
    if (reason === 'account_deleted') {
      await retained.clear();
    }
  }

  private openStorage(): Promise<EncryptedStorage> {
    return EncryptedStorage.open(this.adapters.storage, this.adapters.keychain);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
