import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { FIXED_COLORS, RADII } from '@/constants/theme';

const MAX_SHOWN_COUNT = 99;

/** The red count of unread items. Renders nothing for 0. */
export function CountBadge({ count }: { readonly count: number }): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="tag" color="onFill" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.badge,
  },
});
