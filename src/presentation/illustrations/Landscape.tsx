import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Illustration } from '../../core/content/contentSchema';
import { ILLUSTRATION_COLORS } from '../theme/colors';
import { SCENES } from './scenes';

const FAR_RIDGE =
  'M-305 160-240 140-170 158-90 132-20 155 40 138 95 156 150 134 215 158 280 140 345 154 410 130 480 156 560 136 630 158 695 142V210H-305Z';

// The strides are coprime with the ranges, which scatters the stars evenly.
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: ((index * 383) % 1000) - 305,
  cy: ((index * 47) % 103) + 6,
  r: 0.6 + (index % 3) * 0.3,
}));

export function Landscape({
  illustration,
  height,
}: {
  illustration: Illustration;
  height: number;
}): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={ILLUSTRATION_COLORS.sky}
      locations={[0, 0.4, 0.62, 0.8]}
      style={{ height }}
    >
      <Svg width="100%" height={height} viewBox="-305 0 1000 210" preserveAspectRatio="xMidYMax slice">
        {STARS.map((star) => (
          <Circle key={star.cx} {...star} fill={ILLUSTRATION_COLORS.light} opacity={0.75} />
        ))}
        <Path d={FAR_RIDGE} fill={ILLUSTRATION_COLORS.far} />
        {SCENES[illustration]}
      </Svg>
    </LinearGradient>
  );
}
