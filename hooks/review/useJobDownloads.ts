import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MissingValue } from '@/domain/cbrs/registration';
import type { MissingPhoto } from '@/domain/downloads/protocol';
import type { JobReview } from '@/domain/review/job-review';
import { useFileDownload, type FileDownload } from '@/hooks/office/useFileDownload';
import { useSession } from '@/hooks/useSession';
import {
  fetchCloseoutSummary,
  fetchMissingValues,
  getCloseoutPath,
  getRegistrationPath,
} from '@/services/api/closeout-api';

type JobDownloads = {
  readonly download: FileDownload;
  readonly downloadPackage: (extension: 'pdf' | 'zip') => Promise<void>;
  readonly downloadRegistration: (candidateId: string) => Promise<void>;
  /** What stopped the last `downloadPackage`. */
  readonly missingPhotos: readonly MissingPhoto[];
  /** What stopped the last `downloadRegistration`. */
  readonly missingValues: readonly MissingValue[];
};

export function useJobDownloads({ job, site }: JobReview): JobDownloads {
  const { t } = useTranslation('labels');
  const { api } = useSession();
  const download = useFileDownload();
  const [missingPhotos, setMissingPhotos] = useState<readonly MissingPhoto[]>([]);
  const [missingValues, setMissingValues] = useState<readonly MissingValue[]>([]);

  function downloadPackage(extension: 'pdf' | 'zip'): Promise<void> {
    return download.startDownload(async () => {
      const summary = await fetchCloseoutSummary(api, job.id);
      setMissingPhotos(summary.missingPhotos);
      if (summary.missingPhotos.length > 0) {
        return null;
      }
      return {
        urlPath: getCloseoutPath(job.id, extension),
        nameParts: [site.code, t(`jobType.${job.type}`), 'closeout'],
        extension,
        estimatedByteCount: summary.estimatedBytes[extension],
      };
    });
  }

  function downloadRegistration(candidateId: string): Promise<void> {
    return download.startDownload(async () => {
      const urlPath = getRegistrationPath(job.id, candidateId);
      const values = await fetchMissingValues(api, urlPath);
      setMissingValues(values);
      const nameParts = [site.code, 'sas-registration'];
      return values.length > 0 ? null : { urlPath, nameParts, extension: 'json' };
    });
  }

  return { download, downloadPackage, downloadRegistration, missingPhotos, missingValues };
}
