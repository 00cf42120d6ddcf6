import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import { getMoonAppearance } from '../astronomy';
import { GlowingMoon } from './GlowingMoon';
import type { MoonSnapshot } from './moonDay';

type Props = { snapshot: MoonSnapshot; size: number };

/** The moon in its real phase and tilt, with a ring that keeps a new moon visible. */
export function MoonMarker({ snapshot, size }: Props) {
  const borderColor = snapshot.position.isUp ? colors.textPrimary : colors.belowHorizon;
  return (
    <View style={[styles.ring, { borderColor }]}>
      <GlowingMoon
        size={size - 4}
        appearance={getMoonAppearance(snapshot.timeMs, snapshot.day.site)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
