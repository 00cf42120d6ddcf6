import type { StoreApi } from 'zustand';
import { AppText } from '../../components/AppText';
import { useThrottledStore } from '../../hooks/useThrottledStore';
import type { MoonPosition } from '../astronomy';
import { useActiveLocation, useIsRemoteLocation } from '../locations/activeLocation';
import { useSensorAvailability } from '../orientation/useOrientation';
import { type BearingFormat, formatBearingValue } from '../settings/angleFormat';
import { describeTurn } from './compassWording';

const roundHeading = (headingDeg: number | null) => headingDeg && Math.round(headingDeg * 2) / 2;

type Props = {
  headingStore: StoreApi<number | null>;
  isLive: boolean;
  position: MoonPosition;
  bearingFormat: BearingFormat;
};

/** The line above the dial: which way is up on it, and how far to turn. */
export function HeadingGuidance({ headingStore, isLive, position, bearingFormat }: Props) {
  const { hasMagnetometer } = useSensorAvailability();
  const { name } = useActiveLocation();
  const isRemote = useIsRemoteLocation();
  const headingDeg = useThrottledStore(headingStore, roundHeading);
  const { northRef } = bearingFormat;

  let orientation = `${northRef === 'true' ? 'True' : 'Magnetic'} north at the top`;
  let prompt = isRemote ? `sky at ${name}` : null;
  if (!hasMagnetometer) {
    orientation = 'No compass sensor: north stays at the top';
  } else if (isLive && headingDeg === null) {
    orientation = 'Move the phone to start the compass';
  } else if (isLive && headingDeg !== null) {
    orientation = `Facing ${formatBearingValue(headingDeg, bearingFormat)} ${northRef}`;
    prompt ??= describeTurn(headingDeg, position);
  }

  return (
    <AppText variant="bodySmall" color="textSecondary" isCentered numberOfLines={2}>
      {orientation}
      {prompt && ' · '}
      {prompt && (
        <AppText variant="bodySmall" weight="bold" color={isRemote ? 'belowHorizon' : 'accent'}>
          {prompt}
        </AppText>
      )}
    </AppText>
  );
}
