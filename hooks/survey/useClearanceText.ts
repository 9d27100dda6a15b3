import { useTranslation } from 'react-i18next';
import type { Shortfall } from '@/domain/make-ready/check-clearances';
import { formatClearance, type ClearanceKey } from '@/domain/make-ready/clearances';
import { useUnits } from '@/hooks/useUnits';

type ClearanceText = {
  readonly getClearanceLabel: (key: ClearanceKey) => string;
  readonly describeShortfall: (shortfall: Shortfall) => string;
};

export function useClearanceText(): ClearanceText {
  const { t } = useTranslation('survey');
  const units = useUnits();
  return {
    getClearanceLabel: (key) => t(`clearance.${key}`),
    describeShortfall: ({ measuredM, requiredM, shortByM }) =>
      t('shortfall.message', {
        measured: formatClearance(measuredM, units),
        required: formatClearance(requiredM, units),
        shortBy: formatClearance(shortByM, units),
      }),
  };
}
