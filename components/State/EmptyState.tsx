import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Status/Avatar';
import { AppText } from '@/components/Text/AppText';
import type { IconName } from '@/constants/icon-name';
import { SPACING } from '@/constants/theme';

type EmptyStateProps = {
  readonly icon: IconName;
  readonly title: string;
  /** What to do next. */
  readonly message: string;
  /** Buttons. */
  readonly children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Avatar icon={icon} size={68} />
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.text}>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  title: { marginTop: SPACING.sm },
  actions: { width: '100%', maxWidth: 320, gap: SPACING.sm, marginTop: SPACING.sm },
});
