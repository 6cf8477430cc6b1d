import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F4F7F6',
  surface: '#FFFFFF',
  border: '#D5E6E2',
  text: '#14201E',
  textSecondary: '#52635F',
  primary: '#0B7568',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF1ED',
  onPrimaryContainer: '#083B36',
  headerBackground: '#083B36',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  headerControlBorder: 'rgba(255, 255, 255, 0.36)',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#D3EEE8',
  floatingBar: '#0B4A42',
  warning: '#8A5200',
  warningContainer: '#FDF0D8',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE9E7',
  info: '#0B5CAD',
  infoContainer: '#E3F0FC',
  rating: '#C77800',
  badge: '#C62828',
  onBadge: '#FFFFFF',
  disabled: '#E2EAE8',
  scrim: 'rgba(4, 20, 18, 0.55)',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  ...lightColors,
  background: '#07110F',
  surface: '#0E1C19',
  border: '#1F3833',
  text: '#EEF6F4',
  textSecondary: '#9FB5B0',
  primary: '#4FD1BD',
  onPrimary: '#04211D',
  primaryContainer: '#12332E',
  onPrimaryContainer: '#B9EFE5',
  headerBackground: '#06211E',
  warning: '#FFC966',
  warningContainer: '#33260C',
  error: '#FF9A90',
  onError: '#3A1613',
  errorContainer: '#3A1613',
  info: '#8CC4FF',
  infoContainer: '#10283F',
  rating: '#F5A524',
  disabled: '#182A26',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type MapColors = Record<'land' | 'water' | 'park' | 'road' | 'mainRoad', string>;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  mapColors: MapColors;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  mapColors: {
    land: '#EDF1EC',
    water: '#BBDDE8',
    park: '#D3E9D2',
    road: '#FFFFFF',
    mainRoad: '#FBE7BC',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  mapColors: {
    land: '#101D1C',
    water: '#0A2A3A',
    park: '#11281F',
    road: '#273B39',
    mainRoad: '#3E524B',
  },
};

/** Background and foreground pairs for badges, notices, icon tiles and avatars. */
export const tones = {
  primary: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
  info: { background: 'infoContainer', foreground: 'info' },
  neutral: { background: 'disabled', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  extraBold: 'Poppins-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: fonts.extraBold, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, card: 16, sheet: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  largeButton: 64,
  input: 52,
  /** The floating ride bar and its margins, at the default text size. */
  rideBarClearance: 88,
} as const;

/** Only for what floats over a map or over scrolling content. */
export const floatingShadow = { boxShadow: '0 2px 10px rgba(4, 33, 29, 0.2)' } as const;

export const MAX_FONT_SCALE = 2;
