const dark = {
  canvas: '#0A1014',
  card: '#131C22',
  raised: '#1D2930',
  border: '#2B3A43',
  text: '#F4F7F8',
  secondaryText: '#9DAEB8',
  accent: '#4FE0C0',
  accentTint: '#4FE0C029',
  onAccent: '#06211B',
  warning: '#F5B84B',
  warningSurface: '#332E20',
  danger: '#FF7A70',
  dangerSurface: '#352225',
  rescue: '#D92D20',
  onRescue: '#FFFFFF',
  bronze: '#E0A077',
  ownPosition: '#3B6FE0',
  markerOutline: '#FFFFFF',
  scrim: '#04080AB8',
  photoBackdrop: '#000000',
  onPhoto: '#FFFFFF',
  mapWater: '#0D2531',
  mapLand: '#18232A',
  mapRoad: '#26343C',
  trackOutline: '#0A1014',
};

export type ThemeColors = typeof dark;
export type ColorRole = keyof ThemeColors;

const daylight: ThemeColors = {
  ...dark,
  canvas: '#F3F6F7',
  card: '#FFFFFF',
  raised: '#E7EDF0',
  border: '#CBD6DC',
  text: '#0A1014',
  secondaryText: '#46565F',
  accent: '#006B5A',
  accentTint: '#006B5A24',
  onAccent: '#FFFFFF',
  warning: '#7A4E00',
  warningSurface: '#FDF2DF',
  danger: '#B42318',
  dangerSurface: '#FDECEA',
  bronze: '#94481A',
  scrim: '#0A101473',
  mapWater: '#CFE6F0',
  mapLand: '#EEF0E8',
  mapRoad: '#FFFFFF',
};

export interface Theme {
  name: 'dark' | 'daylight';
  colors: ThemeColors;
}

export const themes: Record<Theme['name'], Theme> = {
  dark: { name: 'dark', colors: dark },
  daylight: { name: 'daylight', colors: daylight },
};

/** Slow to fast, or sink to climb. */
export const SPEED_COLORS = ['#3B6FE0', '#2FB8D9', '#4FE0C0', '#F2D64B', '#FF7A45'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 12, md: 16, lg: 24, full: 999 } as const;
export const NARROW_WINDOW_WIDTH_PT = 360;
export const HEADER_HEIGHT_PT = 56;
export const touchTargets = { regular: 48, large: 64 } as const;

export const fontFamilies = {
  regular: 'Barlow_500Medium',
  strong: 'Barlow_600SemiBold',
  numeral: 'BarlowCondensed_600SemiBold',
} as const;

const { regular, strong, numeral } = fontFamilies;

/** Numerals are large already, so they follow the system's font scale only this far. */
export const MAX_NUMERAL_FONT_SCALE = 1.15;

const createNumeralStyle = (fontSize: number, lineHeight: number) => ({
  fontFamily: numeral,
  fontVariant: ['tabular-nums' as const],
  fontSize,
  lineHeight,
});

export const textStyles = {
  title: { fontFamily: strong, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: strong, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 18 },
  captionStrong: { fontFamily: strong, fontSize: 14, lineHeight: 18 },
  label: {
    fontFamily: strong,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase' as const,
  },
  // Units are nested in a numeral and take its line height.
  unit: { fontFamily: regular, fontSize: 13 },
  unitLarge: { fontFamily: regular, fontSize: 22 },
  numeralTiny: createNumeralStyle(17, 20),
  numeralSmall: createNumeralStyle(24, 28),
  numeralMedium: createNumeralStyle(30, 34),
  numeralLarge: createNumeralStyle(38, 42),
  numeralDisplay: createNumeralStyle(56, 60),
  numeralHero: createNumeralStyle(96, 100),
  numeralGiant: createNumeralStyle(132, 136),
};

export type TextVariant = keyof typeof textStyles;
