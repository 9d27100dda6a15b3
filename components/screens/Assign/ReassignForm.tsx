import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Controlled } from '@/components/Input/Controlled';
import { AssigneeField } from '@/components/Picker/AssigneeField';
import { buildReassignments } from '@/domain/jobs/reassign';
import { jobSchema } from '@/domain/records/job';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import type { Selection } from '@/hooks/office/useSelection';
import { useSession } from '@/hooks/useSession';
import { listRecords } from '@/services/database/records';
import { showSuccessToast } from '@/store/toasts';

const reassignmentSchema = jobSchema.pick({ assigneeId: true });

export function ReassignForm({ selection }: { readonly selection: Selection }): ReactElement {
  const { selectedIds, finishSelection } = selection;
  const { t } = useTranslation('office');
  const { store } = useSession();
  const { control, submitForm } = useSchemaForm({
    schema: reassignmentSchema,
    defaultValues: { assigneeId: null as string | null },
  });

  function reassignJobs(): Promise<boolean> {
    return submitForm(async ({ assigneeId }) => {
      const jobs = await listRecords(store.db, 'job', 'id', [...selectedIds]);
      const writes = buildReassignments(jobs, assigneeId);
      await store.saveEach(writes);
      showSuccessToast(t('reassign.done', { count: writes.length }));
      finishSelection();
    });
  }

  return (
    <>
      <Card>
        <Controlled control={control} name="assigneeId">
          {(input) => (
            <AssigneeField
              {...input}
              isRequired
              label={t('reassign.assignee')}
              hint={t('reassign.hint')}
            />
          )}
        </Controlled>
      </Card>
      <Button
        label={t('reassign.action', { count: selectedIds.size })}
        isDisabled={selectedIds.size === 0}
        onPress={reassignJobs}
      />
    </>
  );
}
