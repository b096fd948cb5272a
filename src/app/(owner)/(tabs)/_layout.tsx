import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '@/components/navigation/TabBar';
import { TabScreenContext } from '@/components/ui/Screen';

export default function TabsLayout(): ReactElement {
  return (
    <TabScreenContext value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabScreenContext>
  );
}
