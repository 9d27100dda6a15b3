import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Status/Banner';
import { ShortfallBanner } from '@/components/Survey/Question/ShortfallBanner';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

/** Long enough that the "1" of a typed "18" raises no notice. */
const NOTICE_DELAY_MS = 700;

/** The CBRS warnings and clearance shortfalls that belong beside one question. */
export function QuestionNotices({ answerKey }: { readonly answerKey: string }): ReactElement {
  const { t } = useTranslation(['survey', 'cbrs']);
  const isOwn = ({ field }: { readonly field: string }): boolean => field === answerKey;
  const warnings = useDebouncedValue(
    useFormSelector(({ evaluation }) => evaluation.cbrsWarnings.filter(isOwn)),
    NOTICE_DELAY_MS,
  );
  const shortfalls = useDebouncedValue(
    useFormSelector(({ evaluation }) => evaluation.shortfalls.filter(isOwn)),
    NOTICE_DELAY_MS,
  );
  return (
    <>
      {warnings.map(({ code, params }) => (
        <Banner
          key={code}
          tone="warning"
          title={t('cbrsWarning')}
          message={t(`cbrs:warning.${code}`, { ...params })}
        />
      ))}
      {shortfalls.map((shortfall) => (
        <ShortfallBanner key={shortfall.key} shortfall={shortfall} />
      ))}
    </>
  );
}
