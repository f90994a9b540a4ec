import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps extends Action {
  /** What the pill's value is, for a screen reader. */
  description?: string;
}

/** A compact button that shows a current value. Its touch target is taller than it looks. */
export function Pill({ label, description, icon, onPress }: PillProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={description ? `${description}: ${label}` : label}
      onPress={() => onPress()}
      className="min-h-11 max-w-full shrink justify-center py-0.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-1.5 rounded-3xl bg-muted px-3 py-1.5">
        {icon && <Icon name={icon} size={12} color="primary" />}
        <Text variant="label" isStrong className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
