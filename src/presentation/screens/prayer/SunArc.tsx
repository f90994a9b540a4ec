import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { PrayerDay } from '../../../core/prayer/prayerTimes';
import { useIsRightToLeft } from '../../hooks/useDeviceState';
import { useTheme } from '../../theme/ThemeProvider';

const WIDTH = 300;
const HEIGHT = 66;
const MARGIN = 12;
const SEGMENT_COUNT = 32;

/** `progress` runs from 0 at sunrise to 1 at Maghrib. */
function computeArcPoint(progress: number): { cx: number; cy: number } {
  const altitude = 4 * progress * (1 - progress);
  return {
    cx: MARGIN + progress * (WIDTH - 2 * MARGIN),
    cy: HEIGHT - MARGIN - altitude * (HEIGHT - 2 * MARGIN),
  };
}

function buildArcPath(endProgress: number): string {
  const points = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    computeArcPoint((endProgress * index) / SEGMENT_COUNT),
  );
  return `M${points.map(({ cx, cy }) => `${cx} ${cy}`).join('L')}`;
}

/** The sun's way from sunrise to sunset, in reading direction. At night the arc is empty. */
export function SunArc({ day, now }: { day: PrayerDay; now: Date }): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const progress = (now.getTime() - day.sunrise.getTime()) / (day.maghrib.getTime() - day.sunrise.getTime());
  const isDaytime = progress >= 0 && progress < 1;
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Path d={buildArcPath(1)} fill="none" stroke={colors.border} strokeWidth={2} strokeLinecap="round" />
      {isDaytime ? (
        <G transform={isRightToLeft ? `translate(${WIDTH} 0) scale(-1 1)` : undefined}>
          <Path
            d={buildArcPath(progress)}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle
            {...computeArcPoint(progress)}
            r={9}
            fill={colors.star}
            stroke={colors.goldTint}
            strokeWidth={4}
          />
        </G>
      ) : (
        <>
          <Circle {...computeArcPoint(0.5)} r={12} fill={colors.card} />
          <Path d="M148 4a8 8 0 1 0 9.5 10.5A7 7 0 0 1 148 4z" fill={colors.star} />
        </>
      )}
    </Svg>
  );
}
