import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { TextField } from '@/components/Input/TextField';
import { PendingPhotosField } from '@/components/Photo/PendingPhotosField';
import { SEVERITIES, VIOLATION_CATEGORIES } from '@/domain/records/violation';
import type { ViolationFormValues } from '@/domain/violations/violation-form';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useSiteDetail } from '@/hooks/sites/useSiteDetail';

export function ViolationFields({ siteId }: { readonly siteId: string }): ReactElement {
  const { t } = useTranslation(['violations', 'labels']);
  const { control } = useFormContext<ViolationFormValues>();
  const getCandidateName = useCandidateName();
  const candidates = useSiteDetail(siteId).data?.candidates ?? [];
  return (
    <Card>
      <Controlled control={control} name="category">
        {(input) => (
          <ChoiceField
            {...input}
            isRequired
            label={t('field.category')}
            options={VIOLATION_CATEGORIES.map((value) => ({
              value,
              label: t(`labels:violationCategory.${value}`),
            }))}
          />
        )}
      </Controlled>
      <Controlled control={control} name="severity">
        {(input) => (
          <ChoiceField
            {...input}
            isRequired
            label={t('field.severity')}
            options={SEVERITIES.map((value) => ({ value, label: t(`labels:severity.${value}`) }))}
          />
        )}
      </Controlled>
      <Controlled control={control} name="reference">
        {(input) => (
          <TextField
            {...input}
            label={t('field.reference')}
            hint={t('field.referenceHint')}
            autoCorrect={false}
          />
        )}
      </Controlled>
      <Controlled control={control} name="description">
        {(input) => <TextField {...input} isRequired multiline label={t('field.description')} />}
      </Controlled>
      {candidates.length > 1 && (
        <Controlled control={control} name="candidateId">
          {(input) => (
            <ChoiceField
              {...input}
              label={t('field.candidate')}
              options={candidates.map((candidate) => ({
                value: candidate.id,
                label: getCandidateName(candidate),
              }))}
              onClear={() => input.onChange(null)}
            />
          )}
        </Controlled>
      )}
      <Controlled control={control} name="photos">
        {(input) => (
          <PendingPhotosField {...input} label={t('field.addPhotos')} category="damage" />
        )}
      </Controlled>
    </Card>
  );
}
