import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { Button } from '../components/Button';
import { MessageView } from '../components/MessageView';
import { ArView } from '../features/ar/ArView';
import { useCameraPermission } from '../features/ar/useCameraPermission';
import { MoonIllustration } from '../features/moon/MoonIllustration';
import { useSensorAvailability } from '../features/orientation/useOrientation';
import { TabPage } from '../navigation/TabPage';
import { useServices } from '../services/ServicesContext';

const CAMERA_DENIED = {
  icon: CameraOff,
  title: 'Camera access is off',
  message:
    'AR draws the moon’s path over what the camera sees. Allow the camera in Settings, then come back.',
};

const STATE_MESSAGES = {
  noMagnetometer: {
    icon: Compass,
    title: 'AR needs a compass',
    message:
      'This phone has no magnetometer, so it can’t tell which way the camera points. The compass and the map show the same path.',
  },
  undetermined: {
    icon: Camera,
    title: 'See the path in the sky',
    message:
      'Point the camera at the sky to see where the moon will be at every hour. Nothing is recorded or sent anywhere.',
  },
  denied: CAMERA_DENIED,
  blocked: CAMERA_DENIED,
  cameraFailed: {
    icon: CameraOff,
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app, then try again.',
  },
};

export function ArScreen() {
  const navigation = useNavigation();
  const { links } = useServices();
  const { hasMagnetometer } = useSensorAvailability();
  const { status, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const cameraState = status === 'granted' && hasCameraFailed ? 'cameraFailed' : status;
  const state = hasMagnetometer ? cameraState : 'noMagnetometer';
  if (state === null) return null;
  if (state === 'granted') {
    return (
      <ArView
        onCameraError={() => setHasCameraFailed(true)}
        onPressLocation={() => navigation.navigate('Locations')}
        onPressInterference={() => navigation.navigate('Calibration')}
      />
    );
  }

  const { icon, title, message } = STATE_MESSAGES[state];
  return (
    <TabPage>
      <MessageView illustration={<MoonIllustration icon={icon} />} title={title} message={message}>
        {state === 'noMagnetometer' && (
          <Button
            label="Open the compass"
            onPress={() => navigation.navigate('Home', { screen: 'Compass' })}
          />
        )}
        {state === 'undetermined' && (
          <Button label="Turn on the camera" onPress={requestPermission} />
        )}
        {(state === 'denied' || state === 'blocked') && (
          <Button label="Open Settings" onPress={links.openSystemSettings} />
        )}
        {state === 'denied' && (
          <Button label="Ask me again" variant="plain" onPress={requestPermission} />
        )}
        {state === 'cameraFailed' && (
          <Button label="Try again" onPress={() => setHasCameraFailed(false)} />
        )}
      </MessageView>
    </TabPage>
  );
}
