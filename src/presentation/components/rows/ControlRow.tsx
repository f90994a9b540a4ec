import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RowContent, type RowContentProps } from './RowContent';

const MIN_LABEL_WIDTH = 104;

/** A row that is not itself pressable. With large text, its control wraps below the label. */
export function ControlRow({ children, ...content }: PropsWithChildren<RowContentProps>): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-end gap-2 px-3.5 py-2.5">
      <View
        className="shrink grow flex-row items-center gap-3"
        style={{ flexBasis: MIN_LABEL_WIDTH * fontScale }}
      >
        <RowContent {...content} />
      </View>
      {children}
    </View>
  );
}
