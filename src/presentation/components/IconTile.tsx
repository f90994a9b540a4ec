import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_TINTS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * (isRound ? 0.5 : 0.3),
        backgroundColor: colors[TONE_TINTS[tone]],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.4)} color={tone} />
    </View>
  );
}
