import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScreenErrorBoundary } from '@/components/screens/Error/ScreenErrorBoundary';

/** A stack whose screens draw their own headers, and fail without taking the others along. */
export function ScreenStack({ children }: { readonly children?: ReactNode }): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      unstable_screenErrorBoundary={ScreenErrorBoundary}
    >
      {children}
    </Stack>
  );
}
