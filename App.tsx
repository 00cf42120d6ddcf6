import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from './src/config/theme';
import { RootNavigator } from './src/navigation/RootNavigator';
import { RuntimeProvider } from './src/runtime/RuntimeProvider';
import { ErrorScreen } from './src/screens/ErrorScreen';
import { ServicesProvider } from './src/services/ServicesContext';
import type { Services } from './src/services/types';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <ErrorBoundary FallbackComponent={ErrorScreen} onError={services.display.hideSplashScreen}>
          <ServicesProvider value={services}>
            <RuntimeProvider>
              <RootNavigator />
            </RuntimeProvider>
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
