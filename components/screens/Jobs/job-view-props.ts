import type { Dispatch, SetStateAction } from 'react';
import type { JobView } from '@/domain/jobs/job-view';

export type JobViewProps = {
  readonly view: JobView;
  readonly onChange: Dispatch<SetStateAction<JobView>>;
};
