export const colors = {
  primary: '#50F0A3',
  primaryPressed: '#48D892',
  primaryContainer: '#E5FCEE',
  onPrimary: '#064255',
  title: '#064255',
  panel: '#064255',
  panelSurface: 'rgba(255, 255, 255, 0.12)',
  panelBorder: 'rgba(255, 255, 255, 0.22)',
  onPanel: '#FFFFFF',
  onPanelMuted: '#CFE0E5',
  link: '#1F6B47',
  info: '#313F90',
  infoContainer: '#E7EAF8',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  warningOnPanel: '#FCD34D',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  background: '#F1F5F9',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#7C8BA1',
  text: '#1E293B',
  secondary: '#475569',
  muted: '#566579',
  ink: '#000000',
  scrim: 'rgba(15, 23, 42, 0.55)',
  transparent: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** Foreground and background pairs for badges, banners and icon tiles. */
export const tones = {
  success: { foreground: 'link', background: 'primaryContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'secondary', background: 'border' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

/** Printed documents are greyscale. */
export const paperColors = {
  ink: '#111111',
  secondaryInk: '#3F3F3F',
  rule: '#A3A3A3',
  shade: '#F2F2F2',
  shadow: 'rgba(15, 23, 42, 0.2)',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, sheet: 24, panel: 28, full: 999 } as const;
export const sizes = { touchTarget: 44, control: 48, button: 52, contentWidth: 640 } as const;

export type FontWeight = 400 | 600 | 700 | 800;
export const typography = {
  largeAmount: { size: 28, lineHeight: 36, weight: 800 },
  tabTitle: { size: 24, lineHeight: 32, weight: 800 },
  header: { size: 18, lineHeight: 26, weight: 700 },
  amount: { size: 17, lineHeight: 24, weight: 800 },
  button: { size: 16, lineHeight: 22, weight: 700 },
  input: { size: 16, lineHeight: 22, weight: 400 },
  bodyStrong: { size: 15, lineHeight: 22, weight: 700 },
  body: { size: 15, lineHeight: 22, weight: 400 },
  label: { size: 13, lineHeight: 19, weight: 600 },
  small: { size: 13, lineHeight: 19, weight: 400 },
  captionStrong: { size: 12, lineHeight: 17, weight: 700 },
  caption: { size: 12, lineHeight: 17, weight: 400 },
  tabLabel: { size: 10.5, lineHeight: 15, weight: 600 },
} as const satisfies Record<string, { size: number; lineHeight: number; weight: FontWeight }>;
export type TextVariant = keyof typeof typography;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 16px rgba(15, 23, 42, 0.2)',
} as const;

export const PRESSED_OPACITY = 0.7;

/** Centres content at a readable width on tablets. */
export const readableWidth = { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' } as const;
