import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { JobTypeField } from '@/components/Job/JobTypeField';
import { Sheet } from '@/components/Overlay/Sheet';
import { AssigneeField } from '@/components/Picker/AssigneeField';
import {
  countActiveFilters,
  GROUP_STATUSES,
  NO_JOB_FILTERS,
  type JobView,
} from '@/domain/jobs/job-view';
import { isOfficeRole } from '@/domain/records/user';
import { useSession } from '@/hooks/useSession';
import type { JobViewProps } from '@/components/screens/Jobs/job-view-props';

export function JobFilterSheet({
  view,
  onChange,
  onClose,
}: JobViewProps & { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation(['jobs', 'labels', 'common']);
  const isOffice = isOfficeRole(useSession().user.role);
  const statuses = GROUP_STATUSES[view.group];
  const updateView = (changes: Partial<JobView>): void => onChange({ ...view, ...changes });
  return (
    <Sheet title={t('filters.title')} onClose={onClose}>
      <Card>
        {statuses.length > 1 && (
          <ChoiceField
            label={t('fields.status')}
            options={statuses.map((value) => ({ value, label: t(`labels:jobStatus.${value}`) }))}
            value={view.status}
            onChange={(status) => updateView({ status })}
            onClear={() => updateView({ status: null })}
          />
        )}
        <JobTypeField
          value={view.type}
          onChange={(type) => updateView({ type })}
          onClear={() => updateView({ type: null })}
        />
        {isOffice && (
          <AssigneeField
            label={t('fields.assignee')}
            value={view.assigneeId}
            onChange={(assigneeId) => updateView({ assigneeId })}
          />
        )}
      </Card>
      {(view.group === 'open' || view.group === 'all') && (
        <RowGroup>
          <SwitchRow
            label={t('filters.overdueOnly')}
            value={view.isOverdueOnly}
            onChange={(isOverdueOnly) => updateView({ isOverdueOnly })}
          />
        </RowGroup>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('filters.clear')}
          isDisabled={countActiveFilters(view) === 0}
          onPress={() => updateView(NO_JOB_FILTERS)}
        />
        <Button label={t('common:done')} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
