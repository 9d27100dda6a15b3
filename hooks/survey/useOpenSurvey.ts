import { useRouter } from 'expo-router';
import type { Candidate } from '@/domain/records/candidate';
import type { Job } from '@/domain/records/job';
import { useSession } from '@/hooks/useSession';
import { prepareSurvey } from '@/services/surveys/prepare-survey';

export function useOpenSurvey(): (job: Job, candidate: Candidate) => Promise<void> {
  const router = useRouter();
  const { store } = useSession();
  return async (job, candidate) => {
    router.navigate(`/survey/${await prepareSurvey(store, job.id, candidate)}`);
  };
}
