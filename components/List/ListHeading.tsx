import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';

/** The heading of a group of rows in a `RowList`. */
export function ListHeading({ title }: { readonly title: string }): ReactElement {
  return (
    <AppText role="heading" variant="groupHeader" color="secondary" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
