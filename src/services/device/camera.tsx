import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps, Services } from '../types';
import { toPermissionStatus } from './permissions';

// `ratio` stays unset, because Android letterboxes the preview when it is set.
function CameraPreview({ onError }: CameraPreviewProps) {
  return <CameraView style={StyleSheet.absoluteFill} facing="back" onMountError={onError} />;
}

export const camera: Services['camera'] = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
  Preview: CameraPreview,
};
