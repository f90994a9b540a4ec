import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import type { ReactElement } from 'react';
import { useIsRightToLeft } from '../hooks/useDeviceState';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

/** A FontAwesome 5 name. `chevron-` and `arrow-` icons are named for left-to-right and mirror by themselves. */
export type IconName = string;

const DIRECTIONAL_NAME = /^(chevron|arrow)-(left|right)$/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  isOutline?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 16, color = 'text', isOutline = false }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_NAME.test(name);
  return (
    <FontAwesome5
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      solid={!isOutline}
      style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}
    />
  );
}
