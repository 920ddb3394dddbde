import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
export const RADIUS = { header: 28, card: 16, button: 14, tabBar: 20, tag: 8 };

/** The height of content that the tab bar and its raised indicator cover. */
export const TAB_BAR_OVERLAP = 36;

// Each weight is its own family, so no style sets fontWeight: Android would embolden it again.
export const FONT_FAMILY = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

const createFont = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing: 0,
});

const fonts = {
  ...MD3LightTheme.fonts,
  default: { fontFamily: FONT_FAMILY.medium, letterSpacing: 0 },
  headlineLarge: createFont(FONT_FAMILY.extraBold, 30, 38),
  headlineMedium: createFont(FONT_FAMILY.extraBold, 26, 33),
  headlineSmall: createFont(FONT_FAMILY.extraBold, 20, 26),
  titleLarge: createFont(FONT_FAMILY.extraBold, 17, 22),
  titleMedium: createFont(FONT_FAMILY.bold, 17, 23),
  titleSmall: createFont(FONT_FAMILY.bold, 15, 20),
  bodyLarge: createFont(FONT_FAMILY.medium, 15, 21),
  bodyMedium: createFont(FONT_FAMILY.medium, 14, 20),
  bodySmall: createFont(FONT_FAMILY.medium, 13, 18),
  labelLarge: createFont(FONT_FAMILY.bold, 14, 20),
  labelMedium: createFont(FONT_FAMILY.semiBold, 14, 20),
  labelSmall: createFont(FONT_FAMILY.bold, 11.5, 16),
};

const sharedColors = {
  accent: '#A6EC4D',
  onAccent: '#0B2400',
  onHeader: '#FFFFFF',
  onHeaderVariant: '#C9D4FF',
  headerContainer: 'rgba(255, 255, 255, 0.12)',
  headerOrnament: 'rgba(255, 255, 255, 0.07)',
  headerFull: '#FF8A80',
  pin: { free: '#1B7A34', full: '#BA1A1A', unknown: '#5A6072' },
  onPin: '#FFFFFF',
};

const lightColors = {
  primary: '#002682',
  onPrimary: '#FFFFFF',
  header: '#002682',
  background: '#F4F6FD',
  surface: '#FFFFFF',
  surfaceVariant: '#E5ECFF',
  outline: '#6F789B',
  outlineVariant: '#DDE3F5',
  onSurface: '#000C29',
  onSurfaceVariant: '#535D82',
  inverseSurface: '#121B3A',
  inverseOnSurface: '#EDF0FF',
  inversePrimary: '#A6EC4D',
  free: '#1B7A34',
  freeContainer: '#DFF5DD',
  full: '#BA1A1A',
  fullContainer: '#FFE3E0',
  unknown: '#5A6072',
  unknownContainer: '#E6E8EF',
  warning: '#6B4A00',
  warningContainer: '#FFEFD0',
  chartBar: '#B3C3FF',
  heatScale: ['#E5ECFF', '#B3C3FF', '#8099FF', '#3D5FE8', '#002682'],
  backdrop: 'rgba(0, 12, 41, 0.5)',
};

const darkColors = {
  primary: '#B3C3FF',
  onPrimary: '#001653',
  header: '#0E2263',
  background: '#070D22',
  surface: '#121B3A',
  surfaceVariant: '#1B2752',
  outline: '#7D88B3',
  outlineVariant: '#25315C',
  onSurface: '#EDF0FF',
  onSurfaceVariant: '#A3ADD3',
  inverseSurface: '#E5ECFF',
  inverseOnSurface: '#000C29',
  inversePrimary: '#002682',
  free: '#8FE08C',
  freeContainer: '#14391E',
  full: '#FFB4AB',
  fullContainer: '#4D1614',
  unknown: '#B9BED0',
  unknownContainer: '#2A3047',
  warning: '#FFD98A',
  warningContainer: '#3E2D00',
  chartBar: '#3550B5',
  heatScale: ['#1B2752', '#2A3F8F', '#3D5FE8', '#8099FF', '#D6E0FF'],
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

function createTheme(paperTheme, navigationTheme, schemeColors) {
  const { primary, onPrimary, background, surface, surfaceVariant, onSurface } = schemeColors;
  const getStatusTone = name => ({
    color: schemeColors[name],
    backgroundColor: schemeColors[`${name}Container`],
  });
  return {
    ...paperTheme,
    fonts,
    colors: {
      ...paperTheme.colors,
      ...sharedColors,
      ...schemeColors,
      onBackground: onSurface,
      error: schemeColors.full,
      elevation: { ...paperTheme.colors.elevation, level3: surface },
    },
    // Pairs of a text colour and the background on which it has a contrast of at least 4.5.
    tones: {
      primary: { color: onPrimary, backgroundColor: primary },
      neutral: { color: primary, backgroundColor: surfaceVariant },
      plain: { color: primary, backgroundColor: 'transparent' },
      surface: { color: onSurface, backgroundColor: surface },
      accent: { color: sharedColors.onAccent, backgroundColor: sharedColors.accent },
      free: getStatusTone('free'),
      full: getStatusTone('full'),
      unknown: getStatusTone('unknown'),
      warning: getStatusTone('warning'),
    },
    shadows: {
      card: { boxShadow: '0 1px 3px rgba(0, 12, 41, 0.08)' },
      floating: { boxShadow: '0 4px 14px rgba(0, 12, 41, 0.2)' },
    },
    navigation: {
      ...navigationTheme,
      colors: { ...navigationTheme.colors, primary, background, card: surface, text: onSurface },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, DefaultTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, DarkTheme, darkColors);
