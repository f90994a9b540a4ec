import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

export function FigureEight(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={64} height={44} viewBox="0 0 64 44">
      <Path
        d="M32 22C22 6 3 6 3 22S22 38 32 22 61 6 61 22 42 38 32 22Z"
        fill="none"
        stroke={colors.gold}
        strokeWidth={2}
        strokeDasharray="1 4.5"
        strokeLinecap="round"
      />
      <Rect
        x={25}
        y={10}
        width={14}
        height={24}
        rx={3}
        fill={colors.card}
        stroke={colors.gold}
        strokeWidth={2}
        transform="rotate(24 32 22)"
      />
    </Svg>
  );
}
