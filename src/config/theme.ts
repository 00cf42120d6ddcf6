export const colors = {
  background: '#09090b',
  surface: '#121214',
  surfaceRaised: '#1a1a1f',
  control: '#222228',
  outline: '#2c2c34',
  outlineStrong: '#52525b',
  textPrimary: '#f4f4f5',
  textSecondary: '#a1a1aa',
  textTertiary: '#8b8b94',
  accent: '#f4c10c',
  accentMuted: '#d1a713',
  accentDimmed: '#8a7424',
  onAccent: '#18181b',
  accentContainer: '#2a2410',
  accentOutline: '#5c4d12',
  belowHorizon: '#8fa3c8',
  error: '#f87171',
  errorContainer: '#2a1414',
  north: '#f87171',
  warning: '#fbbf24',
  warningContainer: '#2a220f',
  overlay: 'rgba(18,18,22,0.88)',
  scrim: 'rgba(0,0,0,0.66)',
  transparent: 'transparent',
  skyZenith: '#10131f',
  skyHorizon: '#1c2236',
  skyGrid: '#2b324a',
  horizonLine: '#4a5878',
  moonShadow: '#0b0c12',
  moonGlow: '#c9d3ee',
  mapBackground: '#0c0e16',
  mapGrid: 'rgba(143,163,200,0.13)',
  lineCasing: 'rgba(9,9,11,0.6)',
} as const;

export type ColorName = keyof typeof colors;

export const twilightColors = {
  day: '#2b4468',
  civil: '#22334f',
  nautical: '#1a253c',
  astronomical: '#141a2b',
  night: '#0c0e16',
} as const;

export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  titleLarge: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  titleMedium: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  titleSmall: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  bodySmall: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.regular },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontFamily: fontFamilies.semibold,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} as const;

/** Inter's own line height, as a multiple of the font size. */
export const NATURAL_LINE_HEIGHT_EM = 1.21;

/** Upper bound on the system text size multiplier. */
export const MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { button: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 44;

/** Windows below these dimensions use the compact layouts. */
export const breakpoints = { narrowWidth: 360, shortHeight: 700 } as const;

export const motion = {
  pressedScale: 0.97,
  pressSpring: { damping: 20, stiffness: 380, mass: 0.6 },
} as const;
