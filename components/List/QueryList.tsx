import type { FlashListProps } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RowList } from '@/components/List/RowList';
import { QueryView } from '@/components/State/QueryView';

type QueryListProps<Item> = Omit<FlashListProps<Item>, 'data'> & {
  readonly query: UseQueryResult<Item[]>;
};

/** A `RowList` of a query's rows, or the query's loading or error state. */
export function QueryList<Item>({ query, ...props }: QueryListProps<Item>): ReactElement {
  return <QueryView query={query}>{(rows) => <RowList {...props} data={rows} />}</QueryView>;
}
