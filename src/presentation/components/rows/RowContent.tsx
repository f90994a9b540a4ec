import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

export const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3 px-3.5 py-2.5';

export interface RowContentProps {
  /** An icon's name, or an element to draw in place of the tile. */
  icon: IconName | ReactElement;
  tone?: Tone;
  title: ReactNode;
  subtitle?: ReactNode;
  subtitleLineLimit?: number;
  /** Drawn at the end of the row or, with large text, under the subtitle. */
  value?: ReactNode;
  isDanger?: boolean;
}

export function RowContent({
  icon,
  tone,
  title,
  subtitle,
  subtitleLineLimit,
  value,
  isDanger,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <>
      {typeof icon === 'string' ? <IconTile icon={icon} tone={isDanger ? 'red' : tone} /> : icon}
      <View className="flex-1">
        <Text isStrong color={isDanger ? 'red' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="secondary" numberOfLines={subtitleLineLimit}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && value}
      </View>
      {!isLargeText && value}
    </>
  );
}
