import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/components/App/ScreenStack';
import { PositionRequestHost } from '@/components/Location/PositionRequestHost';
import { isOfficeRole } from '@/domain/records/user';
import { usePushNotifications } from '@/hooks/notifications/usePushNotifications';
import { useCaptureRecovery } from '@/hooks/photos/useCaptureRecovery';
import { useSession } from '@/hooks/useSession';

export function SignedInLayout(): ReactElement {
  const { user } = useSession();
  usePushNotifications();
  useCaptureRecovery();
  return (
    <>
      <ScreenStack>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isOfficeRole(user.role)}>
          <Stack.Screen name="office" />
        </Stack.Protected>
        <Stack.Protected guard={user.role === 'admin'}>
          <Stack.Screen name="admin" />
        </Stack.Protected>
      </ScreenStack>
      <PositionRequestHost />
    </>
  );
}
