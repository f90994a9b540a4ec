import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends RowContentProps {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a far larger target than the track alone. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={content.title}
      onPress={() => onChange(!isOn)}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      <RowContent {...content} />
      <View
        className={`h-8 w-[52px] flex-row items-center rounded-full border-2 px-1 ${isOn ? 'justify-end border-primary bg-primary' : 'justify-start border-secondary bg-muted'}`}
      >
        <View
          className={`rounded-full ${isOn ? 'h-[22px] w-[22px] bg-onPrimary' : 'h-4 w-4 bg-secondary'}`}
        />
      </View>
    </Pressable>
  );
}
