import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../math/plane';

/** Returns `estimate` until the view that receives the returned `onLayout` handler is measured. */
export function useMeasuredSize(estimate: Size) {
  const [size, setSize] = useState<Size>({ width: estimate.width, height: estimate.height });
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports a width of zero.
    if (width === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout] as const;
}
