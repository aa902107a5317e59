import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCallback, type ComponentType } from 'react';
import { useDoubtUpdates } from '../api/doubts';
import { useSession } from '../context/MemberContext';
import { useReducedMotion } from '../context/MotionContext';
import { useClassReminders } from '../screens/LiveClasses/hooks/useClassReminders';
import { useExamReminders } from '../screens/Notifications/hooks/useExamReminders';
import { useNotificationDelivery } from '../screens/Notifications/hooks/useNotificationDelivery';
import { SCREEN_GETTERS, type ScreenName } from './screens';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';
import type { RootParamList, TabParamList } from './types';
import { useAttemptRecovery } from './useAttemptRecovery';

const Stack = createNativeStackNavigator<RootParamList>();
const Tabs = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  const { role } = useSession().member;
  const tabs = TABS_BY_ROLE[role];
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => <TabBar {...props} tabs={tabs} />,
    [tabs],
  );
  useAttemptRecovery();
  useNotificationDelivery();
  useExamReminders();
  useDoubtUpdates();
  useClassReminders();

  return (
    <Tabs.Navigator key={role} screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {tabs.map(({ screen }) => (
        <Tabs.Screen key={screen} name={screen} getComponent={SCREEN_GETTERS[screen]} />
      ))}
    </Tabs.Navigator>
  );
}

export function MemberNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(SCREEN_GETTERS).map(([name, getComponent]) => (
        <Stack.Screen
          key={name}
          name={name as ScreenName}
          getComponent={getComponent as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
