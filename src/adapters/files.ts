export interface PickedFile {
  name: string;
  byteCount: number;
  appendToForm(form: FormData, fieldName: string): void;
  /** Deletes the temporary copy that the picker made. */
  discard(): Promise<void>;
}

export type DocumentKind = 'pdf' | 'spreadsheet';

/** Each method resolves to null if the therapist cancels. */
export interface Files {
  pickDocument(kind: DocumentKind): Promise<PickedFile | null>;
  pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null>;
}

export interface Download {
  url: string;
  headers: Record<string, string>;
  filename: string;
  mimeType: string;
}

/** Closing the share sheet without sharing is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /**
   * Streams `download` to a temporary file, opens the share sheet, then deletes the file.
   * Rejects with an `ApiError` if the server refuses or cannot be reached.
   */
  shareDownload(download: Download): Promise<void>;
}
