import type { UploadFile } from '@/services/device/files';

export type PickedDocument = UploadFile & { readonly byteCount: number | null };

export type DocumentService = {
  /** Null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Opens the share sheet, from which the user can also save the file. */
  shareFile(file: UploadFile): Promise<void>;
};
