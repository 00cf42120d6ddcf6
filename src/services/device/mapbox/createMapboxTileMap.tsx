import {
  Camera,
  Logger,
  type MapState,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAPBOX_STYLE_URL } from '../../../config/environment';
import { spacing } from '../../../config/theme';
import type { MapCamera, TileMapFailure, TileMapProps } from '../../tileMap';
import type { Services } from '../../types';
import { MapboxOverlay } from './MapboxOverlay';

/** The native map moves the overlay itself, so labels are laid out only after it pauses. */
const CAMERA_DEBOUNCE_MS = 80;
const LOGO_WIDTH = 92;
/** Matches an HTTP 401 or 403, but not those digits in a tile's coordinates. */
const REFUSED_TOKEN_PATTERN =
  /(status|code|HTTP|error)\W+(401|403)\b|not authorized|unauthorized|forbidden|invalid token/i;

const failureListeners = new Set<(failure: TileMapFailure) => void>();

function toCameraStop({ lat, lon, zoom }: MapCamera) {
  return { centerCoordinate: [lon, lat], zoomLevel: zoom };
}

function MapboxMap({
  requestedCamera,
  overlay,
  bottomInset,
  onCameraChange,
  onLongPress,
  onLoad,
}: TileMapProps) {
  const camera = useRef<Camera>(null);
  const debounceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [initialCameraStop] = useState(toCameraStop(requestedCamera));

  useEffect(() => {
    clearTimeout(debounceTimer.current);
    camera.current?.setCamera({
      ...toCameraStop(requestedCamera),
      animationMode: 'none',
      animationDuration: 0,
    });
  }, [requestedCamera]);
  useEffect(() => () => clearTimeout(debounceTimer.current), []);

  function handleCameraChanged({ properties: { center, zoom } }: MapState) {
    const [lon, lat] = center as [number, number];
    clearTimeout(debounceTimer.current);
    debounceTimer.current = setTimeout(
      () => onCameraChange({ lat, lon, zoom }),
      CAMERA_DEBOUNCE_MS,
    );
  }

  // `onMapLoadingError` is not used: Android never sends it, and iOS sends it for each failed tile.
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={MAPBOX_STYLE_URL}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: spacing.lg, bottom: bottomInset }}
      attributionPosition={{ left: spacing.lg + LOGO_WIDTH, bottom: bottomInset }}
      onDidFinishLoadingStyle={onLoad}
      onCameraChanged={handleCameraChanged}
      onLongPress={({ geometry }) => {
        const [lon, lat] = geometry.coordinates as [number, number];
        onLongPress({ lat, lon });
      }}
    >
      <Camera ref={camera} defaultSettings={initialCameraStop} />
      <MapboxOverlay overlay={overlay} />
    </MapView>
  );
}

/** On Android, building a map throws without a token, and `setTelemetryEnabled` builds one. */
async function initializeMapbox(accessToken: string) {
  Logger.setLogCallback(({ message }) => {
    const isRefusal = REFUSED_TOKEN_PATTERN.test(message);
    if (isRefusal) failureListeners.forEach((listener) => listener('refused'));
    return isRefusal;
  });
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** Returns null for a blank `accessToken`. Mapbox is initialised when the first map mounts. */
export function createMapboxTileMap(accessToken: string): Services['TileMap'] {
  if (accessToken.trim() === '') return null;
  let initialization: Promise<void> | undefined;
  const initializeOnce = () => (initialization ??= initializeMapbox(accessToken.trim()));

  return function MapboxTileMap(props: TileMapProps) {
    const [isInitialized, setIsInitialized] = useState(false);
    const reportFailure = useEffectEvent(props.onFailure);
    useEffect(() => {
      const listener = (failure: TileMapFailure) => reportFailure(failure);
      failureListeners.add(listener);
      initializeOnce().then(
        () => setIsInitialized(true),
        () => listener('error'),
      );
      return () => void failureListeners.delete(listener);
    }, []);
    return isInitialized ? <MapboxMap {...props} /> : null;
  };
}
