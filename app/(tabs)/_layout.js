import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { openToday } from '../../components/shell/navigation';
import { TabBar } from '../../components/shell/TabBar';
import { useGlossary } from '../../hooks/useGlossary';
import { useServices } from '../../hooks/useServices';

export default function TabsLayout() {
  const { notifier } = useServices();
  const showTerms = useGlossary();

  useEffect(
    () =>
      notifier.subscribeToTaps(() => {
        showTerms(null);
        openToday();
      }),
    [notifier, showTerms],
  );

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
