import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './TabBar';
import { TripBanner } from '../features/trip/TripBanner';
import type { TabParamList } from '../routes';
import { AccountScreen } from '../screens/AccountScreen';
import { BoatsScreen } from '../screens/BoatsScreen';
import { MapScreen } from '../screens/MapScreen';
import { TodayScreen } from '../screens/TodayScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <TripBanner />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Boats" getComponent={() => BoatsScreen} />
      <Tab.Screen name="Account" getComponent={() => AccountScreen} />
    </Tab.Navigator>
  );
}
