import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import type { PhotoSize } from '@/services/api/photo-api';
import type { PhotoFile } from '@/services/photos/photo-library';

const RETRY_INTERVAL_MS = 3000;

type PhotoUri = {
  /** Null while loading, and when the file is neither on the phone nor available from the server. */
  readonly uri: string | null;
  readonly isLoading: boolean;
};

export function usePhotoUri(photo: PhotoFile, size: PhotoSize): PhotoUri {
  const { photos } = useSession();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { fileId, remoteUrl } = photo;
  const { data, isPending } = useQuery({
    queryKey: ['photoUri', fileId, size, remoteUrl],
    queryFn: () => photos.findUri({ fileId, remoteUrl }, size),
    // The image stays on screen when its upload sets `remoteUrl`.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey[1] === fileId ? previousUri : undefined,
    refetchInterval: ({ state }) =>
      isOnline && state.status === 'error' ? RETRY_INTERVAL_MS : false,
    // Clearing the synced files invalidates the URI.
    gcTime: 0,
  });
  return { uri: data ?? null, isLoading: isPending };
}
