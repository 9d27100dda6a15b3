import type { JobView } from '@/domain/jobs/job-view';

export type JobViewProps = { readonly view: JobView; readonly onChange: (view: JobView) => void };
