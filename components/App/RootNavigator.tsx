import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ScreenStack } from '@/components/App/ScreenStack';
import { StorageErrorScreen } from '@/components/screens/Error/StorageErrorScreen';
import { useColors } from '@/hooks/theme/useColors';
import { useAuth } from '@/hooks/useAuth';

export function RootNavigator(): ReactElement | null {
  const { status } = useAuth();
  const colors = useColors();
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );

  useEffect(() => {
    if (status !== 'loading') {
      SplashScreen.hide();
    }
  }, [status]);

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <StorageErrorScreen />;
  }
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={status === 'signedIn' ? 'auto' : 'light'} />
      <ScreenStack>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </ScreenStack>
    </ThemeProvider>
  );
}
