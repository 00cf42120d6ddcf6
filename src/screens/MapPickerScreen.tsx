import Crosshair from 'lucide-react-native/icons/crosshair';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Anchored } from '../components/Anchored';
import { Button } from '../components/Button';
import { Pill } from '../components/Pill';
import { StackPage } from '../components/StackPage';
import { colors, radii, spacing } from '../config/theme';
import { SaveLocationSheet } from '../features/locations/SaveLocationSheet';
import { useOptionalActiveLocation } from '../features/locations/activeLocation';
import { type Coordinates, formatCoordinates } from '../features/locations/location';
import type { LocationPosition } from '../features/locations/useLocationForm';
import { MapCanvas } from '../features/map/MapCanvas';
import { MapNotice } from '../features/map/MapNotice';
import { MapScale } from '../features/map/MapScale';
import { createCamera } from '../features/map/mercator';
import { EMPTY_OVERLAY } from '../features/map/overlayFeatures';
import { useMapCamera } from '../features/map/useMapCamera';
import { useTileStatus } from '../features/map/useTileStatus';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { normalizeSignedDegrees } from '../math/angles';
import { useReturnHome } from '../navigation/useReturnHome';

const WORLD_CAMERA = { lat: 20, lon: 0, zoom: 1 };

export function MapPickerScreen() {
  const returnHome = useReturnHome();
  const location = useOptionalActiveLocation();
  const [initialCamera] = useState(location ? createCamera(location) : WORLD_CAMERA);
  const cameraState = useMapCamera(() => initialCamera);
  const { camera, getCamera, requestCamera } = cameraState;
  const tiles = useTileStatus(initialCamera.lat);
  const [size, handleLayout] = useMeasuredSize(useWindowLayout());
  const [position, setPosition] = useState<LocationPosition | null>(null);
  const center = { lat: camera.lat, lon: normalizeSignedDegrees(camera.lon) };
  const centerOn = useCallback(
    (coordinates: Coordinates) => requestCamera({ ...getCamera(), ...coordinates }),
    [getCamera, requestCamera],
  );

  return (
    <StackPage
      title="Pick on map"
      footer={
        <Button
          label="Use this spot"
          onPress={() => setPosition({ ...center, elevationM: null, source: 'pin' })}
        />
      }
    >
      <View onLayout={handleLayout} style={styles.map}>
        <MapCanvas
          cameraState={cameraState}
          tiles={tiles}
          overlay={{ ...EMPTY_OVERLAY, originLat: initialCamera.lat, originLon: initialCamera.lon }}
          size={size}
          bottomInset={spacing.sm}
          description={`Map centred on ${formatCoordinates(center)}`}
          onLongPress={centerOn}
        />
        <View style={styles.notes}>
          <Pill tone="floating" label={formatCoordinates(center)} />
          <MapNotice status={tiles.status} hint="Move the map until the target is on your spot" />
        </View>
        <Anchored point={{ x: size.width / 2, y: size.height / 2 }}>
          <View style={styles.target}>
            <Crosshair size={40} color={colors.accent} strokeWidth={1.5} />
          </View>
        </Anchored>
        <MapScale camera={camera} />
      </View>
      {position && (
        <SaveLocationSheet
          position={position}
          onClose={() => setPosition(null)}
          onDone={() => {
            setPosition(null);
            returnHome();
          }}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, justifyContent: 'space-between', padding: spacing.md },
  notes: { alignItems: 'center', gap: spacing.xs, pointerEvents: 'none' },
  target: { borderRadius: radii.pill, backgroundColor: colors.lineCasing },
});
