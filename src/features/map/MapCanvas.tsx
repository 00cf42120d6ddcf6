import { useCallback, useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { normalizeSignedDegrees } from '../../math/angles';
import type { Size } from '../../math/plane';
import { useServices } from '../../services/ServicesContext';
import type { MapOverlay } from '../../services/tileMap';
import type { Coordinates } from '../locations/location';
import { MapGestures } from './MapGestures';
import { OverlayDrawing } from './OverlayDrawing';
import { getGridPositions } from './grid';
import { createProjection } from './mercator';
import { EMPTY_OVERLAY, toLineFeatures } from './overlayFeatures';
import type { MapCameraState } from './useMapCamera';
import type { TileState } from './useTileStatus';

type Props = {
  cameraState: MapCameraState;
  tiles: TileState;
  overlay: MapOverlay;
  size: Size;
  bottomInset: number;
  description: string;
  onLongPress: (coordinates: Coordinates) => void;
};

/** Shows `overlay` on the tile map, or on the app's own grid whenever that map is not ready. */
export function MapCanvas({
  cameraState,
  tiles,
  overlay,
  size,
  bottomInset,
  description,
  onLongPress,
}: Props) {
  const { TileMap } = useServices();
  const { camera, requestedCamera, getCamera, trackCamera, requestCamera } = cameraState;
  const { originLon, originLat } = overlay;

  // Offline, the grid also covers the tile map, where it fills the areas that are not cached.
  const hasGrid = tiles.status !== 'loaded';
  const gridLines = useMemo(() => {
    if (!hasGrid) return EMPTY_OVERLAY.gridLines;
    const projection = createProjection(camera, size, originLon);
    const polylines = getGridPositions(
      camera,
      size,
      projection,
      projection.toPoint([originLon, originLat]),
    );
    return toLineFeatures(polylines.map((positions) => ({ kind: 'grid', positions })));
  }, [hasGrid, camera, size, originLon, originLat]);

  const handleLongPress = useCallback(
    ({ lat, lon }: Coordinates) => onLongPress({ lat, lon: normalizeSignedDegrees(lon) }),
    [onLongPress],
  );

  return (
    <View style={styles.canvas}>
      {TileMap && tiles.isTileMapMounted && (
        <ErrorBoundary
          key={tiles.attempt}
          fallback={null}
          onError={() => tiles.reportState('error')}
        >
          <TileMap
            requestedCamera={requestedCamera}
            overlay={tiles.isTileMapVisible ? { ...overlay, gridLines } : EMPTY_OVERLAY}
            bottomInset={bottomInset}
            onCameraChange={(tileCamera) => tiles.isTileMapVisible && trackCamera(tileCamera)}
            onLongPress={handleLongPress}
            onLoad={() => {
              // The user may have moved the grid while the tile map was loading.
              requestCamera(getCamera());
              tiles.reportState('loaded');
            }}
            onFailure={tiles.reportState}
          />
        </ErrorBoundary>
      )}
      {!tiles.isTileMapVisible && (
        <MapGestures
          size={size}
          getCamera={getCamera}
          onCameraChange={trackCamera}
          onLongPress={handleLongPress}
        >
          <View testID="map-grid" style={styles.canvas}>
            <OverlayDrawing overlay={{ ...overlay, gridLines }} camera={camera} size={size} />
          </View>
        </MapGestures>
      )}
      <View accessible role="img" aria-label={description} style={styles.description} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    left: 0,
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    backgroundColor: colors.mapBackground,
  },
  description: {
    position: 'absolute',
    left: '40%',
    top: '40%',
    right: '40%',
    bottom: '40%',
    pointerEvents: 'none',
  },
});
