const dark = {
  background: '#0b0f0d',
  surface: '#141a17',
  surfaceRaised: '#1e2622',
  border: '#2a3530',
  text: '#f3f6f1',
  textMuted: '#9fada5',
  accent: '#d2f53c',
  accentBorder: '#839c1c',
  onAccent: '#0b0f0d',
  accentText: '#d2f53c',
  accentSoft: '#2f3a1b',
  success: '#4ade9b',
  successSoft: '#1b3529',
  warning: '#ffbe3d',
  warningSoft: '#332c17',
  danger: '#ff8073',
  dangerBorder: '#b0493f',
  dangerSoft: '#33201d',
  club: '#84c5ff',
  clubSoft: '#19242a',
};

export type ColorToken = keyof typeof dark;
export type ThemeColors = Record<ColorToken, string>;
export type ThemeName = 'dark' | 'light';

const light: ThemeColors = {
  background: '#f1f3ee',
  surface: '#ffffff',
  surfaceRaised: '#e9ede6',
  border: '#d3dacf',
  text: '#101613',
  textMuted: '#525f58',
  accent: '#d2f53c',
  accentBorder: '#839c1c',
  onAccent: '#0b0f0d',
  accentText: '#476100',
  accentSoft: '#eef9c8',
  success: '#096b42',
  successSoft: '#dcebe4',
  warning: '#825200',
  warningSoft: '#f3e8cf',
  danger: '#b3261a',
  dangerBorder: '#74160e',
  dangerSoft: '#f8e3df',
  club: '#0f5ca3',
  clubSoft: '#d8e2e6',
};

/** The only source of colour: tailwind.config.js, `ThemeScope` and `useThemeColors` all read it. */
export const themes: Record<ThemeName, ThemeColors> = { dark, light };

/** The token behind each colour that text and icons may take. */
export const TONE_TOKENS = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  club: 'club',
  onAccent: 'onAccent',
  inverse: 'background',
} as const satisfies Record<string, ColorToken>;

export type Tone = keyof typeof TONE_TOKENS;

/** Returns the red, green and blue channels, 0 to 255, of a `#rrggbb` colour. */
export function parseColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}
