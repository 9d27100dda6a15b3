import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

export function Divider(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  inset: { paddingLeft: SPACING.lg, backgroundColor: colors.card },
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.hairline },
}));
