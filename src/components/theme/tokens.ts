import type { TextStyle } from 'react-native';

/** The hero card and the illustrations look the same in both color schemes. */
const FIXED_COLORS = {
  heroStart: '#06303F',
  heroEnd: '#086A86',
  onHero: '#FFFFFF',
  onHeroMuted: '#C4E4ED',
  onHeroSuccess: '#9BF0C0',
  onHeroWarning: '#FFD5A0',
  onHeroDanger: '#FFD0D2',
  heroOverlay: 'rgba(4, 34, 44, 0.35)',
  brand: '#066B86',
  water: '#62CDE8',
  sun: '#FBD9A5',
  gaugeCorrosive: '#F0646A',
  gaugeBalanced: '#3CCB84',
  gaugeScaling: '#F9A03F',
  scrim: '#04141A',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F2F7F8',
  surface: '#FFFFFF',
  border: '#DCE7EB',
  text: '#0B2530',
  textMuted: '#4F6873',
  primary: '#066B86',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF1F6',
  success: '#146C43',
  successContainer: '#E2F4E9',
  danger: '#B8262F',
  dangerContainer: '#FCE9E9',
  warning: '#9A4A08',
  warningContainer: '#FDF0DD',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  background: '#07171E',
  surface: '#102731',
  border: '#203D49',
  text: '#E8F3F6',
  textMuted: '#97B1BC',
  primary: '#62CDE8',
  onPrimary: '#04222C',
  primaryContainer: '#123A48',
  success: '#6FD9A0',
  successContainer: '#11352B',
  danger: '#FF9A9E',
  dangerContainer: '#3F1F26',
  warning: '#FFC078',
  warningContainer: '#3A2B16',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'background' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { hero: 24, card: 20, field: 16, small: 12, pill: 999 };
export const SIZES = { button: 54, touchTarget: 44 };
export const OPACITY = { pressed: 0.65, disabled: 0.45 };

/** One family per weight: Android does not select a bundled font file by `fontWeight`. */
export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const TEXT_STYLES = {
  heroLarge: { fontFamily: FONTS.bold, fontSize: 52, lineHeight: 60, letterSpacing: -1.2 },
  hero: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 44, letterSpacing: -0.9 },
  screenTitle: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.7 },
  fieldValue: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  value: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  lead: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 25 },
  button: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tabSelected: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** These have no line height, which would move the text of an iOS input off its center. */
export const INPUT_TEXT_STYLES = {
  number: { ...TEXT_STYLES.fieldValue, lineHeight: undefined },
  initials: { ...TEXT_STYLES.cardTitle, lineHeight: undefined },
  text: { fontFamily: FONTS.regular, fontSize: 17 },
  search: { fontFamily: FONTS.regular, fontSize: 16 },
  pickerItem: { fontFamily: FONTS.medium, fontSize: 19 },
} satisfies Record<string, TextStyle>;
