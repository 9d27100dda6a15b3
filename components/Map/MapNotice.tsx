import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type MapNoticeProps = { readonly icon: IconName; readonly text: string };

/** A line of text that floats over a map. */
export function MapNotice({ icon, text }: MapNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.notice}>
      <Icon name={icon} size={18} />
      <AppText variant="captionStrong" numberOfLines={3} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  notice: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flexShrink: 1 },
}));
