import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { ILLUSTRATION_COLORS } from '../theme/colors';

const { kaabaTop, kaabaFront, kaabaSide, gold } = ILLUSTRATION_COLORS;

/** The Kaaba in a 40 by 40 box, to be drawn inside an Svg. */
export function KaabaShape({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M20 2 37 8V32L20 39 3 32V8Z"
        fill={kaabaFront}
        stroke={gold}
        strokeOpacity={0.45}
        strokeWidth={0.5}
      />
      <Path d="M20 14 37 8V32L20 39Z" fill={kaabaSide} />
      <Path d="M20 2 37 8 20 14 3 8Z" fill={kaabaTop} />
      <Path d="M3 13 20 19.2 37 13V16L20 22.4 3 16ZM25.5 25.5 30.5 23.5V32L25.5 34Z" fill={gold} />
    </G>
  );
}

export function KaabaIcon({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <KaabaShape />
    </Svg>
  );
}
