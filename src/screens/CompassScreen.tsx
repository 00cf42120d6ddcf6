import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PillButton } from '../components/Pill';
import { colors, spacing } from '../config/theme';
import { isInMoonPass } from '../features/astronomy';
import { CompassDial } from '../features/compass/CompassDial';
import { CompassReadout } from '../features/compass/CompassReadout';
import { DialLegend } from '../features/compass/DialLegend';
import { HeadingGuidance } from '../features/compass/HeadingGuidance';
import { PassSummary } from '../features/compass/PassSummary';
import { fitDial } from '../features/compass/dialSize';
import { useLiveHeading } from '../features/compass/useLiveHeading';
import { useIsRemoteLocation } from '../features/locations/activeLocation';
import { useMoonSnapshot } from '../features/moon/useMoonSnapshot';
import { InterferenceBanner } from '../features/orientation/InterferenceBanner';
import { useSensorAvailability } from '../features/orientation/useOrientation';
import { useDisplayFormat } from '../features/settings/useDisplayFormat';
import { useTimeStore } from '../features/time/timeStore';
import { TimeControl } from '../features/timeControl/TimeControl';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { TabPage } from '../navigation/TabPage';

export function CompassScreen() {
  const navigation = useNavigation();
  const snapshot = useMoonSnapshot();
  const { day, pass, position } = snapshot;
  const format = useDisplayFormat();
  const { selectTime } = useTimeStore();
  const isRemote = useIsRemoteLocation();
  const { hasMagnetometer } = useSensorAvailability();
  const [isLive, setIsLive] = useState(hasMagnetometer);
  const { topBearingDeg, headingStore, hasInterference } = useLiveHeading({
    isLive,
    northOffsetDeg: format.bearing.northOffsetDeg,
    tickAzimuthDeg: isRemote ? null : position.azimuthDeg,
  });

  const windowLayout = useWindowLayout();
  const [viewport, handleLayout] = useMeasuredSize(windowLayout);
  const { dialSize, hasLegend, topMargin } = fitDial(
    { width: viewport.width - 2 * spacing.lg, height: viewport.height },
    windowLayout.textScale,
  );

  return (
    <TabPage>
      <ScrollView
        onLayout={handleLayout}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.readout, !windowLayout.isShort && styles.tallReadout]}>
          <CompassReadout position={position} bearingFormat={format.bearing}>
            {hasMagnetometer && (
              <PillButton
                role="switch"
                aria-label="Live compass"
                aria-checked={isLive}
                label={isLive ? 'Live' : 'Fixed'}
                icon={windowLayout.isNarrow ? undefined : Navigation}
                tone={isLive ? 'accent' : 'neutral'}
                onPress={() => setIsLive(!isLive)}
              />
            )}
          </CompassReadout>
          {hasInterference && (
            <InterferenceBanner
              style={styles.banner}
              onPress={() => navigation.navigate('Calibration')}
            />
          )}
        </View>
        <View style={[styles.instrument, { marginTop: topMargin }]}>
          <HeadingGuidance
            headingStore={headingStore}
            isLive={isLive}
            position={position}
            bearingFormat={format.bearing}
          />
          <CompassDial
            size={dialSize}
            snapshot={snapshot}
            format={format}
            topBearingDeg={topBearingDeg}
            isLive={isLive}
            onSelectTime={selectTime}
          />
        </View>
        <View style={styles.summary}>
          <PassSummary snapshot={snapshot} format={format} />
          {hasLegend && (
            <DialLegend
              hasOtherPass={day.segments.some(
                ({ isUp, startMs }) => isUp && !isInMoonPass(pass, startMs),
              )}
            />
          )}
        </View>
      </ScrollView>
      <View style={styles.timeControl}>
        <TimeControl snapshot={snapshot} />
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  readout: { zIndex: 1 },
  tallReadout: { marginTop: spacing.sm },
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 0,
    minHeight: '100%',
    backgroundColor: colors.background,
  },
  instrument: { alignItems: 'center', gap: 6, paddingVertical: 2 },
  summary: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  timeControl: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
