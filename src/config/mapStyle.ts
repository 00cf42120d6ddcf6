import type { ColorName, typography } from './theme';

// The tile map and the grid draw the overlay from these values.

/** In painting order. A casing is a dark outline that keeps a line legible over bright imagery. */
export const MAP_LINE_STYLES = [
  { kind: 'grid', color: 'mapGrid', width: 1, casingWidth: 0 },
  { kind: 'dimmed', color: 'accentOutline', width: 1, casingWidth: 0 },
  { kind: 'hour', color: 'accentMuted', width: 1, casingWidth: 3 },
  { kind: 'event', color: 'textPrimary', width: 2, casingWidth: 4.5 },
  { kind: 'selected', color: 'accent', width: 4, casingWidth: 8 },
] as const satisfies { kind: string; color: ColorName; width: number; casingWidth: number }[];

export const MAP_LABEL_STYLES = {
  dimmed: {
    background: 'surfaceRaised',
    text: 'textTertiary',
    detail: 'textTertiary',
    variant: 'micro',
  },
  hour: { background: 'control', text: 'textPrimary', detail: 'accent', variant: 'micro' },
  event: { background: 'textPrimary', text: 'onAccent', detail: 'onAccent', variant: 'micro' },
  selected: { background: 'accent', text: 'onAccent', detail: 'onAccent', variant: 'caption' },
} as const satisfies Record<
  string,
  Record<'background' | 'text' | 'detail', ColorName> & { variant: keyof typeof typography }
>;

export const MAP_LABEL_PADDING = { horizontal: 7, vertical: 3 };

/** Fonts that Mapbox serves as glyphs; the app's own typeface is not among them. */
export const MAPBOX_LABEL_FONTS = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
