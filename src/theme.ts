export const THEME_NAMES = ['light', 'dark', 'highContrast'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const THEME_LABELS: Record<ThemeName, string> = {
  light: 'Light',
  dark: 'Dark',
  highContrast: 'High contrast',
};

/** Colours of indicator lines and drawings. Stored by name, so each theme can pick a legible shade. */
export const INKS = [
  'indigo',
  'amber',
  'pink',
  'cyan',
  'violet',
  'slate',
  'green',
  'red',
] as const;
export type Ink = (typeof INKS)[number];

const lightColors = {
  page: '#f9fafb',
  surface: '#ffffff',
  border: '#e5e7eb',
  outline: '#858d9b',
  text: '#111827',
  secondaryText: '#6b7280',
  accent: '#6366f1',
  /** Small text and filled buttons. */
  accentStrong: '#4f46e5',
  accentTint: '#eef2ff',
  onAccent: '#ffffff',
  appBar: '#4f46e5',
  onAppBar: '#ffffff',
  onAppBarMuted: '#e0e7ff',
  up: '#10b981',
  down: '#ef4444',
  upText: '#047857',
  downText: '#dc2626',
  noticeTint: '#fef3c7',
  noticeText: '#92400e',
  grid: '#f0f1f4',
  scrim: '#000000',
};

export type ThemeColors = typeof lightColors;

const metrics = {
  space: { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 },
  radius: { sm: 4, md: 8, lg: 12, round: 999 },
  fontSize: { xs: 12, sm: 14, md: 16, lg: 18, xl: 22, xxl: 28 },
  /** One family name a weight: each is both the file's name and its PostScript name. */
  font: {
    regular: 'IBMPlexSans-Regular',
    medium: 'IBMPlexSans-Medium',
    bold: 'IBMPlexSans-SemiBold',
  },
  touchTarget: 44,
  disabledOpacity: 0.4,
};

export type Theme = typeof metrics & {
  name: ThemeName;
  dark: boolean;
  colors: ThemeColors;
  inks: Record<Ink, string>;
  /** A `boxShadow` value for cards and rows. */
  shadow: string;
  outlinedCards: boolean;
  hollowRisingCandles: boolean;
};

export const themes: Record<ThemeName, Theme> = {
  light: {
    ...metrics,
    name: 'light',
    dark: false,
    colors: lightColors,
    inks: {
      indigo: '#4f46e5',
      amber: '#b45309',
      pink: '#db2777',
      cyan: '#0e7490',
      violet: '#9333ea',
      slate: '#475569',
      green: '#047857',
      red: '#dc2626',
    },
    shadow: '0 1px 2px rgba(0, 0, 0, 0.06)',
    outlinedCards: false,
    hollowRisingCandles: false,
  },
  dark: {
    ...metrics,
    name: 'dark',
    dark: true,
    colors: {
      page: '#0b0f19',
      surface: '#141a27',
      border: '#273042',
      outline: '#667085',
      text: '#f3f4f6',
      secondaryText: '#9ca3af',
      accent: '#818cf8',
      accentStrong: '#a5b4fc',
      accentTint: '#232a4d',
      onAccent: '#111827',
      appBar: '#312e81',
      onAppBar: '#ffffff',
      onAppBarMuted: '#c7d2fe',
      up: '#10b981',
      down: '#f05252',
      upText: '#34d399',
      downText: '#f87171',
      noticeTint: '#3a2c0c',
      noticeText: '#fcd34d',
      grid: '#1e2535',
      scrim: '#000000',
    },
    inks: {
      indigo: '#818cf8',
      amber: '#fbbf24',
      pink: '#f472b6',
      cyan: '#22d3ee',
      violet: '#c084fc',
      slate: '#94a3b8',
      green: '#34d399',
      red: '#f87171',
    },
    shadow: '0 1px 2px rgba(0, 0, 0, 0.4)',
    outlinedCards: false,
    hollowRisingCandles: false,
  },
  highContrast: {
    ...metrics,
    name: 'highContrast',
    dark: true,
    colors: {
      page: '#000000',
      surface: '#000000',
      border: '#a3a3a3',
      outline: '#ffffff',
      text: '#ffffff',
      secondaryText: '#e5e5e5',
      accent: '#c7d2fe',
      accentStrong: '#c7d2fe',
      accentTint: '#1e1b4b',
      onAccent: '#000000',
      appBar: '#1e1b4b',
      onAppBar: '#ffffff',
      onAppBarMuted: '#ffffff',
      up: '#4ade80',
      down: '#ff8a8a',
      upText: '#4ade80',
      downText: '#ffa3a3',
      noticeTint: '#2b2100',
      noticeText: '#fde047',
      grid: '#333333',
      scrim: '#404040',
    },
    inks: {
      indigo: '#b4c0ff',
      amber: '#fde047',
      pink: '#f9a8d4',
      cyan: '#67e8f9',
      violet: '#d8b4fe',
      slate: '#e2e8f0',
      green: '#4ade80',
      red: '#ffa3a3',
    },
    shadow: '0 0 0 1px #a3a3a3',
    outlinedCards: true,
    hollowRisingCandles: true,
  },
};

/** Stored theme names are plain text, and a later release may add more. */
export function isThemeName(name: unknown): name is ThemeName {
  return THEME_NAMES.includes(name as ThemeName);
}
