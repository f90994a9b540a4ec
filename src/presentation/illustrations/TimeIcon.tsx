import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { TimeName } from '../../core/prayer/prayerTypes';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

const HALF_SUN = 'M7.5 17a4.5 4.5 0 0 1 9 0z';

const TIME_PATHS: Record<TimeName, { filled: string; stroked: string }> = {
  fajr: { filled: 'M11.5 3a5.5 5.5 0 1 0 5.8 7.5A4.6 4.6 0 0 1 11.5 3z', stroked: 'M3 17.5h18M8 21h8' },
  sunrise: { filled: HALF_SUN, stroked: 'M3 20h18M12 9V3M9.5 5.5 12 3l2.5 2.5M4 11l1.8 1.8M20 11l-1.8 1.8' },
  dhuhr: {
    filled: 'M12 7.5a4.5 4.5 0 1 0 0 9a4.5 4.5 0 0 0 0-9z',
    stroked:
      'M12 2v2.2M12 19.8V22M2 12h2.2M19.8 12H22M5 5l1.5 1.5M17.5 17.5 19 19M19 5l-1.5 1.5M6.5 17.5 5 19',
  },
  asr: {
    filled: 'M12 8a4 4 0 1 0 0 8a4 4 0 0 0 0-8z',
    stroked: 'M3 20h18M12 3v2M3 12h2M19 12h2M5.6 5.6 7 7M18.4 5.6 17 7',
  },
  maghrib: { filled: HALF_SUN, stroked: 'M3 20h18M12 3v6M9.5 6.5 12 9l2.5-2.5M4 11l1.8 1.8M20 11l-1.8 1.8' },
  isha: { filled: 'M10.5 3.5a8.7 8.7 0 1 0 10 11A7.5 7.5 0 0 1 10.5 3.5z', stroked: 'M18 4v4M16 6h4' },
};

interface TimeIconProps {
  name: TimeName;
  color?: ColorToken;
  background?: ColorToken;
}

export function TimeIcon({
  name,
  color = 'primary',
  background = 'primaryTint',
}: TimeIconProps): ReactElement {
  const { colors } = useTheme();
  const { filled, stroked } = TIME_PATHS[name];
  return (
    <View
      aria-hidden
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[background] }}
    >
      <Svg width={20} height={20} viewBox="0 0 24 24">
        <Path d={filled} fill={colors[color]} />
        <Path
          d={stroked}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
