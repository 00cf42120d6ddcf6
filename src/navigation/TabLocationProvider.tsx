import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { type ActiveLocation, ActiveLocationProvider } from '../features/locations/activeLocation';

/** Passes a new `location` to a tab only once that tab has focus, so hidden tabs do no work. */
export function TabLocationProvider({
  location,
  children,
}: PropsWithChildren<{ location: ActiveLocation }>) {
  const isFocused = useIsFocused();
  const [shownLocation, setShownLocation] = useState(location);
  if (isFocused && shownLocation !== location) setShownLocation(location);
  return <ActiveLocationProvider value={shownLocation}>{children}</ActiveLocationProvider>;
}
