import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { ProgressBar } from '@/components/Status/ProgressBar';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { SPACING, TOUCH_TARGET, type FillName } from '@/constants/theme';

type Bar = {
  readonly key: string;
  readonly label: string;
  readonly count: number;
  readonly fill: FillName;
  readonly warning?: string | null;
  readonly onPress: () => void;
};

/** Horizontal bars, scaled to the largest. Each one is a button. */
export function BarChart({ bars }: { readonly bars: readonly Bar[] }): ReactElement {
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <Card style={styles.card}>
      {bars.map(({ key, label, count, fill, warning, onPress }) => (
        <Touchable
          key={key}
          aria-label={[`${label}: ${count}`, warning].filter(Boolean).join(', ')}
          onPress={onPress}
          style={styles.bar}
        >
          <View style={styles.line}>
            <AppText style={styles.label}>{label}</AppText>
            {!!warning && (
              <AppText variant="captionStrong" color="error">
                {warning}
              </AppText>
            )}
            <AppText variant="bodyStrong">{count}</AppText>
            <Icon name="chevron-forward" size={18} color="placeholder" />
          </View>
          <View aria-hidden>
            <ProgressBar label={label} fraction={count / maxCount} fill={fill} />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  bar: { minHeight: TOUCH_TARGET, gap: SPACING.xs, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
