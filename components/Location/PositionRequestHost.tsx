import { useEffect, type ReactElement } from 'react';
import { usePositionRequestStore } from '@/store/position-request-store';
import { PositionSheet } from '@/components/Location/PositionSheet';

/** Serves `requestPosition`. A sign-out unmounts it, which cancels the open request. */
export function PositionRequestHost(): ReactElement | null {
  const request = usePositionRequestStore((state) => state.request);
  useEffect(() => () => usePositionRequestStore.getState().request?.respond(null), []);
  return request && <PositionSheet request={request} />;
}
