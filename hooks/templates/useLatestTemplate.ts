import type { UseQueryResult } from '@tanstack/react-query';
import type { FormTemplate } from '@/domain/records/form-template';
import type { JobType } from '@/domain/records/job';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { findLatestTemplate } from '@/services/queries/templates';

export function useLatestTemplate(type: JobType): UseQueryResult<FormTemplate | null> {
  return useLocalQuery({
    key: ['latestTemplate', type],
    entities: ['formTemplate'],
    query: (db) => findLatestTemplate(db, type),
  });
}
