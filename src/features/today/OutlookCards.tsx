import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { PressableScale } from '../../components/PressableScale';
import { colors, spacing } from '../../config/theme';
import type { Night, PhaseEvent } from '../astronomy';
import { useActiveLocation } from '../locations/activeLocation';
import { PHASE_NAMES } from '../moon/moonWording';
import type { DisplayFormat } from '../settings/displayFormat';
import { getLocalDate } from '../time/localDate';
import { formatDate } from '../time/timeFormat';
import { describeNight } from './nightWording';

type CardProps = { heading: string; title: string; detail: string; onPress: () => void };

function OutlookCard({ heading, title, detail, onPress }: CardProps) {
  return (
    <PressableScale
      aria-label={`${heading}, ${title}, ${detail}`}
      onPress={onPress}
      style={[cardStyles.card, styles.card]}
    >
      <View style={styles.heading}>
        <AppText variant="overline" color="textTertiary">
          {heading}
        </AppText>
        <ChevronRight size={14} color={colors.textTertiary} />
      </View>
      <AppText weight="bold">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </PressableScale>
  );
}

type Props = {
  night: Night;
  nextPhase: PhaseEvent;
  format: DisplayFormat;
  onPressNight: () => void;
  onPressPhase: () => void;
};

export const OutlookCards = memo(function OutlookCards({
  night,
  nextPhase,
  format,
  onPressNight,
  onPressPhase,
}: Props) {
  const { timeZone } = useActiveLocation();
  const { title, summary } = describeNight(night, format);
  const phaseDate = formatDate(getLocalDate(nextPhase.timeMs, timeZone), 'withoutYear');
  return (
    <View style={styles.row}>
      <OutlookCard heading="Tonight" title={title} detail={summary} onPress={onPressNight} />
      <OutlookCard
        heading="Next phase"
        title={PHASE_NAMES[nextPhase.type]}
        detail={`${phaseDate}, ${format.formatTime(nextPhase.timeMs)}`}
        onPress={onPressPhase}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, gap: 2, padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
