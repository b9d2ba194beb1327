import throttle from 'lodash.throttle';
import {useSyncExternalStore} from 'react';
import {saveDraft} from '../../store/draftActions';
import {
  draftUpdated,
  EMPTY_NOTE_CONTENT,
  type Draft,
  type NoteContent,
} from '../../store/slices/drafts';
import type {AppDispatch, RootState} from '../../store/types';

const AUTOSAVE_INTERVAL_MS = 5000;

interface EditorStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}

/**
 * One visit's draft, with the edits made since its last autosave. Those stay outside Redux,
 * because every change to a draft is encrypted and written to the phone.
 */
export class NoteEditor {
  private pendingChanges: Partial<NoteContent> = {};
  private pendingAddendumText: string | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly scheduleSave = throttle(
    () => this.save(),
    AUTOSAVE_INTERVAL_MS,
    {leading: false},
  );

  constructor(
    private readonly store: EditorStore,
    readonly appointmentId: string,
  ) {}

  getDraft(): Draft | undefined {
    return this.store.getState().drafts.byAppointmentId[this.appointmentId];
  }

  getContent(): NoteContent {
    return {
      ...(this.getDraft()?.content ?? EMPTY_NOTE_CONTENT),
      ...this.pendingChanges,
    };
  }

  getAddendumText = (): string =>
    this.pendingAddendumText ?? this.getDraft()?.addendumText ?? '';

  hasPendingChanges(): boolean {
    return (
      this.pendingAddendumText !== null ||
      Object.keys(this.pendingChanges).length > 0
    );
  }

  edit(changes: Partial<NoteContent>): void {
    Object.assign(this.pendingChanges, changes);
    this.scheduleSave();
    this.notifyListeners();
  }

  editAddendum(text: string): void {
    this.pendingAddendumText = text;
    this.scheduleSave();
    this.notifyListeners();
  }

  clearAddendum(): void {
    this.editAddendum('');
    this.save();
  }

  /** Hands the pending edits to the draft at once. Storing and sending it follow. */
  save(): void {
    if (this.hasPendingChanges() && this.getDraft()) {
      this.scheduleSave.cancel();
      const {appointmentId} = this;
      this.store.dispatch(
        draftUpdated({appointmentId, addendumText: this.getAddendumText()}),
      );
      this.store.dispatch(saveDraft(appointmentId, this.pendingChanges));
      this.pendingAddendumText = null;
      this.pendingChanges = {};
      this.notifyListeners();
    }
  }

  subscribe = (listener: () => void) => {
    const unsubscribeFromStore = this.store.subscribe(listener);
    this.listeners.add(listener);
    return () => {
      unsubscribeFromStore();
      this.listeners.delete(listener);
    };
  };

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}

/** Re-renders only when `field` changes. */
export function useNoteField<Field extends keyof NoteContent>(
  editor: NoteEditor,
  field: Field,
): NoteContent[Field] {
  return useSyncExternalStore(
    editor.subscribe,
    () => editor.getContent()[field],
  );
}

export function useAddendumText(editor: NoteEditor): string {
  return useSyncExternalStore(editor.subscribe, editor.getAddendumText);
}
