import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

/** A padded card for fields and free content. Rows go in a `RowGroup`. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
}));
