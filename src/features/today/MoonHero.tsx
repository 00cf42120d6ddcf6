import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, FittedText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { spacing } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { clampNumber } from '../../math/numbers';
import { getMoonAppearance, getPhase } from '../astronomy';
import { GlowingMoon } from '../moon/GlowingMoon';
import type { MoonSnapshot } from '../moon/moonDay';
import { describeMoonStatus, formatIllumination, PHASE_NAMES } from '../moon/moonWording';
import { formatSkyPoint } from '../settings/angleFormat';
import type { DisplayFormat } from '../settings/displayFormat';

/** Approximate height of everything else that shares the first screenful with the disc. */
const SURROUNDING_HEIGHT = 571;
const MIN_DISC_SIZE = 132;
const MAX_DISC_SIZE = 260;

export function MoonHero({ snapshot, format }: { snapshot: MoonSnapshot; format: DisplayFormat }) {
  const { timeMs, day, position } = snapshot;
  const { height, isNarrow } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const status = describeMoonStatus(snapshot, format);
  const figures = [
    `${formatIllumination(position.illumination)} lit`,
    `${position.ageDays.toFixed(1)} days old`,
  ];
  // While the moon is up, the status sentence gives its direction and altitude.
  if (!position.isUp) {
    figures.push(formatSkyPoint(position, format.bearing).replaceAll(' ', '\u00a0'));
  }
  return (
    <View style={styles.hero}>
      <GlowingMoon
        size={clampNumber(
          height - insets.top - insets.bottom - SURROUNDING_HEIGHT,
          MIN_DISC_SIZE,
          MAX_DISC_SIZE,
        )}
        appearance={getMoonAppearance(timeMs, day.site)}
      />
      <FittedText role="heading" variant="titleLarge" style={styles.title}>
        {PHASE_NAMES[getPhase(timeMs)]}
      </FittedText>
      <AppText
        variant={isNarrow ? 'caption' : 'bodySmall'}
        color="textSecondary"
        isCentered
        style={styles.figures}
      >
        {figures.join(' · ')}
      </AppText>
      <Pill
        tone={position.isUp ? 'accent' : 'neutral'}
        label={isNarrow ? status.replace(' · ', '\n') : status}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xs },
  title: { marginTop: spacing.md },
  figures: { marginBottom: spacing.sm },
});
