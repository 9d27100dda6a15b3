import type { ReactNode } from 'react';
import { Screen } from '@/components/Layout/Screen';
import { QueryView, type QueryViewProps } from '@/components/State/QueryView';

/** `children` renders the whole screen. Until there is data, this shows a frame titled `title`. */
export function QueryScreen<Data>({
  title,
  query,
  children,
}: QueryViewProps<Data> & { readonly title: string }): ReactNode {
  const content = <QueryView query={query}>{children}</QueryView>;
  const hasData = query.data !== undefined && query.data !== null;
  return hasData ? content : <Screen title={title}>{content}</Screen>;
}
