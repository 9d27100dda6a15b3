import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Divider } from '@/components/Card/Divider';
import { useManualSync } from '@/hooks/useManualSync';

/** A virtualized list of rows with hairlines between them. Pulling it down syncs. */
export function RowList<Item>(props: FlashListProps<Item>): ReactElement {
  const { runAction, isRunning } = useManualSync();
  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A row that sync inserts at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRunning}
      onRefresh={runAction}
      {...props}
    />
  );
}
