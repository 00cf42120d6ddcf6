import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../config/theme';
import type { Rect } from '../math/plane';
import { useMeasuredSize } from './useMeasuredSize';
import { useWindowLayout } from './useWindowLayout';

const ESTIMATED_TAB_BAR_HEIGHT = 56;
const ESTIMATED_CONTROLS_HEIGHT = 160;

/** Measures a full-screen view with floating top and bottom controls, and the area between them. */
export function useFloatingLayout() {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowLayout();
  const [size, onLayout] = useMeasuredSize({
    width,
    height: height - insets.bottom - ESTIMATED_TAB_BAR_HEIGHT,
  });
  const [top, onTopLayout] = useMeasuredSize({ width, height: ESTIMATED_CONTROLS_HEIGHT });
  const [bottom, onBottomLayout] = useMeasuredSize({ width, height: ESTIMATED_CONTROLS_HEIGHT });
  const freeArea: Rect = useMemo(
    () => ({
      left: spacing.sm,
      top: top.height,
      right: size.width - spacing.sm,
      bottom: size.height - bottom.height,
    }),
    [size, top.height, bottom.height],
  );
  return {
    size,
    freeArea,
    screenProps: { onLayout, style: styles.screen },
    topProps: {
      onLayout: onTopLayout,
      style: [styles.controls, { paddingTop: insets.top + spacing.xs }],
    },
    bottomProps: { onLayout: onBottomLayout, style: [styles.controls, styles.bottomControls] },
  };
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden' },
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  bottomControls: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
