import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FittedText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/Pill';
import { PressableScale } from '../../components/PressableScale';
import { spacing, TOUCH_TARGET_SIZE } from '../../config/theme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import type { MoonDay, MoonSnapshot } from '../moon/moonDay';
import { useDisplayFormat } from '../settings/useDisplayFormat';
import { MAX_DATE, MIN_DATE } from '../time/localDate';
import { stepDay } from '../time/localDay';
import { formatDate } from '../time/timeFormat';
import { getSelectedTimeMs, useIsLiveTime, useTimeStore } from '../time/timeStore';
import { DateTimeSheet } from './DateTimeSheet';
import { TimeSlider } from './TimeSlider';

/** The window width that fits the longest date beside the time, for each time format. */
const MIN_INLINE_WIDTH = { 12: 420, 24: 388 };

const DayStepButton = memo(function DayStepButton({
  day,
  direction,
}: {
  day: MoonDay;
  direction: -1 | 1;
}) {
  const timeStore = useTimeStore();
  const { timeZone } = day.site;
  const isForward = direction === 1;
  return (
    <IconButton
      icon={isForward ? ChevronRight : ChevronLeft}
      label={isForward ? 'Next day' : 'Previous day'}
      variant="plain"
      disabled={day.path.date === (isForward ? MAX_DATE : MIN_DATE)}
      onPress={() =>
        timeStore.selectTime(
          stepDay(getSelectedTimeMs(timeStore.getState(), timeZone), direction, timeZone),
        )
      }
    />
  );
});

const NowButton = memo(function NowButton({ hasIcon }: { hasIcon: boolean }) {
  const timeStore = useTimeStore();
  const isLive = useIsLiveTime();
  const icon = isLive ? CircleDot : RotateCcw;
  return (
    <PillButton
      label="Now"
      icon={hasIcon ? icon : undefined}
      tone={isLive ? 'accent' : 'neutral'}
      aria-selected={isLive}
      accessibilityHint="Follows the current time"
      onPress={timeStore.selectLiveTime}
    />
  );
});

export function TimeControl({ snapshot }: { snapshot: MoonSnapshot }) {
  const { day, timeMs } = snapshot;
  const format = useDisplayFormat();
  const { width, textScale, isNarrow, isShort } = useWindowLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = format.formatTime(timeMs);
  const isStacked = width / textScale < MIN_INLINE_WIDTH[format.timeFormat];

  return (
    <Card>
      <View style={[styles.header, !isShort && styles.tallHeader]}>
        <DayStepButton day={day} direction={-1} />
        <PressableScale
          aria-label={`Change date and time, ${formatDate(day.path.date, 'spoken')}, ${time}`}
          onPress={() => setIsPickerOpen(true)}
          style={[styles.dateTime, !isStacked && styles.inlineDateTime]}
        >
          <FittedText variant={isNarrow ? 'bodySmall' : 'body'} weight="bold">
            {formatDate(day.path.date, isNarrow ? 'withoutWeekday' : 'full')}
          </FittedText>
          <AppText variant={isNarrow ? 'bodySmall' : 'body'} weight="bold" color="accent">
            {isNarrow ? `${formatDate(day.path.date, 'weekday')} ${time}` : time}
          </AppText>
        </PressableScale>
        <DayStepButton day={day} direction={1} />
        <NowButton hasIcon={!isNarrow} />
      </View>
      <View style={styles.slider}>
        <TimeSlider snapshot={snapshot} />
      </View>
      {isPickerOpen && (
        <DateTimeSheet initialTimeMs={timeMs} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  tallHeader: { paddingVertical: spacing.xs },
  dateTime: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inlineDateTime: { flexDirection: 'row', gap: 6, marginHorizontal: -spacing.xs },
  slider: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
