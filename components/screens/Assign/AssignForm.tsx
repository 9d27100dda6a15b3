import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { Controlled } from '@/components/Input/Controlled';
import { DueDateField } from '@/components/Job/DueDateField';
import { JobTypeField } from '@/components/Job/JobTypeField';
import { AssigneeField } from '@/components/Picker/AssigneeField';
import { Banner } from '@/components/Status/Banner';
import { getDefaultDueDate } from '@/domain/jobs/due-date';
import { jobSchema, type JobType } from '@/domain/records/job';
import { buildCreate } from '@/domain/sync/write';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import type { Selection } from '@/hooks/office/useSelection';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { listSitesWithUnfinishedJob } from '@/services/queries/assignable-sites';
import { showSuccessToast } from '@/store/toasts';

const MAX_NAMED_SITE_COUNT = 5;

const assignmentSchema = jobSchema.pick({ type: true, assigneeId: true, dueDate: true });

type FormValues = { type: JobType | null; assigneeId: string | null; dueDate: string };

function formatCodes(sites: readonly { readonly code: string }[]): string {
  const codes = sites.slice(0, MAX_NAMED_SITE_COUNT).map(({ code }) => code);
  return `${codes.join(', ')}${sites.length > codes.length ? '…' : ''}`;
}

export function AssignForm({ selection }: { readonly selection: Selection }): ReactElement {
  const { selectedIds, finishSelection } = selection;
  const { t } = useTranslation(['office', 'jobs']);
  const { store } = useSession();
  const defaultValues: FormValues = {
    type: null,
    assigneeId: null,
    dueDate: getDefaultDueDate(store.getNow()),
  };
  const { control, submitForm } = useSchemaForm({ schema: assignmentSchema, defaultValues });

  const type = useWatch({ control, name: 'type' });
  const duplicatesQuery = useLocalQuery({
    key: ['sitesWithUnfinishedJob', type],
    entities: ['site', 'job'],
    query: async (db) => (type ? listSitesWithUnfinishedJob(db, type) : []),
  });
  const duplicates = duplicatesQuery.data?.filter(({ id }) => selectedIds.has(id)) ?? [];
  const [skipsDuplicates, setSkipsDuplicates] = useState(true);
  const skippedIds = new Set(skipsDuplicates ? duplicates.map(({ id }) => id) : []);
  const siteIds = [...selectedIds].filter((id) => !skippedIds.has(id));

  function assignJobs(): Promise<boolean> {
    return submitForm(async (assignment) => {
      await store.saveEach(
        siteIds.map((siteId) => buildCreate('job', store.createId(), { ...assignment, siteId })),
      );
      showSuccessToast(t('assign.done', { count: siteIds.length }));
      finishSelection();
    });
  }

  return (
    <>
      <Card>
        <Controlled control={control} name="type">
          {(input) => <JobTypeField {...input} isRequired />}
        </Controlled>
        <Controlled control={control} name="assigneeId">
          {(input) => (
            <AssigneeField
              {...input}
              isRequired
              label={t('jobs:fields.assignee')}
              hint={t('assign.notifyHint')}
            />
          )}
        </Controlled>
        <Controlled control={control} name="dueDate">
          {(input) => <DueDateField {...input} />}
        </Controlled>
      </Card>
      {duplicates.length > 0 && (
        <Banner
          tone="warning"
          title={t('assign.duplicates', { count: duplicates.length })}
          message={formatCodes(duplicates)}
        >
          <RowGroup>
            <SwitchRow
              label={t('assign.skip', { count: duplicates.length })}
              value={skipsDuplicates}
              onChange={setSkipsDuplicates}
            />
          </RowGroup>
        </Banner>
      )}
      <Button
        label={t('assign.action', { count: siteIds.length })}
        isDisabled={siteIds.length === 0 || duplicatesQuery.isPending}
        onPress={assignJobs}
      />
    </>
  );
}
