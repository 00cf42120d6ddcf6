import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { BareTextInput } from '../../components/TextField';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import type { PlaceSearch } from './usePlaceSearch';

const LABEL = 'Search for a place';

export function SearchField({ search }: { search: PlaceSearch }) {
  return (
    <View style={styles.field}>
      <Search size={18} color={colors.textSecondary} />
      <BareTextInput
        aria-label={LABEL}
        placeholder={LABEL}
        returnKeyType="search"
        value={search.query}
        onChangeText={search.changeQuery}
        onSubmitEditing={search.submitQuery}
        style={styles.input}
      />
      {search.query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => search.changeQuery('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.overlay,
  },
  input: { flex: 1, minWidth: 0, height: TOUCH_TARGET_SIZE, padding: 0 },
});
