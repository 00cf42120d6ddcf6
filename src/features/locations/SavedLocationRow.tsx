import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { colors, radii } from '../../config/theme';
import { useServices } from '../../services/ServicesContext';
import { describeLocation, type SavedLocation } from './location';

type Props = {
  location: SavedLocation;
  isActive: boolean;
  isFirst: boolean;
  isLast: boolean;
  onActivate: (id: string) => void;
  onOpenActions: (location: SavedLocation) => void;
};

/** Rows of a virtualised list have no shared parent, so each draws its own part of the card. */
export const SavedLocationRow = memo(function SavedLocationRow({
  location,
  isActive,
  isFirst,
  isLast,
  onActivate,
  onOpenActions,
}: Props) {
  const { clock } = useServices();
  return (
    <ListRow
      icon={location.isFavorite ? Star : MapPin}
      title={location.name}
      subtitle={describeLocation(location, clock.getTimeMs())}
      isSelected={isActive}
      onPress={() => onActivate(location.id)}
      accessory={
        <IconButton
          icon={Ellipsis}
          label={`Edit ${location.name}`}
          variant="plain"
          onPress={() => onOpenActions(location)}
        />
      }
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    />
  );
});

const styles = StyleSheet.create({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
