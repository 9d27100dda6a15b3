import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import type { ScannedLabel, ScanTarget } from '@/domain/labels/label';
import { scannerRoute } from '@/hooks/capture/scannerRoute';

type ScanButtonProps = {
  /** The label of the field that the button fills. */
  readonly label: string;
  /** The value that the scanned label is sure to have. */
  readonly target?: ScanTarget;
  readonly onScan: (label: ScannedLabel) => unknown;
};

export function ScanButton({ label, target = 'serial', onScan }: ScanButtonProps): ReactElement {
  const { t } = useTranslation('capture');

  async function scanLabel(): Promise<void> {
    Keyboard.dismiss();
    const scannedLabel = await scannerRoute.open({ target });
    if (scannedLabel) {
      await onScan(scannedLabel);
    }
  }

  return (
    <IconButton
      variant="tinted"
      icon="barcode-outline"
      label={t('scan.button', { label })}
      onPress={scanLabel}
    />
  );
}
