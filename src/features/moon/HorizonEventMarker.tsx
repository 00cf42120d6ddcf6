import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import type { MoonEvent } from '../astronomy';

export const EVENT_ICONS = { rise: ArrowUp, transit: ArrowUpToLine, set: ArrowDown };
const EVENT_MARKER_SIZE = 22;

export function HorizonEventMarker({ event, isDimmed }: { event: MoonEvent; isDimmed?: boolean }) {
  const Icon = EVENT_ICONS[event.type];
  return (
    <View
      style={[styles.marker, { backgroundColor: isDimmed ? colors.accentDimmed : colors.accent }]}
    >
      <Icon size={12} color={colors.onAccent} strokeWidth={3.25} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: EVENT_MARKER_SIZE,
    height: EVENT_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
});
