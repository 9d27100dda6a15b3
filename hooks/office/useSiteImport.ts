import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportResponse } from '@/domain/imports/protocol';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/domain/limits';
import { useDevice } from '@/hooks/useDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { useSession } from '@/hooks/useSession';
import { ApiError } from '@/services/api/api-error';
import { sendImport, type ImportRequest } from '@/services/api/import-api';
import { showErrorToast } from '@/store/toasts';

const LIMITS = { megabytes: MAX_IMPORT_BYTES / 1024 ** 2, rows: MAX_IMPORT_ROW_COUNT };

export type ImportResult = { readonly request: ImportRequest; readonly response: ImportResponse };

export type SiteImport = {
  /** The last reply: a preview, or a saved import. A request that fails leaves it in place. */
  readonly result: ImportResult | null;
  /** Null unless a request is running. */
  readonly progress: { readonly uploadFraction: number; readonly isSaving: boolean } | null;
  readonly errorText: string | null;
  readonly pickFile: () => Promise<void>;
  readonly previewFile: (request: ImportRequest) => void;
  readonly saveFile: (request: ImportRequest) => void;
  readonly retryRequest: () => void;
};

export function useSiteImport(): SiteImport {
  const { t } = useTranslation('office');
  const { describeError } = useErrorText();
  const { documents, files } = useDevice();
  const { api, sync } = useSession();
  const [result, setResult] = useState<ImportResult | null>(null);
  const [uploadFraction, setUploadFraction] = useState(0);

  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn(request: ImportRequest): Promise<void> {
      setUploadFraction(0);
      // The server matches rows against its own sites, so it must have those made on this phone.
      await sync.requestSync();
      let response = await sendImport(api, files, request, setUploadFraction);
      if (!request.dryRun && !response.saved) {
        // A refused save counts nothing, and the preview needs the counts.
        response = await sendImport(api, files, { ...request, dryRun: true }, setUploadFraction);
      }
      setResult({ request, response });
    },
  });

  function previewFile(request: ImportRequest): void {
    mutate({ ...request, dryRun: true });
  }

  async function pickFile(): Promise<void> {
    const file = await documents.pickDocument();
    if ((file?.byteCount ?? 0) > MAX_IMPORT_BYTES) {
      showErrorToast(t('import.tooLarge', LIMITS));
    } else if (file) {
      setResult(null);
      previewFile({ file });
    }
  }

  function describeFailure(failure: Error): string {
    const apiError = failure instanceof ApiError ? failure : null;
    if (apiError?.status === 413) {
      return t('import.tooLarge', LIMITS);
    }
    const isSaveUnconfirmed = apiError?.code === null && !variables?.dryRun;
    return isSaveUnconfirmed ? t('import.unconfirmed') : describeError(failure);
  }

  return {
    result,
    progress: isPending ? { uploadFraction, isSaving: !variables.dryRun } : null,
    errorText: error && describeFailure(error),
    pickFile,
    previewFile,
    saveFile: (request) => mutate({ ...request, dryRun: false }),
    retryRequest: () => variables && mutate(variables),
  };
}
