import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Card, cardStyles } from '../../components/Card';
import { Confirmation } from '../../components/Confirmation';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { TextEditor } from '../../components/TextEditor';
import { useServices } from '../../services/ServicesContext';
import { ZoneOptions } from './ZoneOptions';
import { formatCoordinates, parseLocationName, type SavedLocation } from './location';
import { useLocationStore } from './locationStore';
import { describeZone, findNearbyZones, FIXED_OFFSET_ZONES } from './zoneLookup';

type Step = 'menu' | 'rename' | 'zone' | 'delete';

function ZoneEditor({
  location,
  onSelect,
}: {
  location: SavedLocation;
  onSelect: (timeZone: string) => void;
}) {
  const nearbyZones = [...new Set([location.timeZone, ...findNearbyZones(location)])];
  const fixedZones = FIXED_OFFSET_ZONES.filter((zone) => zone !== location.timeZone);
  return (
    <>
      <Section title="Nearby time zones">
        <ZoneOptions zones={nearbyZones} selectedZone={location.timeZone} onSelect={onSelect} />
      </Section>
      <Section title="Fixed, without daylight saving">
        <ZoneOptions zones={fixedZones} selectedZone={null} onSelect={onSelect} />
      </Section>
    </>
  );
}

type Props = { location: SavedLocation; onClose: () => void };

/** The steps share one sheet, because iOS cannot present a modal while another is closing. */
export function LocationActionsSheet({ location, onClose }: Props) {
  const { clock } = useServices();
  const locationStore = useLocationStore();
  const [step, setStep] = useState<Step>('menu');

  function applyChanges(changes: Parameters<typeof locationStore.updateLocation>[1]) {
    locationStore.updateLocation(location.id, changes);
    onClose();
  }

  function deleteLocation() {
    locationStore.deleteLocation(location.id);
    onClose();
  }

  const elevation = location.elevationM === null ? '' : ` · ${Math.round(location.elevationM)} m`;
  return (
    <Sheet
      title={location.name}
      subtitle={formatCoordinates(location) + elevation}
      hasTextInput={step === 'rename'}
      onClose={onClose}
    >
      {step === 'menu' && (
        <Card>
          <ListRow icon={Pencil} title="Rename" onPress={() => setStep('rename')} />
          <ListRow
            icon={Star}
            title={location.isFavorite ? 'Remove from favourites' : 'Add to favourites'}
            onPress={() => applyChanges({ isFavorite: !location.isFavorite })}
            style={cardStyles.divider}
          />
          <ListRow
            icon={Clock}
            title="Change time zone"
            subtitle={describeZone(location.timeZone, clock.getTimeMs())}
            onPress={() => setStep('zone')}
            style={cardStyles.divider}
          />
          <ListRow
            icon={Trash}
            title="Delete"
            titleColor="error"
            onPress={() => setStep('delete')}
            style={cardStyles.divider}
          />
        </Card>
      )}
      {step === 'rename' && (
        <TextEditor
          label="Name"
          autoFocus
          autoCapitalize="words"
          initialText={location.name}
          parseText={parseLocationName}
          onSave={(name) => applyChanges({ name })}
        />
      )}
      {step === 'zone' && (
        <ZoneEditor location={location} onSelect={(timeZone) => applyChanges({ timeZone })} />
      )}
      {step === 'delete' && (
        <Confirmation
          message="Delete this location? This can’t be undone."
          cancelLabel="Keep it"
          confirmLabel="Delete location"
          onCancel={onClose}
          onConfirm={deleteLocation}
        />
      )}
    </Sheet>
  );
}
