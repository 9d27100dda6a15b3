import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildFileName } from '@/domain/downloads/file-name';
import { MEDIA_TYPES, type FileExtension } from '@/domain/downloads/protocol';
import { useDevice } from '@/hooks/useDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { useSession } from '@/hooks/useSession';
import { ApiError } from '@/services/api/api-error';
import { getUserDirectory } from '@/services/photos/photo-paths';

type ServerFile = {
  readonly urlPath: string;
  readonly nameParts: readonly string[];
  readonly extension: FileExtension;
  readonly estimatedByteCount?: number;
};

type DownloadProgress = { readonly byteCount: number; readonly estimatedByteCount?: number };

export type FileDownload = {
  /**
   * Syncs, downloads the file that `prepareFile` resolves to (unless it is null), and opens the
   * share sheet. It does nothing while another download is running.
   */
  readonly startDownload: (prepareFile: () => Promise<ServerFile | null>) => Promise<void>;
  /** Unmounting also cancels. */
  readonly cancelDownload: () => void;
  readonly progress: DownloadProgress | null;
  readonly errorText: string | null;
};

export function useFileDownload(): FileDownload {
  const { t } = useTranslation(['office', 'common']);
  const { describeError } = useErrorText();
  const { files, documents, system } = useDevice();
  const { user, sync, requestAccessToken } = useSession();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function shareServerFile(file: ServerFile, signal: AbortSignal): Promise<void> {
    const { urlPath, nameParts, extension, estimatedByteCount } = file;
    const name = `${buildFileName(nameParts)}.${extension}`;
    const directory = `${getUserDirectory(user.id)}/downloads`;
    const path = `${directory}/${name}`;
    try {
      // Axios would hold the whole body in memory, and a package can be hundreds of megabytes.
      await files.downloadFile(`${system.serverUrl}${urlPath}`, path, {
        headers: { Authorization: `Bearer ${await requestAccessToken()}` },
        onProgress: (byteCount) => setProgress({ byteCount, estimatedByteCount }),
        signal,
      });
      const uri = await files.findUri(path);
      if (uri === null) {
        throw new Error(`The downloaded file ${path} does not exist.`);
      }
      await documents.shareFile({ uri, name, mimeType: MEDIA_TYPES[extension] });
    } finally {
      await files.remove(directory);
    }
  }

  const startDownload: FileDownload['startDownload'] = async (prepareFile) => {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorText(null);
    setProgress({ byteCount: 0 });
    try {
      // The server builds the file, so it must first have this phone's changes.
      const outcome = await sync.requestSync();
      if (outcome !== 'completed') {
        setErrorText(t(`common:syncOutcome.${outcome === 'offline' ? 'unreachable' : outcome}`));
        return;
      }
      const file = await prepareFile();
      if (file) {
        await shareServerFile(file, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        setErrorText(error instanceof ApiError ? describeError(error) : t('download.interrupted'));
      }
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  };

  return {
    startDownload,
    cancelDownload: () => controllerRef.current?.abort(),
    progress,
    errorText,
  };
}
