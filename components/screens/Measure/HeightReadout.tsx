import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';
import { FLOATING_SHADOW, SPACING } from '@/constants/theme';
import { roundMeasurement, type HeightMeasurement } from '@/domain/ar/measure-height';
import type { UnitSystem } from '@/domain/records/org';
import { formatLength } from '@/domain/units/length';
import { useUnits } from '@/hooks/useUnits';

function formatMeasurement(metres: number, units: UnitSystem): string {
  return formatLength(roundMeasurement(metres, units), units);
}

export function HeightReadout({ heightM, uncertaintyM }: HeightMeasurement): ReactElement {
  const { t } = useTranslation('capture');
  const units = useUnits();
  return (
    <Card accessible role="status" style={styles.card}>
      <AppText variant="display">{formatMeasurement(heightM, units)}</AppText>
      <AppText variant="bodyStrong" color="secondary">
        {formatMeasurement(heightM, units === 'metric' ? 'imperial' : 'metric')}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('measure.uncertainty', { length: formatMeasurement(uncertaintyM, units) })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.md,
    alignItems: 'center',
    gap: 0,
    padding: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
});
