import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WrapRow } from '@/components/Layout/WrapRow';
import { ProgressBar } from '@/components/Status/ProgressBar';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { useFormSelector } from '@/hooks/survey/useFormSelector';

/** The count of required answers. `children` stands at its right. */
export function FormProgress({ children }: { readonly children?: ReactNode }): ReactElement {
  const { t } = useTranslation('survey');
  const { completedCount, requiredCount, problemCount } = useFormSelector(
    ({ evaluation }) => evaluation.progress,
  );
  const label = t('progress.required', { completed: completedCount, total: requiredCount });
  return (
    <View style={styles.progress}>
      <WrapRow style={styles.labels}>
        <AppText variant="captionStrong" color="secondary">
          {label}
        </AppText>
        {children}
      </WrapRow>
      <ProgressBar
        label={label}
        fraction={requiredCount === 0 ? 1 : completedCount / requiredCount}
        fill={problemCount === 0 ? 'green' : 'blue'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  labels: { justifyContent: 'space-between', rowGap: 0 },
});
