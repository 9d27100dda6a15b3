export type UploadFile = { readonly uri: string; readonly name: string; readonly mimeType: string };

export type DownloadOptions = {
  readonly headers?: Record<string, string>;
  readonly onProgress?: (receivedByteCount: number) => void;
  readonly signal?: AbortSignal;
};

/** The app's own storage. A `path` is relative to it, because its location changes on iOS updates. */
export type FileService = {
  /** Moves the file at `sourceUri` to `path`, creating directories. A failure leaves no file. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Stores the body of a 2xx response at `path` and returns its size in bytes. */
  downloadFile(url: string, path: string, options?: DownloadOptions): Promise<number>;
  writeFile(path: string, content: Uint8Array): Promise<void>;
  /** A URI that images and uploads can read, or null if there is no such file. */
  findUri(path: string): Promise<string | null>;
  /** The total size of a file or directory, or 0 if it does not exist. */
  getByteCount(path: string): Promise<number>;
  /** Removes a file or a directory, if it exists. */
  remove(path: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: UploadFile): Promise<void>;
};
