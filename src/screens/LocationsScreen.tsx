import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { GeocodeResult } from '../api/nominatim';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Card } from '../components/Card';
import { StackPage } from '../components/StackPage';
import { spacing } from '../config/theme';
import { CurrentLocationsCard } from '../features/locations/CurrentLocationsCard';
import { LocationActionsSheet } from '../features/locations/LocationActionsSheet';
import { SaveLocationSheet } from '../features/locations/SaveLocationSheet';
import { SavedLocationRow } from '../features/locations/SavedLocationRow';
import { useOptionalActiveLocation } from '../features/locations/activeLocation';
import type { SavedLocation } from '../features/locations/location';
import {
  sortLocations,
  useLocationState,
  useLocationStore,
} from '../features/locations/locationStore';
import type { LocationPosition } from '../features/locations/useLocationForm';
import { SearchField } from '../features/search/SearchField';
import { SearchResults } from '../features/search/SearchResults';
import { splitDisplayName } from '../features/search/displayName';
import { usePlaceSearch } from '../features/search/usePlaceSearch';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { useReturnHome } from '../navigation/useReturnHome';

export function LocationsScreen() {
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const locationStore = useLocationStore();
  const storedLocations = useLocationState((state) => state.locations);
  const locations = useMemo(() => sortLocations(storedLocations), [storedLocations]);
  const activeId = useOptionalActiveLocation()?.id;
  const { isNarrow } = useWindowLayout();
  const search = usePlaceSearch();
  const [editedLocation, setEditedLocation] = useState<SavedLocation | null>(null);
  const [newPosition, setNewPosition] = useState<
    (LocationPosition & { name: string; timeZone?: string }) | null
  >(null);

  const activateLocation = useCallback(
    (id: string) => {
      locationStore.activateLocation(id);
      returnHome();
    },
    [locationStore, returnHome],
  );

  function selectResult({ displayName, lat, lon }: GeocodeResult) {
    setNewPosition({
      name: splitDisplayName(displayName).name,
      lat,
      lon,
      elevationM: null,
      source: 'search',
    });
  }

  const footer = (
    <ButtonRow>
      <Button
        icon={isNarrow ? undefined : MapIcon}
        label="Pick on map"
        variant="secondary"
        onPress={() => navigation.navigate('MapPicker')}
      />
      <Button
        icon={isNarrow ? undefined : Plus}
        label="Enter coordinates"
        onPress={() => navigation.navigate('Coordinates')}
      />
    </ButtonRow>
  );

  return (
    <StackPage title="Locations" footer={search.state.status === 'results' ? undefined : footer}>
      <View style={styles.search}>
        <SearchField search={search} />
      </View>
      <FlatList
        data={locations}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <SearchResults search={search} onSelect={selectResult} />
            <CurrentLocationsCard
              activeId={activeId}
              onActivate={activateLocation}
              onReturn={returnHome}
              onSave={setNewPosition}
            />
            <AppText role="heading" variant="overline" color="textTertiary" style={styles.heading}>
              Saved
            </AppText>
          </View>
        }
        ListEmptyComponent={
          <Card style={styles.emptyCard}>
            <AppText weight="bold" isCentered>
              No saved locations yet
            </AppText>
            <AppText variant="bodySmall" color="textSecondary" isCentered>
              Search for a place, pick one on the map, or enter its coordinates.
            </AppText>
          </Card>
        }
        renderItem={({ item, index }) => (
          <SavedLocationRow
            location={item}
            isActive={item.id === activeId}
            isFirst={index === 0}
            isLast={index === locations.length - 1}
            onActivate={activateLocation}
            onOpenActions={setEditedLocation}
          />
        )}
      />
      {editedLocation && (
        <LocationActionsSheet location={editedLocation} onClose={() => setEditedLocation(null)} />
      )}
      {newPosition && (
        <SaveLocationSheet
          position={newPosition}
          initialName={newPosition.name}
          initialZone={newPosition.timeZone}
          canSkipSaving={!newPosition.timeZone}
          onClose={() => setNewPosition(null)}
          onDone={() => {
            setNewPosition(null);
            returnHome();
          }}
        />
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  header: { gap: spacing.md },
  heading: { marginVertical: spacing.sm },
  emptyCard: { gap: spacing.xs, padding: spacing.xl },
});
