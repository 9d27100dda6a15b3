import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { Chip } from '@/components/Input/Chip';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { WrapRow } from '@/components/Layout/WrapRow';
import { PendingPhotosField } from '@/components/Photo/PendingPhotosField';
import { buildPhotoWrites, pendingPhotosSchema } from '@/domain/photos/pending-photo';
import { requiredTextSchema } from '@/domain/records/fields';
import type { Job } from '@/domain/records/job';
import { FAILED_VISIT_FIELD_KEY } from '@/domain/records/photo';
import { fromTypedText } from '@/domain/typed-text';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useSubmitJob } from '@/hooks/jobs/useSubmitJob';
import { useSubmitLocation } from '@/hooks/location/useSubmitLocation';
import { useGoBack } from '@/hooks/useGoBack';
import { useRecord } from '@/hooks/useRecord';
import { showErrorToast } from '@/store/toasts';

const COMMON_REASONS = ['locked', 'noContact', 'unsafe', 'weather'] as const;

const failedVisitSchema = z.object({
  reason: fromTypedText(requiredTextSchema),
  photos: pendingPhotosSchema.min(1),
});

const EMPTY_VALUES: z.output<typeof failedVisitSchema> = { reason: '', photos: [] };

export function FailedVisitForm({ job }: { readonly job: Job }): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const goBack = useGoBack();
  const requestSubmitLocation = useSubmitLocation();
  const submitJob = useSubmitJob();
  const site = useRecord('site', job.siteId).data;
  const form = useEditorForm({ schema: failedVisitSchema, defaultValues: EMPTY_VALUES });

  // The position is taken outside `submitForm`, which would count a cancelled request as saved.
  async function submitVisit(): Promise<void> {
    const submission = site && (await requestSubmitLocation(site));
    if (!submission) {
      return;
    }
    await form.submitForm(async ({ reason, photos }) => {
      const parent = {
        parentType: 'install',
        parentId: job.id,
        fieldKey: FAILED_VISIT_FIELD_KEY,
      } as const;
      await submitJob(job, {
        submission,
        failedVisitReason: reason,
        changesBefore: buildPhotoWrites(parent, photos),
      });
      goBack();
    });
  }

  const submitButton = (
    <Button
      label={t('failedVisit.submit')}
      isDisabled={!site}
      onPress={form.handleSubmit(submitVisit, () => showErrorToast(t('common:checkFields')))}
    />
  );

  return (
    <ScrollScreen title={t('failedVisit.title')} subtitle={site?.name} footer={submitButton}>
      <Controlled control={form.control} name="reason">
        {(input) => (
          <Card>
            <TextField
              {...input}
              isRequired
              multiline
              label={t('failedVisit.reason')}
              placeholder={t('failedVisit.reasonPlaceholder')}
            />
            {input.value === '' && (
              <WrapRow>
                {COMMON_REASONS.map((key) => t(`failedVisit.reasons.${key}`)).map((reason) => (
                  <Chip key={reason} label={reason} onPress={() => input.onChange(reason)} />
                ))}
              </WrapRow>
            )}
          </Card>
        )}
      </Controlled>
      <Card>
        <Controlled control={form.control} name="photos">
          {(input) => (
            <PendingPhotosField
              {...input}
              isRequired
              category="access"
              label={t('failedVisit.photos')}
              hint={t('failedVisit.photosHint')}
            />
          )}
        </Controlled>
      </Card>
    </ScrollScreen>
  );
}
