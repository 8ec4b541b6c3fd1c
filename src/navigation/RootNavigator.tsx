import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from '../routes';
import { LaunchSearchScreen } from '../screens/LaunchSearchScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** With Metro's inline requires, `getComponent` defers a screen's modules until its first visit. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
      <Stack.Screen name="LaunchSearch" getComponent={() => LaunchSearchScreen} />
    </Stack.Navigator>
  );
}
