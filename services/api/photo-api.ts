import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { Photo } from '@/domain/records/photo';
import { ApiError } from '@/services/api/api-error';
import { parseReply } from '@/services/api/parse-reply';
import type { FileService } from '@/services/device/files';

const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const JPEG_SIGNATURE = [0xff, 0xd8];

const uploadReplySchema = z.object({ remoteUrl: z.string() });

export type PhotoSize = 'thumb' | 'full';

export async function uploadPhotoFile(
  api: AxiosInstance,
  files: FileService,
  photo: Photo,
  uri: string,
): Promise<void> {
  const form = new FormData();
  form.append('photoId', photo.id);
  form.append('parentType', photo.parentType);
  form.append('parentId', photo.parentId);
  await files.appendToForm(form, 'file', { uri, name: `${photo.id}.jpg`, mimeType: 'image/jpeg' });
  parseReply(uploadReplySchema, await api.post('/photos', form, { timeout: TRANSFER_TIMEOUT_MS }));
}

export async function downloadPhotoFile(
  api: AxiosInstance,
  remoteUrl: string,
  size: PhotoSize,
): Promise<Uint8Array> {
  const response = await api.get<ArrayBuffer>(remoteUrl, {
    params: size === 'thumb' ? { size } : {},
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  const content = new Uint8Array(response.data);
  if (!JPEG_SIGNATURE.every((byte, index) => content[index] === byte)) {
    throw new ApiError(`The reply to ${remoteUrl} is not a JPEG.`);
  }
  return content;
}
