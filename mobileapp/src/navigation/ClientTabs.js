import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ScreenBoundary } from '../components/ScreenBoundary.js';
import { TodayScreen } from '../screens/today/TodayScreen.js';
import { WorkoutScreen } from '../screens/workout/WorkoutScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function ClientTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Workout" getComponent={() => WorkoutScreen} />
    </Tabs.Navigator>
  );
}
