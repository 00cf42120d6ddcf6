import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GeocodeResult } from '../api/nominatim';
import { IconButton } from '../components/IconButton';
import { Pill } from '../components/Pill';
import { StatusBarScrim } from '../components/StatusBarScrim';
import { spacing, TOUCH_TARGET_SIZE } from '../config/theme';
import { useActiveLocation } from '../features/locations/activeLocation';
import type { Coordinates } from '../features/locations/location';
import { useTemporaryLocation } from '../features/locations/useTemporaryLocation';
import { MapCanvas } from '../features/map/MapCanvas';
import { MapLocationBar } from '../features/map/MapLocationBar';
import { MapNotice } from '../features/map/MapNotice';
import { MapScale } from '../features/map/MapScale';
import { MapSearchPanel } from '../features/map/MapSearchPanel';
import { createCamera, fitCamera } from '../features/map/mercator';
import { getMapOrigin, isPolarLatitude, toGeographicCoordinates } from '../features/map/polarFrame';
import { useLocationCamera } from '../features/map/useLocationCamera';
import { MOON_DOWN_NOTICE_HEIGHT, useMoonOverlay } from '../features/map/useMoonOverlay';
import { useTileStatus } from '../features/map/useTileStatus';
import { describeMoonStatus } from '../features/moon/moonWording';
import { useMoonSnapshot } from '../features/moon/useMoonSnapshot';
import { SearchField } from '../features/search/SearchField';
import { splitDisplayName } from '../features/search/displayName';
import { usePlaceSearch } from '../features/search/usePlaceSearch';
import { useDisplayFormat } from '../features/settings/useDisplayFormat';
import { TimeControl } from '../features/timeControl/TimeControl';
import { useFloatingLayout } from '../hooks/useFloatingLayout';
import { useServices } from '../services/ServicesContext';

/** Height of the row above the time control that holds the scale and the map's attribution. */
const SCALE_ROW_HEIGHT = 28;

export function MapScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const location = useActiveLocation();
  const snapshot = useMoonSnapshot();
  const format = useDisplayFormat();
  const search = usePlaceSearch();
  const { activatePosition, zoneSheet } = useTemporaryLocation();
  const { size, freeArea, screenProps, topProps, bottomProps } = useFloatingLayout();
  const cameraState = useLocationCamera(location);
  const { camera, requestCamera, setNextCamera } = cameraState;
  const tiles = useTileStatus(location.lat);
  const overlay = useMoonOverlay({ snapshot, format, camera, size, labelArea: freeArea });
  const moonStatus = describeMoonStatus(snapshot, format);
  const openLocations = useCallback(() => navigation.navigate('Locations'), [navigation]);

  const dropPin = useCallback(
    (mapCoordinates: Coordinates) => {
      const coordinates = toGeographicCoordinates(mapCoordinates, location);
      haptics.playTick();
      // A camera in the polar frame is relative to the previous location, and cannot be kept.
      if (!isPolarLatitude(location.lat)) setNextCamera(coordinates, null);
      activatePosition({ ...coordinates, name: 'Dropped pin', source: 'pin' });
    },
    [location, haptics, setNextCamera, activatePosition],
  );

  function showResult(result: GeocodeResult) {
    search.changeQuery('');
    const freeSize = {
      width: freeArea.right - freeArea.left,
      height: freeArea.bottom - freeArea.top,
    };
    setNextCamera(result, fitCamera(result, freeSize));
    activatePosition({
      lat: result.lat,
      lon: result.lon,
      name: splitDisplayName(result.displayName).name,
      source: 'search',
    });
  }

  return (
    <View {...screenProps}>
      <MapCanvas
        cameraState={cameraState}
        tiles={tiles}
        overlay={overlay}
        size={size}
        bottomInset={size.height - freeArea.bottom - SCALE_ROW_HEIGHT}
        description={`Map of the moon’s direction from ${location.name}. ${moonStatus}`}
        onLongPress={dropPin}
      />
      <StatusBarScrim />
      <View {...topProps}>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField search={search} />
          </View>
          <IconButton
            icon={LocateFixed}
            label="Return to the active location"
            variant="floating"
            onPress={() => requestCamera(createCamera(getMapOrigin(location)))}
          />
        </View>
        <MapLocationBar onPressLocation={openLocations} />
        <View style={styles.notice}>
          <MapNotice status={tiles.status} hint="Press and hold to drop a pin" />
        </View>
      </View>
      <View {...bottomProps}>
        {!snapshot.position.isUp && (
          <View style={styles.moonDownNotice}>
            <Pill tone="floating" label={moonStatus} />
          </View>
        )}
        <MapScale camera={camera} />
        <TimeControl snapshot={snapshot} />
      </View>
      {search.state.status !== 'idle' && (
        <MapSearchPanel
          search={search}
          top={insets.top + TOUCH_TARGET_SIZE + spacing.md}
          onSelect={showResult}
        />
      )}
      {zoneSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
  notice: { alignItems: 'flex-start', pointerEvents: 'none' },
  moonDownNotice: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    top: -MOON_DOWN_NOTICE_HEIGHT,
    height: MOON_DOWN_NOTICE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
});
