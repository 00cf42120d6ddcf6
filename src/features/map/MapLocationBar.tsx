import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/Pill';
import { spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { LocationPill } from '../locations/LocationButton';
import { SaveLocationSheet } from '../locations/SaveLocationSheet';
import { useLocationState, useLocationStore } from '../locations/locationStore';

/** The active location, with the actions that save or dismiss a temporary one. */
export const MapLocationBar = memo(function MapLocationBar({
  onPressLocation,
}: {
  onPressLocation: () => void;
}) {
  const { setTemporaryLocation } = useLocationStore();
  const temporaryLocation = useLocationState((state) => state.temporaryLocation);
  const { isNarrow } = useWindowLayout();
  const [isSaving, setIsSaving] = useState(false);
  const closeSheet = () => setIsSaving(false);
  return (
    <View style={styles.bar}>
      <LocationPill hasIcon={!temporaryLocation} onPress={onPressLocation} />
      {temporaryLocation && (
        <View style={styles.actions}>
          <PillButton
            tone="solid"
            label={isNarrow ? 'Save' : 'Save location'}
            aria-label="Save location"
            onPress={() => setIsSaving(true)}
          />
          <IconButton
            icon={X}
            label="Dismiss pin"
            variant="floating"
            onPress={() => setTemporaryLocation(null)}
          />
        </View>
      )}
      {temporaryLocation && isSaving && (
        <SaveLocationSheet
          position={temporaryLocation}
          initialName={temporaryLocation.name}
          initialZone={temporaryLocation.timeZone}
          onDone={closeSheet}
          onClose={closeSheet}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
