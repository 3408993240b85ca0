import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONT_FAMILIES } from '@/constants/fonts';
import { TONE_TOKENS, type Tone } from '@/constants/theme';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

const TITLE_FACE = { fontFamily: FONT_FAMILIES.title, textTransform: 'uppercase' } as const;

const VARIANT_STYLES = StyleSheet.create({
  display: { ...TITLE_FACE, fontSize: 52, lineHeight: 54 },
  title: { ...TITLE_FACE, fontSize: 40, lineHeight: 44 },
  heading: { ...TITLE_FACE, fontSize: 28, lineHeight: 32 },
  subheading: { ...TITLE_FACE, fontSize: 22, lineHeight: 26 },
  button: { ...TITLE_FACE, fontSize: 19, lineHeight: 24, letterSpacing: 1.2 },
  label: {
    fontFamily: FONT_FAMILIES.label,
    textTransform: 'uppercase',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.6,
  },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  figureSmall: { fontFamily: FONT_FAMILIES.figure, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: FONT_FAMILIES.figureBold, fontSize: 15, lineHeight: 21 },
  figureMedium: { fontFamily: FONT_FAMILIES.figureBold, fontSize: 19, lineHeight: 24 },
  figureLarge: { fontFamily: FONT_FAMILIES.figureBold, fontSize: 26, lineHeight: 32 },
  figureHero: { fontFamily: FONT_FAMILIES.figureBold, fontSize: 48, lineHeight: 58 },
});

/** Text follows the system's scale up to this size, past which one word outgrows a 320 px screen. */
const MAX_SCALED_FONT_SIZE = 46;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_STYLES;
  tone?: Tone;
}

export function Text({ variant = 'body', tone, style, ...props }: TextProps): ReactElement {
  const colors = useThemeColors();
  const variantStyle = VARIANT_STYLES[variant];
  const color = colors[TONE_TOKENS[tone ?? (variant === 'label' ? 'muted' : 'default')]];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      style={[variantStyle, { color }, style]}
      {...props}
    />
  );
}
