import { useCallback, useState } from 'react';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';
import { BORDER_ZONE_PROMPT, ZoneOptions } from './ZoneOptions';
import type { LocationDraft } from './location';
import { useLocationStore } from './locationStore';
import { findZoneCandidates } from './zoneLookup';

/** Returns a function that activates a position, and the sheet that asks for its zone near a border. */
export function useTemporaryLocation() {
  const { clock } = useServices();
  const { setTemporaryLocation } = useLocationStore();
  const [prompt, setPrompt] = useState<{ draft: LocationDraft; zones: string[] } | null>(null);

  const activatePosition = useCallback(
    (position: Omit<LocationDraft, 'timeZone' | 'elevationM'>) => {
      const zones = findZoneCandidates(position, clock.getTimeMs());
      const draft = { ...position, elevationM: null, timeZone: zones[0] };
      setTemporaryLocation(draft);
      if (zones.length > 1) setPrompt({ draft, zones });
    },
    [clock, setTemporaryLocation],
  );

  const zoneSheet = prompt && (
    <Sheet title="Time zone" subtitle={BORDER_ZONE_PROMPT} onClose={() => setPrompt(null)}>
      <ZoneOptions
        zones={prompt.zones}
        selectedZone={prompt.draft.timeZone}
        onSelect={(timeZone) => {
          setTemporaryLocation({ ...prompt.draft, timeZone });
          setPrompt(null);
        }}
      />
    </Sheet>
  );
  return { activatePosition, zoneSheet };
}
