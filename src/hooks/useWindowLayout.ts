import { useWindowDimensions } from 'react-native';
import { breakpoints, MAX_FONT_SCALE } from '../config/theme';

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    width,
    height,
    textScale,
    /** True on a narrow phone, and on a wider one whose text is enlarged. */
    isNarrow: width / textScale < breakpoints.narrowWidth,
    isShort: height < breakpoints.shortHeight,
  };
}
