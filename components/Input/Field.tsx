import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';

export type FieldProps = {
  readonly label: string;
  readonly isRequired?: boolean;
  readonly hint?: string | null;
  readonly warning?: string | null;
  readonly error?: string | null;
};

/** The label above an input and the hint, warning or error under it. */
export function Field({
  label,
  isRequired,
  hint,
  warning,
  error,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <AppText variant="captionStrong" accessibilityHint={isRequired ? t('required') : undefined}>
        {label}
        {isRequired && (
          <AppText variant="captionStrong" color="error">
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="error">
          {error}
        </AppText>
      )}
      {!error && !!warning && (
        <AppText aria-live="polite" variant="captionStrong" color="warning">
          {warning}
        </AppText>
      )}
      {!!hint && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
