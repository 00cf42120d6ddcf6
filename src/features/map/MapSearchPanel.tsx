import { ScrollView, StyleSheet } from 'react-native';
import type { GeocodeResult } from '../../api/nominatim';
import { spacing } from '../../config/theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SearchResults } from '../search/SearchResults';
import type { PlaceSearch } from '../search/usePlaceSearch';

type Props = { search: PlaceSearch; top: number; onSelect: (result: GeocodeResult) => void };

/** Covers the map below the search field while a search has an outcome to show. */
export function MapSearchPanel({ search, top, onSelect }: Props) {
  useAndroidBack(() => search.changeQuery(''));
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { top }]}
      contentContainerStyle={styles.content}
    >
      <SearchResults search={search} onSelect={onSelect} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', left: 0, right: 0, maxHeight: '75%' },
  content: { paddingHorizontal: spacing.lg },
});
