import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../config/theme';
import { CalibrationScreen } from '../screens/CalibrationScreen';
import { CoordinatesScreen } from '../screens/CoordinatesScreen';
import { LocationsScreen } from '../screens/LocationsScreen';
import { MapPickerScreen } from '../screens/MapPickerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { HomeRoute } from './HomeRoute';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

export function RootNavigator() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="Locations" component={LocationsScreen} />
        <Stack.Screen name="Coordinates" component={CoordinatesScreen} />
        {/* iOS can take a rightward map drag for its swipe-back gesture. */}
        <Stack.Screen
          name="MapPicker"
          component={MapPickerScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
