import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { spacing } from '../config/theme';
import { findNextPhaseEvent } from '../features/astronomy';
import { useMoonSnapshot } from '../features/moon/useMoonSnapshot';
import { useDisplayFormat } from '../features/settings/useDisplayFormat';
import { useTimeStore } from '../features/time/timeStore';
import { TimeControl } from '../features/timeControl/TimeControl';
import { EventsCard } from '../features/today/EventsCard';
import { MoonHero } from '../features/today/MoonHero';
import { NightCard } from '../features/today/NightCard';
import { OutlookCards } from '../features/today/OutlookCards';
import { useNight } from '../features/today/useNight';
import { TabHeader, TabPage } from '../navigation/TabPage';
import type { TabParamList } from '../navigation/routes';

export function TodayScreen({ navigation }: BottomTabScreenProps<TabParamList, 'Today'>) {
  const snapshot = useMoonSnapshot();
  const night = useNight(snapshot);
  const format = useDisplayFormat();
  const { selectTime } = useTimeStore();
  const scrollView = useRef<ScrollView>(null);
  const scrollToNight = useCallback(() => scrollView.current?.scrollToEnd(), []);
  const openPhases = useCallback(
    () => navigation.navigate('Calendar', { mode: 'phases' }),
    [navigation],
  );

  return (
    <TabPage hasHeader={false}>
      <ScrollView ref={scrollView}>
        <TabHeader />
        <View style={styles.content}>
          <MoonHero snapshot={snapshot} format={format} />
          <TimeControl snapshot={snapshot} />
          <EventsCard day={snapshot.day} format={format} onSelectTime={selectTime} />
          <OutlookCards
            night={night}
            nextPhase={findNextPhaseEvent(snapshot.timeMs)}
            format={format}
            onPressNight={scrollToNight}
            onPressPhase={openPhases}
          />
          <NightCard night={night} format={format} />
          <AppText variant="caption" color="textTertiary" isCentered style={styles.footnote}>
            Times assume a flat horizon. Hills and buildings delay a rise and bring a set forward.
          </AppText>
        </View>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  footnote: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
