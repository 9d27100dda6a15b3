import { buildPhotoWrites, type PendingPhoto } from '@/domain/photos/pending-photo';
import { buildCreate, type Write } from '@/domain/sync/write';

export type MessageDraft = { readonly text: string; readonly photo: PendingPhoto | null };

/** One group: the message, then its photo. */
export function buildMessageWrites(
  messageId: string,
  siteId: string,
  { text, photo }: MessageDraft,
): Write[] {
  return [
    buildCreate('message', messageId, { siteId, text: text.trim(), photoId: photo?.id ?? null }),
    ...buildPhotoWrites({ parentType: 'message', parentId: messageId }, photo ? [photo] : []),
  ];
}
