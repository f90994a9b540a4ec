import { memo, type ReactElement } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { convertToRadians } from '../../core/geo/angles';
import { useTheme } from '../theme/ThemeProvider';

// The dial is drawn around the origin with a radius of 100.
const VIEW_BOX = '-100 -100 200 200';
const WEDGE_RADIUS = 86;

function formatPolarPoint(degrees: number, radius: number): string {
  const radians = convertToRadians(degrees);
  return `${(radius * Math.sin(radians)).toFixed(2)} ${(-radius * Math.cos(radians)).toFixed(2)}`;
}

function buildTicks(stepDegrees: number, innerRadius: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => index * stepDegrees)
    .map((degrees) => `M${formatPolarPoint(degrees, 94)}L${formatPolarPoint(degrees, innerRadius)}`)
    .join('');
}

const MINOR_TICKS = buildTicks(5, 90.5);
const MAJOR_TICKS = buildTicks(30, 86);

export const DialFace = memo(function DialFace({ isAligned }: { isAligned: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Defs>
        <RadialGradient id="dialGlow">
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle
        r={98}
        fill={colors.card}
        stroke={isAligned ? colors.primary : colors.border}
        strokeWidth={isAligned ? 3 : 1.2}
      />
      <Circle r={54} fill="url(#dialGlow)" stroke={colors.border} strokeWidth={0.6} />
      <Path d={MINOR_TICKS} stroke={colors.secondary} strokeWidth={0.5} />
      <Path d={MAJOR_TICKS} stroke={colors.secondary} strokeWidth={1.3} />
      <Path d="M0-94V-86" stroke={colors.red} strokeWidth={2} />
    </Svg>
  );
});

/** Points up. The wedge spans `uncertaintyDegrees` to each side. */
export function Needle({ uncertaintyDegrees }: { uncertaintyDegrees: number }): ReactElement {
  const { colors } = useTheme();
  const wedgeStart = formatPolarPoint(-uncertaintyDegrees, WEDGE_RADIUS);
  const wedgeEnd = formatPolarPoint(uncertaintyDegrees, WEDGE_RADIUS);
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path
        d={`M0 0L${wedgeStart}A${WEDGE_RADIUS} ${WEDGE_RADIUS} 0 0 1 ${wedgeEnd}Z`}
        fill={colors.primary}
        opacity={0.18}
      />
      <Path d="M0-33 7 0 0 9-7 0Z" fill={colors.primary} />
      <Circle r={2.4} fill={colors.card} />
    </Svg>
  );
}

export function Caret(): ReactElement {
  return (
    <Svg width={20} height={16} viewBox="0 0 20 16">
      <Path d="M0 0H20L10 16Z" fill={useTheme().colors.primary} />
    </Svg>
  );
}
