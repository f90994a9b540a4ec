import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';

interface LinkRowProps extends RowContentProps {
  onPress(): void;
  /** Replaces the chevron, inside the touch target. */
  trailing?: ReactNode;
  /** A separate control after the row. A screen reader cannot reach a control nested in another. */
  accessory?: ReactNode;
  isExpanded?: boolean;
}

export function LinkRow({
  onPress,
  trailing,
  accessory,
  isExpanded,
  ...content
}: LinkRowProps): ReactElement {
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        className={`${ROW_CLASS_NAME} flex-1 active:opacity-60`}
      >
        <RowContent {...content} />
        {trailing ??
          (!accessory && !content.value && <Icon name="chevron-right" size={13} color="secondary" />)}
      </Pressable>
      {accessory && <View className="pe-1.5">{accessory}</View>}
    </View>
  );
}
