import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { FLOATING_SHADOW, type ColorToken } from '../theme/colors';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';

const SURFACE_CLASS_NAMES = {
  none: '',
  card: 'border border-border bg-card',
  floating: 'bg-card',
  illustration: 'bg-[#FFFFFF26]',
};

export type IconButtonSurface = keyof typeof SURFACE_CLASS_NAMES;

interface IconButtonProps extends Action {
  icon: IconName;
  color?: ColorToken;
  surface?: IconButtonSurface;
  isOutline?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  surface = 'none',
  isOutline,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${SURFACE_CLASS_NAMES[surface]} ${isDisabled ? 'opacity-40' : ''}`}
      style={surface === 'floating' ? FLOATING_SHADOW : undefined}
    >
      <Icon name={icon} size={17} color={color} isOutline={isOutline} />
    </Pressable>
  );
}
