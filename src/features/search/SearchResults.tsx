import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { GeocodeResult } from '../../api/nominatim';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, cardStyles } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { colors, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_INPUT_LENGTH } from '../locations/location';
import { splitDisplayName } from './displayName';
import type { PlaceSearch } from './usePlaceSearch';

const MESSAGES = {
  searching: { icon: Search, title: 'Searching…', detail: null },
  none: {
    icon: SearchX,
    title: 'No places found',
    detail: 'Check the spelling, or try a nearby town.',
  },
  offline: {
    icon: CloudOff,
    title: "You're offline",
    detail: 'Saved locations and coordinates still work.',
  },
  unavailable: {
    icon: TriangleAlert,
    title: 'Search unavailable, try again',
    detail: 'Saved locations and coordinates still work.',
  },
  tooLong: {
    icon: TriangleAlert,
    title: 'That search is too long',
    detail: `Use at most ${MAX_INPUT_LENGTH} characters.`,
  },
};

function SearchMessage({
  status,
  onRetry,
}: {
  status: keyof typeof MESSAGES;
  onRetry: () => void;
}) {
  const { icon: Icon, title, detail } = MESSAGES[status];
  useAnnouncement(title);
  return (
    <Card style={styles.messageCard}>
      <View style={styles.message}>
        {status === 'searching' ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon size={22} color={colors.textSecondary} />
        )}
        <View style={styles.texts}>
          <AppText weight="bold">{title}</AppText>
          {detail && (
            <AppText variant="bodySmall" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {(status === 'offline' || status === 'unavailable') && (
        <Button label="Search again" variant="secondary" onPress={onRetry} />
      )}
    </Card>
  );
}

type Props = { search: PlaceSearch; onSelect: (result: GeocodeResult) => void };

export function SearchResults({ search: { state, submitQuery }, onSelect }: Props) {
  if (state.status === 'idle') return null;
  if (state.status !== 'results')
    return <SearchMessage status={state.status} onRetry={submitQuery} />;
  return (
    <Card>
      {state.results.map((result, index) => {
        const { name, address } = splitDisplayName(result.displayName);
        return (
          <ListRow
            key={index}
            icon={MapPin}
            title={name}
            subtitle={address || undefined}
            onPress={() => onSelect(result)}
            style={index > 0 && cardStyles.divider}
          />
        );
      })}
      <AppText
        variant="caption"
        color="textTertiary"
        isCentered
        style={[cardStyles.divider, styles.credit]}
      >
        © OpenStreetMap contributors
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  messageCard: { gap: spacing.md, padding: spacing.lg },
  message: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  credit: { padding: spacing.sm },
});
