import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { Appearance } from '@/constants/appearances';
import { FILLS, RADII, SPACING } from '@/constants/theme';

export function StatusPill({
  label,
  fill,
  icon,
}: Appearance & { readonly label: string }): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: FILLS[fill] }]}>
      <Icon name={icon} size={13} color="onFill" />
      <AppText variant="tag" color="onFill" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
