import type { LocalFile } from './files';

export type ImageSource = 'camera' | 'library';

export interface ImagePicker {
  /** Resolves to null when the user cancels. */
  pickImage(source: ImageSource): Promise<LocalFile | null>;
}
