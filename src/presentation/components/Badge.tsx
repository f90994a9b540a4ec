import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_TINTS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'secondary' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[TONE_TINTS[tone]] }}
    >
      {icon && <Icon name={icon} size={11} color={tone} />}
      <Text variant="caption" isStrong color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
