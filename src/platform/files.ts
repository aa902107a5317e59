export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export type DocumentKind = 'audio' | 'image' | 'pdf' | 'spreadsheet' | 'video';

export interface FileAccess {
  /** Resolves to null when the user cancels. */
  pickDocument(kinds: DocumentKind[]): Promise<LocalFile | null>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Opens the share sheet. Cancelling it is not an error. */
  shareTextFile(file: TextFile): Promise<void>;
}
