import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabPill, TABS } from '../components/tab-pill';

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabPill {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
