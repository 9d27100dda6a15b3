import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { ProgressBar } from '@/components/Status/ProgressBar';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/theme/useColors';

type ProgressCardProps = {
  readonly label: string;
  /** From 0 to 1, or null while the total is unknown. */
  readonly fraction: number | null;
  readonly trailing?: ReactNode;
};

export function ProgressCard({ label, fraction, trailing }: ProgressCardProps): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.icon} />
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {trailing}
      </View>
      {fraction !== null && <ProgressBar label={label} fraction={fraction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
