import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ScrollScreen } from '@/components/Layout/ScrollScreen';
import { ListRow } from '@/components/List/ListRow';
import { QueryView } from '@/components/State/QueryView';
import { Avatar } from '@/components/Status/Avatar';
import { StatusPill } from '@/components/Status/StatusPill';
import { JOB_TYPE_ICONS } from '@/constants/appearances';
import type { FormTemplate } from '@/domain/records/form-template';
import { SURVEY_JOB_TYPES, type SurveyJobType } from '@/domain/records/job';
import { useLatestTemplate } from '@/hooks/templates/useLatestTemplate';
import { useTemplateDraft } from '@/hooks/templates/useTemplateDraft';
import { useDateFormat } from '@/hooks/useDateFormat';

function TemplateRow({ template }: { readonly template: FormTemplate }): ReactElement {
  const { type, version, createdAt } = template;
  const { t } = useTranslation(['templates', 'labels']);
  const router = useRouter();
  const { formatCalendarDate } = useDateFormat();
  const draft = useTemplateDraft(template);
  return (
    <ListRow
      title={t(`labels:jobType.${type}`)}
      subtitle={`${t('version', { version })} · ${formatCalendarDate(createdAt)}`}
      leading={<Avatar icon={JOB_TYPE_ICONS[type]} />}
      onPress={() => router.navigate(`/admin/forms/${type}`)}
    >
      {draft?.hasChanges && <StatusPill fill="amber" icon="pencil" label={t('unpublished')} />}
    </ListRow>
  );
}

function LatestTemplateRow({ type }: { readonly type: SurveyJobType }): ReactElement {
  const query = useLatestTemplate(type);
  return <QueryView query={query}>{(template) => <TemplateRow template={template} />}</QueryView>;
}

export function TemplateListScreen(): ReactElement {
  const { t } = useTranslation('templates');
  return (
    <ScrollScreen title={t('title')}>
      <Section title={t('listTitle')} footnote={t('publish.message')}>
        <RowGroup>
          {SURVEY_JOB_TYPES.map((type) => (
            <LatestTemplateRow key={type} type={type} />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
