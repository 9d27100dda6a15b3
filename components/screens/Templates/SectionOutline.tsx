import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { OutlineRow } from '@/components/screens/Templates/OutlineRow';
import type { IconName } from '@/constants/icon-name';
import { listSectionFields, moveField, moveSection } from '@/domain/forms/editing/form-edits';
import { translateFormText } from '@/domain/forms/format-answer';
import type { FieldKind, FormSection } from '@/domain/records/form-template';
import { useSectionTitle } from '@/hooks/survey/useSectionTitle';
import type { TemplateDraft } from '@/hooks/templates/useTemplateDraft';

const KIND_ICONS: Record<FieldKind, IconName> = {
  text: 'text-outline',
  number: 'keypad-outline',
  select: 'list-outline',
  bool: 'toggle-outline',
  height: 'resize-outline',
  barcode: 'barcode-outline',
  photo: 'camera-outline',
};

type SectionOutlineProps = {
  readonly draft: TemplateDraft;
  /** Null for the fields that name no section. */
  readonly section: FormSection | null;
};

export function SectionOutline({ draft, section }: SectionOutlineProps): ReactElement {
  const { form, saveForm } = draft;
  const { t, i18n } = useTranslation(['templates', 'common']);
  const router = useRouter();
  const getSectionTitle = useSectionTitle();
  const fields = listSectionFields(form, section?.key);
  const [isExpanded, setIsExpanded] = useState(fields.length === 0);
  const formPath = `/admin/forms/${draft.published.type}`;
  return (
    <RowGroup>
      <OutlineRow
        icon={isExpanded ? 'chevron-down' : 'chevron-forward'}
        name={translateFormText(form, i18n.language, getSectionTitle(section))}
        details={[
          t('section.fieldCount', { count: fields.length }),
          section?.repeatLabel && t('section.repeats'),
          section?.showWhen && t('conditional'),
        ]}
        isExpanded={isExpanded}
        index={section ? form.sections.indexOf(section) : 0}
        siblingCount={section ? form.sections.length : 1}
        onPress={() => setIsExpanded(!isExpanded)}
        onMove={(offset) => section && saveForm(moveSection(form, section.key, offset))}
      />
      {isExpanded &&
        fields.map((field, index) => (
          <OutlineRow
            key={field.key}
            icon={KIND_ICONS[field.kind]}
            name={translateFormText(form, i18n.language, field.label)}
            details={[
              t(`kind.${field.kind}`),
              field.required && t('common:required'),
              (field.showWhen ?? field.requiredWhen) && t('conditional'),
            ]}
            index={index}
            siblingCount={fields.length}
            onPress={() => router.navigate(`${formPath}/field?fieldKey=${field.key}`)}
            onMove={(offset) => saveForm(moveField(form, field, offset))}
          />
        ))}
      {isExpanded && section && (
        <LinkRow
          variant="action"
          icon="add"
          label={t('field.add')}
          onPress={() => router.navigate(`${formPath}/field?sectionKey=${section.key}`)}
        />
      )}
      {isExpanded && section && (
        <LinkRow
          variant="action"
          icon="create-outline"
          label={t('section.edit')}
          onPress={() => router.navigate(`${formPath}/section?sectionKey=${section.key}`)}
        />
      )}
    </RowGroup>
  );
}
