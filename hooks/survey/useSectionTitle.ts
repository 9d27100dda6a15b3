import { useTranslation } from 'react-i18next';
import type { FormSection } from '@/domain/records/form-template';

/** With `instanceIndex`, a repeating section is named for that instance, such as "Sector 2". */
export function useSectionTitle(): (section: FormSection | null, instanceIndex?: number) => string {
  const { t } = useTranslation('survey');
  return (section, instanceIndex) =>
    section?.repeatLabel && instanceIndex !== undefined
      ? `${section.repeatLabel} ${instanceIndex + 1}`
      : (section?.title ?? t('generalSection'));
}
