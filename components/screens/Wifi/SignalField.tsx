import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/Input/NumberField';
import type { TextFieldProps } from '@/components/Input/TextField';
import { AppText } from '@/components/Text/AppText';
import { SIGNAL_QUALITY_COLORS } from '@/constants/asset-appearances';
import { getSignalQuality } from '@/domain/assets/signal-quality';
import { wifiFormSchema } from '@/domain/assets/wifi-form';

export function SignalField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const signal = wifiFormSchema.shape.signalDbm.safeParse(props.value);
  const quality = signal.success ? getSignalQuality(signal.data) : null;
  return (
    <NumberField
      {...props}
      isSigned
      unit="dBm"
      trailing={
        quality && (
          <AppText aria-live="polite" variant="bodyStrong" color={SIGNAL_QUALITY_COLORS[quality]}>
            {t(`wifi.quality.${quality}`)}
          </AppText>
        )
      }
    />
  );
}
