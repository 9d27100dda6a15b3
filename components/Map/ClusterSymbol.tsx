import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { FILLS, FIXED_COLORS, RADII } from '@/constants/theme';

export function ClusterSymbol({ pinCount }: { readonly pinCount: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.circle, pinCount >= 100 && styles.large]}>
      <AppText variant="tag" allowFontScaling={false} style={styles.count}>
        {pinCount < 1000 ? pinCount : `${Math.round(pinCount / 1000)}k`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: FILLS.blue,
    backgroundColor: FIXED_COLORS.white,
  },
  large: { width: 44, height: 44 },
  count: { color: FIXED_COLORS.black },
});
