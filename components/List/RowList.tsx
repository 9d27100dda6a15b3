import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '@/components/Card/Divider';
import { SPACING } from '@/constants/theme';
import { useIsTablet } from '@/hooks/theme/useIsTablet';
import { useManualSync } from '@/hooks/useManualSync';

/** A virtualized list of rows with hairlines between them. Pulling it down syncs. */
export function RowList<Item>(props: FlashListProps<Item>): ReactElement {
  const { runAction, isRunning } = useManualSync();
  const isTablet = useIsTablet();
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      ListHeaderComponentStyle={isTablet && styles.tabletHeader}
      keyboardDismissMode="on-drag"
      // A row that sync inserts at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRunning}
      onRefresh={runAction}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Rows that cannot reach the screen's edges line up with the controls above them.
  tabletContent: { paddingHorizontal: SPACING.lg },
  tabletHeader: { marginHorizontal: -SPACING.lg },
});
