import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';

type SectionProps = {
  readonly title: string;
  /** A line of explanation under the content. */
  readonly footnote?: string;
  readonly children: ReactNode;
};

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="groupHeader" color="secondary" style={styles.text}>
        {title}
      </AppText>
      {children}
      {!!footnote && (
        <AppText variant="caption" color="secondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  text: { marginHorizontal: SPACING.lg },
});
