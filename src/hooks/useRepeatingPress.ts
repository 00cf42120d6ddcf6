import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 90;

/** Returns Pressable handlers that call `onPress` on a tap, and repeatedly during a long press. */
export function useRepeatingPress(onPress: () => void) {
  const [isHeld, setIsHeld] = useState(false);
  const handleRepeat = useEffectEvent(onPress);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => handleRepeat(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);
  return { onPress, onLongPress: () => setIsHeld(true), onPressOut: () => setIsHeld(false) };
}
