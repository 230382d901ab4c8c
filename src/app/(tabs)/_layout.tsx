import { Tabs } from 'expo-router/js-tabs';

import { FloatingTabBar, TABS } from '@/components/shell/FloatingTabBar';
import { renderScreenLayout } from '@/components/shell/screenLayout';

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
