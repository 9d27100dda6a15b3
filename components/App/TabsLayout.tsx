import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/Menu/TabBar';
import { ScreenErrorBoundary } from '@/components/screens/Error/ScreenErrorBoundary';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      unstable_screenErrorBoundary={ScreenErrorBoundary}
    />
  );
}
