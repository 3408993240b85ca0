import { parseColorChannels, themes, type ColorToken } from './theme';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor: string): number {
  const [red = 0, green = 0, blue = 0] = parseColorChannels(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = [
  'text',
  'textMuted',
  'accentText',
  'success',
  'warning',
  'danger',
  'club',
] as const;
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceRaised'] as const;
const TEXT_PAIRS = TEXT_TOKENS.flatMap((text) =>
  BACKGROUND_TOKENS.map((background) => [text, background] as const),
);
const FILL_PAIRS: [ColorToken, ColorToken][] = [
  ['onAccent', 'accent'],
  ['background', 'danger'],
  ['background', 'text'],
  ['accentText', 'accentSoft'],
  ['textMuted', 'accentSoft'],
  ['success', 'successSoft'],
  ['warning', 'warningSoft'],
  ['danger', 'dangerSoft'],
  ['club', 'clubSoft'],
];

describe.each(Object.entries(themes))('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s a contrast of 5.5 on %s', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(5.5);
  });

  it.each(FILL_PAIRS)('gives %s a contrast of 4.5 on %s', (text, fill) => {
    expect(calculateContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});
