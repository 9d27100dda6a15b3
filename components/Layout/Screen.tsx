import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentColumn, type ContentWidth } from '@/components/Layout/ContentColumn';
import { OfflineBanner } from '@/components/Layout/OfflineBanner';
import { StackHeader, type HeaderProps } from '@/components/Menu/StackHeader';
import { TabHeader } from '@/components/Menu/TabHeader';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

export type ScreenProps = HeaderProps & {
  /** The root of a tab has the inbox bell instead of Back, and the tab bar below it. */
  readonly isTab?: boolean;
  readonly width?: ContentWidth;
  /** The main action. It stays above the home bar and the keyboard. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
};

/** The frame of a signed-in screen. Its content does not scroll: see `ScrollScreen`. */
export function Screen({ isTab, width, footer, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.page}
    >
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.content}>
        <ContentColumn width={width} style={styles.content}>
          {isTab ? <TabHeader {...header} /> : <StackHeader {...header} />}
          <OfflineBanner />
          {children}
        </ContentColumn>
        <View style={[{ paddingBottom }, !!footer && styles.footerBar]}>
          {!!footer && <ContentColumn style={styles.footer}>{footer}</ContentColumn>}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  footerBar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
