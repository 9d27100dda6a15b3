import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/useColors';

const BORDER_ALPHA_HEX = '47';

const TONES = {
  info: { color: 'accent', tint: 'accentTint', icon: 'information-circle' },
  success: { color: 'success', tint: 'successTint', icon: 'checkmark-circle' },
  warning: { color: 'warning', tint: 'warningTint', icon: 'warning' },
  error: { color: 'error', tint: 'errorTint', icon: 'alert-circle' },
} satisfies Record<string, { color: ColorName; tint: ColorName; icon: IconName }>;

type BannerProps = {
  readonly tone: keyof typeof TONES;
  readonly title: string;
  readonly message?: string | null;
  readonly icon?: IconName;
  /** Actions, shown under the text. */
  readonly children?: ReactNode;
};

export function Banner({ tone, title, message, icon, children }: BannerProps): ReactElement {
  const colors = useColors();
  const { color, tint, icon: toneIcon } = TONES[tone];
  const borderColor = `${colors[color]}${BORDER_ALPHA_HEX}`;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[tint], borderColor }]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? toneIcon} size={20} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {!!message && <AppText>{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
