import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface TimelineItemProps extends PropsWithChildren {
  marker: ReactElement;
  isFirst: boolean;
  isLast: boolean;
}

/** A card beside a marker on a vertical line. */
export function TimelineItem({ marker, isFirst, isLast, children }: TimelineItemProps): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <View className="items-center gap-1">
        <View className={`w-0.5 flex-1 ${isFirst ? 'bg-transparent' : 'bg-border'}`} />
        {marker}
        <View className={`w-0.5 flex-1 ${isLast ? 'bg-transparent' : 'bg-border'}`} />
      </View>
      <View className="flex-1 py-1">{children}</View>
    </View>
  );
}
