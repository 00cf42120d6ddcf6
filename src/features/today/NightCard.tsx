import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { type ColorName, colors, spacing } from '../../config/theme';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { Night } from '../astronomy';
import { useActiveLocation } from '../locations/activeLocation';
import type { DisplayFormat } from '../settings/displayFormat';
import { RangeBars, TwilightBands } from '../timeControl/TwilightBands';
import { describeNight } from './nightWording';

const TIMELINE_HEIGHT = 34;
const BAR_HEIGHT = 6;

function NightTimeline({ night }: { night: Night }) {
  const location = useActiveLocation();
  const [{ width }, handleLayout] = useMeasuredSize({ width: 0, height: TIMELINE_HEIGHT });
  const barProps = { axis: night.range, width, height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.timeline}>
      <Svg width={width} height={TIMELINE_HEIGHT}>
        <TwilightBands
          range={night.range}
          observer={location}
          width={width}
          height={TIMELINE_HEIGHT}
        />
        <RangeBars ranges={night.moonUpRanges} y={8} fill={colors.accent} {...barProps} />
        <RangeBars ranges={night.darkSkyRanges} y={20} fill={colors.belowHorizon} {...barProps} />
      </Svg>
    </View>
  );
}

type RowProps = { icon: LucideIcon; color?: ColorName; label: string; value: string };

function NightRow({ icon: Icon, color = 'textTertiary', label, value }: RowProps) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Icon size={16} color={colors[color]} />
      <AppText variant="bodySmall" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodySmall" weight="semibold" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

export const NightCard = memo(function NightCard({
  night,
  format,
}: {
  night: Night;
  format: DisplayFormat;
}) {
  const texts = describeNight(night, format);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="overline" color="textTertiary">
          Tonight, dusk to dawn
        </AppText>
        <AppText variant="bodySmall">{texts.advice}</AppText>
      </View>
      <NightTimeline night={night} />
      <NightRow icon={Sunset} label="Sunset" value={texts.sunset} />
      <NightRow icon={Moon} color="accent" label="Moon up" value={texts.moonUp} />
      <NightRow icon={Sparkles} color="belowHorizon" label="Dark sky" value={texts.darkSky} />
      <NightRow icon={Sunrise} label="Sunrise" value={texts.sunrise} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  heading: { gap: spacing.xs },
  timeline: { borderRadius: spacing.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, textAlign: 'right' },
});
