import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText } from '../../components/AppText';
import { PillButton } from '../../components/Pill';
import { PressableScale } from '../../components/PressableScale';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useActiveLocation } from './activeLocation';
import { formatCoordinates, GPS_LOCATION_ID } from './location';
import { useLocationLabel } from './useLocationLabel';

type Props = { onPress: () => void };

/** The active location as a screen's heading. */
export function LocationButton({ onPress }: Props) {
  const location = useActiveLocation();
  const { name, utcOffset } = useLocationLabel();
  const { isNarrow } = useWindowLayout();
  const Icon = location.id === GPS_LOCATION_ID ? LocateFixed : MapPin;
  return (
    <PressableScale
      aria-label={`Change location, ${name}, ${utcOffset}`}
      onPress={onPress}
      style={styles.button}
    >
      {!isNarrow && <Icon size={20} color={colors.accent} />}
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText variant="titleSmall" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <View>
            <ChevronDown size={16} color={isNarrow ? colors.accent : colors.textSecondary} />
          </View>
        </View>
        <FittedText variant="caption" color="textSecondary">
          {formatCoordinates(location)} · {utcOffset}
        </FittedText>
      </View>
    </PressableScale>
  );
}

/** The active location over a map or the camera. */
export function LocationPill({
  hasIcon = true,

  onPress,
}: Props & { hasIcon?: boolean }) {
  const { name, utcOffset } = useLocationLabel();
  return (
    <PillButton
      icon={hasIcon ? MapPin : undefined}
      tone="floating"
      label={name}
      suffix={utcOffset}
      aria-label={`Change location, ${name}, ${utcOffset}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
});
