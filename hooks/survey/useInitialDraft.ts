import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { pickDraftState, type DraftState } from '@/domain/forms/draft-state';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findRecord } from '@/services/database/records';

/** Reads the draft once for each mount. A cached copy would be older, and would be saved over it. */
export function useInitialDraft(surveyId: string): UseQueryResult<DraftState | null> {
  const { store } = useSession();
  const [mountId] = useState(store.createId);
  return useLocalQuery({
    key: ['initialDraft', surveyId, mountId],
    entities: [],
    async query(db) {
      const survey = await findRecord(db, 'surveyResponse', surveyId);
      return survey && pickDraftState(survey);
    },
  });
}
