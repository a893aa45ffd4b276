import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { openToday } from '../../components/shell/navigation';
import { TabBar } from '../../components/shell/TabBar';
import { useServices } from '../../hooks/useServices';

export default function TabsLayout() {
  const { notifier } = useServices();
  useEffect(() => notifier.subscribeToTaps(openToday), [notifier]);

  // Today is declared first, so that the app opens on it and Android Back returns to it.
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
