import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';

import { FloatingTabs } from '@/components/FloatingTabs';

const TABS: ComponentProps<typeof FloatingTabs>['tabs'] = [
  { name: 'index', title: 'Challenges', icon: 'activity' },
  { name: 'firms', title: 'Firms', icon: 'book-open' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabsShell(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <FloatingTabs
          tabs={TABS}
          current={state.routes[state.index]?.name}
          onChoose={(name) => navigation.navigate(name)}
        />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
