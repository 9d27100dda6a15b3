import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { FILLS, FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

export function ToastHost({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      // The library's own safe area has no effect on Android.
      offsetTop={(Platform.OS === 'ios' ? 0 : insets.top) + TOUCH_TARGET + SPACING.sm}
      swipeEnabled={false}
      renderToast={({ message, type }) => {
        const isError = type === 'danger';
        const color = isError ? 'onFill' : 'onInk';
        return (
          <View role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
            <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} color={color} />
            <AppText variant="bodyStrong" color={color} style={styles.text}>
              {message}
            </AppText>
          </View>
        );
      }}
    >
      {children}
    </ToastProvider>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.ink,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  error: { backgroundColor: FILLS.red },
  text: { flexShrink: 1 },
}));
