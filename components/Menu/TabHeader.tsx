import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxButton } from '@/components/Menu/InboxButton';
import type { HeaderProps } from '@/components/Menu/StackHeader';
import { AppText } from '@/components/Text/AppText';
import { MAX_FONT_SCALES, SPACING } from '@/constants/theme';

export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        role="heading"
        variant="title"
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
      <InboxButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flexGrow: 1, marginRight: SPACING.sm },
});
