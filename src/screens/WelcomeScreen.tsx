import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { MessageView } from '../components/MessageView';
import { colors, spacing } from '../config/theme';
import { useGpsStatus } from '../features/locations/gpsStore';
import { useGpsRequest } from '../features/locations/useGpsRequest';
import { MoonIllustration } from '../features/moon/MoonIllustration';

const ACCESS_OFF = {
  icon: LocateOff,
  title: 'Where will you be?',
  message:
    'Location access is off, and that’s fine. Choose a place and everything else works as usual.',
};

const CONTENT = {
  undetermined: {
    icon: MapPin,
    title: 'Moonward',
    message:
      'Where the moon is, when it rises and how much light it gives all depend on where you stand. Moonward works it all out on your phone, with no account.',
    gpsLabel: 'Use my location',
  },
  locating: {
    icon: LocateFixed,
    title: 'Finding you…',
    message: 'This is quickest outdoors, with a clear view of the sky.',
    gpsLabel: null,
  },
  denied: { ...ACCESS_OFF, gpsLabel: 'Allow location access' },
  blocked: { ...ACCESS_OFF, gpsLabel: 'Open Settings' },
  servicesOff: {
    icon: LocateOff,
    title: 'Location services are off',
    message: 'Turn on Location in your phone’s settings, or choose a place instead.',
    gpsLabel: 'Try again',
  },
  failed: {
    icon: LocateOff,
    title: 'No GPS signal',
    message: 'Try again with a clear view of the sky, or choose a place instead.',
    gpsLabel: 'Try again',
  },
};

/** Shown whenever the app has no location: on first run, and when GPS cannot supply one. */
export function WelcomeScreen() {
  const navigation = useNavigation();
  const status = useGpsStatus();
  const requestGps = useGpsRequest();
  if (status === 'checking' || status === 'ready') return null;

  const { icon, title, message, gpsLabel } = CONTENT[status];
  const isDenied = status === 'denied' || status === 'blocked';
  return (
    <SafeAreaView style={styles.screen}>
      <MessageView illustration={<MoonIllustration icon={icon} />} title={title} message={message}>
        {!gpsLabel && (
          <ActivityIndicator
            aria-label="Finding your position"
            color={colors.accent}
            style={styles.spinner}
          />
        )}
        {gpsLabel && !isDenied && (
          <Button icon={LocateFixed} label={gpsLabel} onPress={requestGps} />
        )}
        <Button
          label="Choose a location"
          variant={isDenied ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Locations')}
        />
        {isDenied && (
          <Button
            label="Enter coordinates"
            variant="secondary"
            onPress={() => navigation.navigate('Coordinates')}
          />
        )}
        {gpsLabel && isDenied && <Button label={gpsLabel} variant="plain" onPress={requestGps} />}
      </MessageView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, spinner: { padding: spacing.md } });
