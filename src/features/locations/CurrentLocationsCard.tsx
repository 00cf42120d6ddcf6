import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card, cardStyles } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { colors, TOUCH_TARGET_SIZE } from '../../config/theme';
import { GPS_LOCATION_NAME, useGpsLocation } from './activeLocation';
import { useGpsStatus } from './gpsStore';
import { describeGps } from './gpsWording';
import { formatCoordinates, GPS_LOCATION_ID, type LocationDraft } from './location';
import { useLocationState, useLocationStore } from './locationStore';
import { useGpsRequest } from './useGpsRequest';

type Props = {
  activeId: string | undefined;
  onActivate: (id: string) => void;
  onReturn: () => void;
  onSave: (draft: LocationDraft) => void;
};

/** The locations that are not saved: the GPS position, and the temporary one if there is one. */
export function CurrentLocationsCard({ activeId, onActivate, onReturn, onSave }: Props) {
  const { setTemporaryLocation } = useLocationStore();
  const { lastGpsFix, temporaryLocation } = useLocationState((state) => state);
  const gpsLocation = useGpsLocation();

  const status = useGpsStatus();
  const requestGps = useGpsRequest();

  // Without a fix the current location stays active, and GPS takes over when one arrives.
  const [isAwaitingFix, setIsAwaitingFix] = useState(false);
  const shouldActivateGps = isAwaitingFix && lastGpsFix !== null;
  useEffect(() => {
    if (shouldActivateGps) onActivate(GPS_LOCATION_ID);
  }, [shouldActivateGps, onActivate]);

  function selectGps() {
    setIsAwaitingFix(true);
    if (!lastGpsFix) requestGps();
  }

  return (
    <Card>
      <ListRow
        icon={LocateFixed}
        title={GPS_LOCATION_NAME}
        subtitle={describeGps(status, lastGpsFix)}
        isSelected={activeId === GPS_LOCATION_ID}
        onPress={selectGps}
        accessory={
          <>
            {gpsLocation && (
              <IconButton
                icon={BookmarkPlus}
                label="Save this position"
                variant="plain"
                onPress={() => onSave({ ...gpsLocation, name: '' })}
              />
            )}
            {status === 'locating' ? (
              <View style={styles.spinner}>
                <ActivityIndicator color={colors.accent} />
              </View>
            ) : (
              <IconButton
                icon={RefreshCw}
                label="Refresh GPS"
                variant="plain"
                onPress={requestGps}
              />
            )}
          </>
        }
      />
      {temporaryLocation && (
        <ListRow
          icon={MapPin}
          title={temporaryLocation.name}
          subtitle={`${formatCoordinates(temporaryLocation)} · not saved`}
          isSelected
          onPress={onReturn}
          style={cardStyles.divider}
          accessory={
            <>
              <IconButton
                icon={BookmarkPlus}
                label={`Save ${temporaryLocation.name}`}
                variant="plain"
                onPress={() => onSave(temporaryLocation)}
              />
              <IconButton
                icon={X}
                label={`Dismiss ${temporaryLocation.name}`}
                variant="plain"
                onPress={() => setTemporaryLocation(null)}
              />
            </>
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ spinner: { width: TOUCH_TARGET_SIZE, alignItems: 'center' } });
