import type { AxiosInstance } from 'axios';
import { z } from 'zod';
import type { MissingValue } from '@/domain/cbrs/registration';
import type { CloseoutSummary } from '@/domain/downloads/protocol';
import { ApiError } from '@/services/api/api-error';
import { parseReply } from '@/services/api/parse-reply';

const summarySchema = z.object({
  photoCount: z.number(),
  missingPhotos: z.array(
    z.object({
      id: z.string(),
      subject: z.string(),
      label: z.string(),
      caption: z.string(),
      authorName: z.string(),
    }),
  ),
  estimatedBytes: z.object({ pdf: z.number(), zip: z.number() }),
});

export async function fetchCloseoutSummary(
  api: AxiosInstance,
  jobId: string,
): Promise<CloseoutSummary> {
  return parseReply(summarySchema, await api.get(`/jobs/${jobId}/closeout.json`));
}

export function getCloseoutPath(jobId: string, extension: 'pdf' | 'zip'): string {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return `/jobs/${jobId}/closeout.${extension}?timeZone=${encodeURIComponent(timeZone)}`;
}

export function getRegistrationPath(jobId: string, candidateId: string): string {
  return `/jobs/${jobId}/sas-registration.json?candidateId=${candidateId}`;
}

/** Empty if the registration data at `registrationPath` is complete. */
export async function fetchMissingValues(
  api: AxiosInstance,
  registrationPath: string,
): Promise<readonly MissingValue[]> {
  try {
    await api.get(registrationPath);
    return [];
  } catch (error) {
    if (error instanceof ApiError && error.code === 'incomplete') {
      return (error.body as { missing: MissingValue[] }).missing;
    }
    throw error;
  }
}
