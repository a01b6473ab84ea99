import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useReducedMotion } from 'react-native-reanimated';

import { useCurrentUser } from '@/services/currentUser';

import { SCREENS } from './features';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tab = createBottomTabNavigator();

export function RoleTabs() {
  const { role } = useCurrentUser();
  const isMotionReduced = useReducedMotion();
  const tabs = TABS_BY_ROLE[role].map((tab) => ({
    ...tab,
    ...SCREENS.find((screen) => screen.name === tab.name),
  }));

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'fade' }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
