import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LabelScanner } from '@/components/Capture/LabelScanner';
import { Screen } from '@/components/Layout/Screen';
import { scannerRoute } from '@/hooks/capture/scannerRoute';
import type { LabelHandler } from '@/hooks/capture/useLabelReader';

export function ScanToolScreen(): ReactElement | null {
  const { t } = useTranslation('capture');
  const request = scannerRoute.useRequest();
  if (!request) {
    return null;
  }
  const { target, ignoredSerial } = request.input;

  const handleLabel: LabelHandler = (label) => {
    if (!label[target]) {
      return 'refused';
    }
    if (ignoredSerial && label.serial === ignoredSerial) {
      return 'ignored';
    }
    request.complete(label);
    return 'finished';
  };

  return (
    <Screen title={t(ignoredSerial ? 'scan.nextTitle' : 'scan.title')}>
      <LabelScanner target={target} onLabel={handleLabel} />
    </Screen>
  );
}
