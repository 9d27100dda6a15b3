import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard } from '@/components/Card/CountCard';
import { WrapRow } from '@/components/Layout/WrapRow';
import type { ColorName } from '@/constants/theme';
import { DEFAULT_JOB_VIEW, type JobView } from '@/domain/jobs/job-view';
import { isOfficeRole } from '@/domain/records/user';
import type { JobCounts } from '@/hooks/jobs/useJobCounts';
import { useSession } from '@/hooks/useSession';
import type { JobViewProps } from '@/components/screens/Jobs/job-view-props';

const CARDS = {
  open: { color: 'ink', view: DEFAULT_JOB_VIEW },
  overdue: { color: 'error', view: { ...DEFAULT_JOB_VIEW, isOverdueOnly: true } },
  returned: { color: 'warning', view: { ...DEFAULT_JOB_VIEW, status: 'returned' } },
  submitted: { color: 'accent', view: { ...DEFAULT_JOB_VIEW, group: 'submitted' } },
} satisfies Record<string, { color: ColorName; view: JobView }>;

export function JobCountCards({
  counts,
  view,
  onChange,
}: JobViewProps & { readonly counts: JobCounts }): ReactElement {
  const { t } = useTranslation('jobs');
  const isOffice = isOfficeRole(useSession().user.role);
  const cardNames = ['open', 'overdue', isOffice ? 'submitted' : 'returned'] as const;
  return (
    <WrapRow>
      {cardNames.map((name) => (
        <CountCard
          key={name}
          label={t(`counts.${name}`)}
          count={counts[name]}
          color={CARDS[name].color}
          isSelected={isEqual(view, CARDS[name].view)}
          onPress={() => onChange(CARDS[name].view)}
        />
      ))}
    </WrapRow>
  );
}
