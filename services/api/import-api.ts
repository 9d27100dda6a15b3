import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { ColumnChoice, ImportOptions, ImportResponse } from '@/domain/imports/protocol';
import { parseReply } from '@/services/api/parse-reply';
import type { FileService, UploadFile } from '@/services/device/files';

const IMPORT_TIMEOUT_MS = 10 * 60_000;

/** Enough to tell our server's reply from a captive portal's, without walking 100,000 rows. */
const replyMarkerSchema = z.object({ saved: z.boolean() });

export type ImportRequest = Partial<ImportOptions> & {
  readonly file: UploadFile;
  readonly columns?: ColumnChoice;
};

export async function sendImport(
  api: AxiosInstance,
  files: FileService,
  { file, columns = {}, ...options }: ImportRequest,
  onUploadProgress: (fraction: number) => void,
): Promise<ImportResponse> {
  const form = new FormData();
  form.append('columns', JSON.stringify(columns));
  await files.appendToForm(form, 'file', file);
  const response = await api.post<ImportResponse>('/imports/sites', form, {
    params: options,
    timeout: IMPORT_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });
  parseReply(replyMarkerSchema, response);
  return response.data;
}
