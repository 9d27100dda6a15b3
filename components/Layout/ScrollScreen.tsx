import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '@/components/Layout/Screen';
import { ScrollBody } from '@/components/Layout/ScrollBody';

export function ScrollScreen({ children, ...props }: ScreenProps): ReactElement {
  return (
    <Screen {...props}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
