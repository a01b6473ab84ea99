import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenBannersContext } from '@/components';
import { CurrentUserContext } from '@/services/currentUser';
import { navigationRef } from '@/services/navigationRef';
import { useSession } from '@/services/session';
import { useTheme } from '@/theme';

import { APP_GATES, SCREEN_BANNERS, SCREENS, SESSION_COMPONENTS } from './features';
import { RoleTabs } from './RoleTabs';
import { ROUTES } from './routes';
import { TABS_BY_ROLE } from './tabs';

const Stack = createNativeStackNavigator();

const FIRST_ROUTE_BY_AUDIENCE = {
  signedOut: ROUTES.SIGN_IN,
  onboarding: ROUTES.ONBOARDING,
  unverified: ROUTES.VERIFICATION_STATUS,
};

/** A user can reach only the screens that list their audience. */
function getAudience(user) {
  if (!user) return 'signedOut';
  if (user.status !== 'active') return 'unverified';
  return user.role === 'patient' && !user.patientId ? 'onboarding' : user.role;
}

function AudienceStack({ audience }) {
  const isMotionReduced = useReducedMotion();
  const tabs = TABS_BY_ROLE[audience];
  const screens = SCREENS.filter(
    ({ name, audiences }) =>
      audiences.includes(audience) && !tabs?.some((tab) => tab.name === name),
  );
  return (
    <Stack.Navigator
      initialRouteName={FIRST_ROUTE_BY_AUDIENCE[audience] ?? ROUTES.TABS}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {tabs && <Stack.Screen name={ROUTES.TABS} component={RoleTabs} />}
      {screens.map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const { colors, isDark, isRtl } = useTheme();
  const user = useSession((session) => session.user);
  const audience = getAudience(user);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.page,
      card: colors.card,
    },
  };

  // The native root view shows between screens during a transition.
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  const navigator = (
    // The key discards the history when the user or their audience changes.
    <NavigationContainer
      key={`${user?.id}:${audience}`}
      ref={navigationRef}
      theme={navigationTheme}
      direction={isRtl ? 'rtl' : 'ltr'}
    >
      <AudienceStack audience={audience} />
      {user &&
        SESSION_COMPONENTS.map((SessionComponent, index) => <SessionComponent key={index} />)}
    </NavigationContainer>
  );
  return (
    <CurrentUserContext value={user}>
      <ScreenBannersContext value={SCREEN_BANNERS}>
        {APP_GATES.reduce(
          (children, AppGate) => (
            <AppGate>{children}</AppGate>
          ),
          navigator,
        )}
      </ScreenBannersContext>
    </CurrentUserContext>
  );
}
