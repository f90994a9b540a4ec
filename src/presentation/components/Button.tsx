import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '../theme/colors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const BUTTON_VARIANTS = {
  filled: { className: 'bg-primary', color: 'onPrimary' },
  tinted: { className: 'bg-primaryTint', color: 'primary' },
  outlined: { className: 'border border-border bg-card', color: 'text' },
  plain: { className: '', color: 'primary' },
  plainDanger: { className: '', color: 'red' },
  danger: { className: 'bg-red', color: 'card' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface Action {
  label: string;
  onPress(): void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof BUTTON_VARIANTS;
  isDisabled?: boolean;
  /** Shares a wrapping row with other buttons. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement {
  const { className, color } = BUTTON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 active:opacity-70 ${className} ${isFlexible ? 'min-w-[45%] grow' : ''} ${isDisabled ? 'opacity-50' : ''}`}
    >
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text isStrong isCentered color={color} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
