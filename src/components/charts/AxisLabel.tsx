import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/constants/fonts';
import { useThemeColors } from '@/hooks/ui/useThemeColors';

export const AXIS_HEIGHT = 22;

interface AxisLabelProps {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  children: string;
}

export function AxisLabel({ x, y, anchor, children }: AxisLabelProps): ReactElement {
  const colors = useThemeColors();
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.textMuted}
      fontFamily={FONT_FAMILIES.figure}
      fontSize={12}
    >
      {children}
    </SvgText>
  );
}
