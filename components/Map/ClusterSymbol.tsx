import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusRing, type StatusCounts } from '@/components/Status/StatusRing';
import { AppText } from '@/components/Text/AppText';
import { FIXED_COLORS, RADII } from '@/constants/theme';

type ClusterSymbolProps = { readonly pinCount: number; readonly statusCounts: StatusCounts };

export function ClusterSymbol({ pinCount, statusCounts }: ClusterSymbolProps): ReactElement {
  return (
    <View style={styles.disc}>
      <StatusRing
        counts={statusCounts}
        size={pinCount < 100 ? 40 : 44}
        thickness={6}
        trackColor={FIXED_COLORS.neutralRing}
      >
        <AppText variant="tag" allowFontScaling={false} style={styles.count}>
          {pinCount < 1000 ? pinCount : `${Math.round(pinCount / 1000)}k`}
        </AppText>
      </StatusRing>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 2, borderRadius: RADII.round, backgroundColor: FIXED_COLORS.white },
  count: { color: FIXED_COLORS.black },
});
