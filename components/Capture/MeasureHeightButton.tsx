import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { measureRoute, type CapturedHeight } from '@/hooks/capture/measureRoute';

type MeasureHeightButtonProps = {
  /** The label of the field that the button fills. */
  readonly label: string;
  readonly onMeasure: (height: CapturedHeight) => void;
};

export function MeasureHeightButton({ label, onMeasure }: MeasureHeightButtonProps): ReactElement {
  const { t } = useTranslation('capture');

  async function captureHeight(): Promise<void> {
    Keyboard.dismiss();
    const height = await measureRoute.open({ label });
    if (height) {
      onMeasure(height);
    }
  }

  return (
    <IconButton
      variant="tinted"
      icon="resize-outline"
      label={t('measure.button', { label })}
      onPress={captureHeight}
    />
  );
}
