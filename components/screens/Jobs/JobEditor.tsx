import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { ValueRow } from '@/components/Card/ValueRow';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { DueDateField } from '@/components/Job/DueDateField';
import { JobTypeField } from '@/components/Job/JobTypeField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { AssigneeField } from '@/components/Picker/AssigneeField';
import { SiteField } from '@/components/Picker/SiteField';
import { getDefaultDueDate } from '@/domain/jobs/due-date';
import { jobSchema, type Job } from '@/domain/records/job';
import { buildCreate, buildUpdate } from '@/domain/sync/write';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { showSuccessToast } from '@/store/toasts';

const jobFormSchema = jobSchema.pick({
  siteId: true,
  type: true,
  assigneeId: true,
  dueDate: true,
  notes: true,
});

type JobEditorProps = { readonly job: Job | null; readonly initialSiteId: string | null };

export function JobEditor({ job, initialSiteId }: JobEditorProps): ReactElement {
  const { t } = useTranslation(['jobs', 'labels', 'common']);
  const { store } = useSession();
  const goBack = useGoBack();
  const savedSite = useRecord('site', job?.siteId).data;
  const [newJobId] = useState(store.createId);
  const { control, submitForm } = useEditorForm({
    schema: jobFormSchema,
    defaultValues: {
      siteId: job?.siteId ?? initialSiteId,
      type: job?.type ?? null,
      assigneeId: job?.assigneeId ?? null,
      dueDate: job?.dueDate ?? getDefaultDueDate(store.getNow()),
      notes: job?.notes ?? '',
    },
  });

  function saveJob(): Promise<boolean> {
    return submitForm(async (fields) => {
      await store.save([
        job ? buildUpdate('job', job, fields) : buildCreate('job', newJobId, fields),
      ]);
      showSuccessToast(
        t(fields.assigneeId === job?.assigneeId ? 'editor.saved' : 'editor.assigned'),
      );
      goBack();
    });
  }

  return (
    <ScrollScreen
      title={t(job ? 'editJob' : 'newJob')}
      footer={<Button label={t('common:save')} onPress={saveJob} />}
    >
      {job ? (
        <RowGroup>
          <ValueRow label={t('fields.site')} value={savedSite?.name ?? ''} />
          <ValueRow label={t('fields.type')} value={t(`labels:jobType.${job.type}`)} />
        </RowGroup>
      ) : (
        <Card>
          <Controlled control={control} name="siteId">
            {(input) => <SiteField {...input} isRequired label={t('fields.site')} />}
          </Controlled>
          <Controlled control={control} name="type">
            {(input) => <JobTypeField {...input} isRequired hint={t('editor.fixedHint')} />}
          </Controlled>
        </Card>
      )}
      <Card>
        <Controlled control={control} name="assigneeId">
          {(input) => (
            <AssigneeField
              {...input}
              isRequired
              label={t('fields.assignee')}
              hint={input.value === job?.assigneeId ? null : t('editor.notifyHint')}
            />
          )}
        </Controlled>
        <Controlled control={control} name="dueDate">
          {(input) => <DueDateField {...input} />}
        </Controlled>
        <Controlled control={control} name="notes">
          {(input) => (
            <TextField
              {...input}
              multiline
              label={t('fields.notes')}
              placeholder={t('editor.notesPlaceholder')}
            />
          )}
        </Controlled>
      </Card>
    </ScrollScreen>
  );
}
