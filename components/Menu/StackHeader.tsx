import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { AppText } from '@/components/Text/AppText';
import { MAX_FONT_SCALES, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

export type HeaderProps = {
  readonly title: string;
  readonly subtitle?: string;
  /** Icon buttons at the right. */
  readonly actions?: ReactNode;
};

export function StackHeader({ title, subtitle, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />
      <View style={styles.titles}>
        <AppText
          maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
          role="heading"
          variant="rowTitle"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixed}
            variant="caption"
            color="secondary"
            numberOfLines={1}
            style={styles.title}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
  },
  titles: { flex: 1, paddingVertical: SPACING.xs },
  title: { textAlign: 'center' },
  actions: { minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
