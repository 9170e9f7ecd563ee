/** A UTF-8 text file in the cache directory. */
export interface TemporaryFile {
  append(text: string): Promise<void>;
  /** Opens the share sheet. */
  share(): Promise<'shared' | 'cancelled'>;
}

export interface PickedFile {
  name: string;
  sizeInBytes: number;
  /** Decodes the whole file as UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Creates an empty file, replacing any with this name. */
  createTemporaryFile(file: { name: string; mimeType: string }): Promise<TemporaryFile>;
  deleteTemporaryFiles(): Promise<void>;
  /** Opens the document picker. Resolves null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
