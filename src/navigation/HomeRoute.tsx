import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useOptionalActiveLocation } from '../features/locations/activeLocation';
import type { Settings } from '../features/settings/settingsStore';
import { ArScreen } from '../screens/ArScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { CompassScreen } from '../screens/CompassScreen';
import { MapScreen } from '../screens/MapScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { TabBar } from './TabBar';
import { TabLocationProvider } from './TabLocationProvider';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const VIEW_ROUTES = { today: 'Today', compass: 'Compass', map: 'Map', ar: 'AR' } as const;

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** Shows the tabs once there is a location, and until then asks for one. */
export function HomeRoute({ initialView }: { initialView: Settings['defaultView'] }) {
  const location = useOptionalActiveLocation();

  if (!location) return <WelcomeScreen />;
  return (
    <Tab.Navigator
      initialRouteName={VIEW_ROUTES[initialView]}
      backBehavior="history"
      tabBar={renderTabBar}
      screenLayout={({ children }) => (
        <TabLocationProvider location={location}>{children}</TabLocationProvider>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Compass" component={CompassScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="AR" component={ArScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
    </Tab.Navigator>
  );
}
