import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/theme/useColors';

export function LoadingState({ message }: { readonly message?: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.icon} />
      {!!message && (
        <AppText color="secondary" style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  message: { textAlign: 'center' },
});
