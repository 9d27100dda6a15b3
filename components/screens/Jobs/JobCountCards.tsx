import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard } from '@/components/Card/CountCard';
import { WrapRow } from '@/components/Layout/WrapRow';
import type { JobViewProps } from '@/components/screens/Jobs/job-view-props';
import type { ColorName } from '@/constants/theme';
import { DEFAULT_JOB_VIEW, type JobView } from '@/domain/jobs/job-view';
import { isOfficeRole } from '@/domain/records/user';
import type { JobCounts } from '@/hooks/jobs/useJobCounts';
import { useSession } from '@/hooks/useSession';

const CARDS = {
  open: { color: 'ink', view: DEFAULT_JOB_VIEW },
  overdue: { color: 'error', view: { ...DEFAULT_JOB_VIEW, isOverdueOnly: true } },
  returned: { color: 'warning', view: { ...DEFAULT_JOB_VIEW, status: 'returned' } },
  submitted: { color: 'accent', view: { ...DEFAULT_JOB_VIEW, group: 'submitted' } },
} satisfies Record<string, { color: ColorName; view: JobView }>;

type JobCountProps = JobViewProps & { readonly counts: JobCounts };

function JobCountCard({
  name,
  counts,
  view,
  onChange,
}: JobCountProps & { readonly name: keyof typeof CARDS }): ReactElement {
  const { t } = useTranslation('jobs');
  return (
    <CountCard
      label={t(`counts.${name}`)}
      count={counts[name]}
      color={CARDS[name].color}
      isSelected={isEqual(view, CARDS[name].view)}
      onPress={() => onChange(CARDS[name].view)}
    />
  );
}

export function JobCountCards(props: JobCountProps): ReactElement {
  const isOffice = isOfficeRole(useSession().user.role);
  return (
    <WrapRow>
      <JobCountCard {...props} name="open" />
      <JobCountCard {...props} name="overdue" />
      <JobCountCard {...props} name={isOffice ? 'submitted' : 'returned'} />
    </WrapRow>
  );
}
