import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { TabBar, TABS } from '../../../src/components/shell/TabBar';

/** A phone detaches the other tabs. A browser only stacks them, which would leave their buttons within reach of the keyboard. */
function TabScene({ children }: PropsWithChildren) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, covered && { visibility: 'hidden' }]}>{children}</View>;
}

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
