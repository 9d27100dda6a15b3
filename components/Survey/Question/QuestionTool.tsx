import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { MeasureHeightButton } from '@/components/Capture/MeasureHeightButton';
import { ScanButton } from '@/components/Capture/ScanButton';
import type { QuestionProps } from '@/components/Survey/Question/question-props';
import { directionRoute, type DirectionSensor } from '@/hooks/direction/directionRoute';
import { useFormScope } from '@/hooks/survey/useFormScope';

const SENSOR_ICONS = { azimuth: 'compass-outline', downtilt: 'speedometer-outline' } as const;

/** The button that fills a typed field from the camera or a sensor, if the field has one. */
export function QuestionTool({
  field: { kind, format, label, sensor },
  answerKey,
}: Pick<QuestionProps, 'field' | 'answerKey'>): ReactElement | null {
  const { t } = useTranslation('survey');
  const { form } = useFormScope();

  async function readDirection(direction: DirectionSensor): Promise<void> {
    Keyboard.dismiss();
    const degrees = await directionRoute.open(direction);
    if (degrees !== null) {
      form.setAnswer(answerKey, degrees);
    }
  }

  if (kind === 'height') {
    return (
      <MeasureHeightButton
        label={label}
        onMeasure={({ heightM, method }) => form.setAnswer(answerKey, heightM, method)}
      />
    );
  }
  if (kind === 'barcode' || format === 'mac') {
    const target = format === 'mac' ? 'mac' : 'serial';
    return (
      <ScanButton
        label={label}
        target={target}
        onScan={(scannedLabel) => form.setAnswer(answerKey, scannedLabel[target] ?? null)}
      />
    );
  }
  return sensor ? (
    <IconButton
      variant="tinted"
      icon={SENSOR_ICONS[sensor]}
      label={t(`direction.${sensor}.open`)}
      onPress={() => readDirection(sensor)}
    />
  ) : null;
}
