import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import Pointer from 'lucide-react-native/icons/pointer';
import { FloatingNote } from '../../components/FloatingNote';
import type { TileStatus } from './useTileStatus';

const NOTICES = {
  loading: 'Loading the map…',
  slow: 'The map is slow to load. Showing a grid.',
  refused: 'Map access was refused. Showing a grid.',
  error: 'The map couldn’t start. Showing a grid.',
  unconfigured: 'No map imagery. Showing a grid.',
  polar: 'No imagery near the pole. Showing a grid.',
  offline: "You're offline. Showing a grid.",
  cached: "You're offline. Showing saved imagery.",
};

/** Explains the state of the imagery, or shows `hint` when there is nothing to explain. */
export function MapNotice({ status, hint }: { status: TileStatus; hint: string }) {
  if (status === 'loaded') return <FloatingNote icon={Pointer} text={hint} />;
  return (
    <FloatingNote
      icon={status === 'offline' || status === 'cached' ? CloudOff : Info}
      text={NOTICES[status]}
    />
  );
}
