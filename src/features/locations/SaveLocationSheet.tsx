import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { NameField, SaveActions, ZoneField } from './LocationFormParts';
import { formatCoordinates } from './location';
import { type LocationPosition, useLocationForm } from './useLocationForm';

type Props = {
  position: LocationPosition;
  initialName?: string;
  initialZone?: string;
  canSkipSaving?: boolean;
  onDone: () => void;
  onClose: () => void;
};

export function SaveLocationSheet({ canSkipSaving, onClose, ...formOptions }: Props) {
  const form = useLocationForm(formOptions);
  const footer = (
    <>
      <SaveActions form={form} />
      {canSkipSaving && (
        <Button label="Show without saving" variant="plain" onPress={form.showWithoutSaving} />
      )}
    </>
  );
  return (
    <Sheet
      title="New location"
      subtitle={formatCoordinates(formOptions.position)}
      footer={footer}
      hasTextInput
      onClose={onClose}
    >
      <NameField form={form} onSubmit={form.saveLocation} />
      <ZoneField form={form} />
    </Sheet>
  );
}
