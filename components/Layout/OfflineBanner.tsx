import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { MAX_FONT_SCALES, RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useSyncStatus((status) => status.isOnline);
  if (isOnline) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={16} color="onInk" />
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
        variant="captionStrong"
        color="onInk"
        style={styles.text}
      >
        {t('offlineBanner')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.input,
    backgroundColor: colors.secondary,
  },
  text: { flexShrink: 1 },
}));
