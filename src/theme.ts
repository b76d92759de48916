import type { TextStyle } from 'react-native';

export const APP_NAME = 'Sevenline';

export const colors = {
  background: '#121619',
  surface: '#1B2226',
  headerSurface: '#151B1E',
  inputSurface: '#171D20',
  pressedSurface: '#2B443C',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  border: '#303A3F',
  inputBorder: '#788E84',
  textPrimary: '#E9EEEC',
  textSecondary: '#A9B7B4',
  accent: '#63C6A4',
  accentSurface: '#20342E',
  opponent: '#86AACC',
  goalkeeper: '#B4A3D3',
  goalkeeperText: '#DDD3F2',
  warning: '#FBBF24',
  warningSurface: '#2E2917',
  yellowCard: '#FACC15',
  redCard: '#E5484D',
  errorText: '#F87171',
  errorSurface: '#2F1D20',
  courtFloor: '#192C25',
  courtFloorFar: '#15231F',
  courtLine: '#829B8F',
  goalArea: '#214036',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export const gradients = {
  court: [colors.courtFloorFar, colors.courtFloor],
  glass: ['rgba(88, 103, 98, 0.66)', 'rgba(36, 48, 45, 0.66)'],
  hero: [colors.accentSurface, colors.surface],
  scrollEdge: ['rgba(18, 22, 25, 0)', 'rgba(18, 22, 25, 0.9)'],
} as const;

/** Android selects a weight by font family, not by fontWeight. */
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 42, lineHeight: 50 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  metric: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  panelTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Limits on the system text size: where content can grow, and where the layout is fixed. */
export const fontScaleLimits = { flowing: 1.6, fixed: 1.15 } as const;

export const spacing = { tiny: 4, small: 8, panel: 12, page: 16, section: 24 } as const;

export const sizes = {
  border: 1,
  smallIcon: 16,
  icon: 20,
  touchTarget: 44,
  control: 48,
  row: 54,
  header: 48,
  tabHeader: 56,
  maxSheetWidth: 560,
  maxContentWidth: 760,
} as const;
