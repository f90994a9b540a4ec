import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { TONE_TINTS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  /** An icon's name, or an element to draw in its place. */
  icon?: IconName | ReactElement;
  tone?: Tone;
  title?: string;
  message: string;
  actions?: Action[];
}

export function Notice({
  icon = 'info-circle',
  tone = 'gold',
  title,
  message,
  actions = [],
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === 'red' ? message : null);
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-2xl px-3.5 pt-3 ${actions.length > 0 ? '' : 'pb-3'}`}
      style={{ backgroundColor: colors[TONE_TINTS[tone]] }}
    >
      <View className="pt-[3px]">
        {typeof icon === 'string' ? <Icon name={icon} size={15} color={tone} /> : icon}
      </View>
      <View className="flex-1">
        {title && (
          <Text variant="label" isStrong>
            {title}
          </Text>
        )}
        <Text variant="label">{message}</Text>
        <View className="flex-row flex-wrap gap-x-6">
          {actions.map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => onPress()}
              className="min-h-11 min-w-11 max-w-full justify-center active:opacity-60"
            >
              <Text variant="label" isStrong color={tone === 'secondary' ? 'primary' : tone}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}
