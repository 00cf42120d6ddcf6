import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../../components/AppText';
import { spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MoonPosition } from '../astronomy';
import { type BearingFormat, formatBearingValue, formatDegrees } from '../settings/angleFormat';
import { AltitudeArc } from './AltitudeArc';

function Figure({ label, value }: { label: string; value: string }) {
  const { isNarrow } = useWindowLayout();
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <FittedText variant="overline" color="textTertiary">
        {label}
      </FittedText>
      <FittedText variant={isNarrow ? 'titleMedium' : 'display'}>{value}</FittedText>
    </View>
  );
}

type Props = PropsWithChildren<{ position: MoonPosition; bearingFormat: BearingFormat }>;

/** The moon's direction and altitude, followed by `children`. */
export function CompassReadout({ position, bearingFormat, children }: Props) {
  const { isNarrow } = useWindowLayout();
  return (
    <View style={styles.row}>
      <Figure
        label={bearingFormat.northRef === 'magnetic' ? 'Magnetic' : 'Direction'}
        value={formatBearingValue(position.azimuthDeg, bearingFormat, 1)}
      />
      <Figure label="Altitude" value={formatDegrees(position.altitudeDeg, 1)} />
      <AltitudeArc position={position} size={isNarrow ? 38 : 50} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Equal columns keep the row still while the digits change.
  figure: { flex: 1 },
});
