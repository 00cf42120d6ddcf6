import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { Confirmation } from '../components/Confirmation';
import { Sheet } from '../components/Sheet';
import { PageScrollView, StackPage } from '../components/StackPage';
import { CoordinateFields } from '../features/locations/CoordinateFields';
import { SaveActions } from '../features/locations/LocationFormParts';
import { useCoordinateFields } from '../features/locations/useCoordinateFields';
import { useLocationForm } from '../features/locations/useLocationForm';
import { useReturnHome } from '../navigation/useReturnHome';

export function CoordinatesScreen() {
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const scrollView = useRef<ScrollView>(null);
  const fields = useCoordinateFields();
  const form = useLocationForm({ position: fields.position, onDone: () => setIsSaved(true) });

  const hasTypedText = [form.nameText, ...Object.values(fields.texts)].some(
    (text) => text.trim() !== '',
  );
  usePreventRemove(hasTypedText && !isSaved, ({ data }) => setBlockedAction(data.action));
  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (isSaved) returnHome();
  }, [isSaved, returnHome]);

  return (
    <StackPage title="Enter coordinates" footer={<SaveActions form={form} />}>
      {/* The zone warning shortens this view; the choice that it asks for is at the end. */}
      <PageScrollView
        ref={scrollView}
        onLayout={() => form.isZoneMissing && scrollView.current?.scrollToEnd()}
      >
        <CoordinateFields fields={fields} form={form} />
      </PageScrollView>
      {blockedAction && (
        <Sheet title="Discard this location?" onClose={() => setBlockedAction(null)}>
          <Confirmation
            message="What you typed hasn’t been saved."
            cancelLabel="Keep editing"
            confirmLabel="Discard"
            onCancel={() => setBlockedAction(null)}
            onConfirm={() => {
              setBlockedAction(null);
              navigation.dispatch(blockedAction);
            }}
          />
        </Sheet>
      )}
    </StackPage>
  );
}
