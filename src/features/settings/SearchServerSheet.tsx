import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextEditor } from '../../components/TextEditor';
import { parseServerUrl } from './parseServerUrl';
import { selectSearchServerUrl, useSettings, useSettingsStore } from './settingsStore';

export function SearchServerSheet({ onClose }: { onClose: () => void }) {
  const settingsStore = useSettingsStore();
  const settings = useSettings();

  function saveServerUrl(searchServerUrl: string | null) {
    settingsStore.setState({ searchServerUrl });
    onClose();
  }

  return (
    <Sheet title="Search server" hasTextInput onClose={onClose}>
      <TextEditor
        label="Address"
        hint="Any Nominatim server over HTTPS. It receives the places you search for."
        keyboardType="url"
        autoCapitalize="none"
        initialText={selectSearchServerUrl(settings)}
        parseText={parseServerUrl}
        onSave={saveServerUrl}
      />
      {settings.searchServerUrl !== null && (
        <Button
          label="Use the default server"
          variant="plain"
          onPress={() => saveServerUrl(null)}
        />
      )}
    </Sheet>
  );
}
