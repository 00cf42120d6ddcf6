import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { colors } from '../config/theme';
import { useSettingsStore } from '../features/settings/settingsStore';
import { useTimeStore } from '../features/time/timeStore';
import { CalibrationScreen } from '../screens/CalibrationScreen';
import { CoordinatesScreen } from '../screens/CoordinatesScreen';
import { ErrorScreen } from '../screens/ErrorScreen';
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
  const settingsStore = useSettingsStore();
  const timeStore = useTimeStore();
  const [initialView, setInitialView] = useState(settingsStore.getState().defaultView);

  /** Restarts on Today at the current time, so that the view or time that failed is not repeated. */
  function resetAfterError() {
    setInitialView('today');
    timeStore.selectLiveTime();
  }

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onReset={resetAfterError}>
      <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => <HomeRoute initialView={initialView} />}</Stack.Screen>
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
    </ErrorBoundary>
  );
}
