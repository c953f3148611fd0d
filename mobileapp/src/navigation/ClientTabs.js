import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenBoundary } from '../components/ScreenBoundary.js';
import { useUnreadCount } from '../hooks/useMessages.js';
import { MessagesScreen } from '../screens/messages/MessagesScreen.js';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen.js';
import { TodayScreen } from '../screens/today/TodayScreen.js';
import { WeightScreen } from '../screens/weight/WeightScreen.js';
import { WorkoutScreen } from '../screens/workout/WorkoutScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function ClientTabs() {
  const unread = useUnreadCount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Workout" getComponent={() => WorkoutScreen} />
      <Tabs.Screen name="Shopping" getComponent={() => ShoppingScreen} />
      <Tabs.Screen name="Weight" getComponent={() => WeightScreen} />
      <Tabs.Screen name="Messages" getComponent={() => MessagesScreen} options={{ tabBarBadge: unread }} />
    </Tabs.Navigator>
  );
}
