import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { OptionButton } from './OptionButton';
import type { SelectorProps } from './options';
import { Text } from './Text';

interface SegmentedControlProps<Value> extends SelectorProps<Value> {
  /** On the phone, growing segments make the control take all the available width. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  isFullWidth,
  ...selector
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={selector.label}
      className="max-w-full flex-row flex-wrap rounded-[14px] bg-muted"
    >
      {selector.options.map((option) => {
        const isSelected = option.value === selector.value;
        const color = isSelected ? 'onPrimary' : 'secondary';
        return (
          <OptionButton
            key={option.value}
            option={option}
            selector={selector}
            className={isFullWidth ? 'grow p-0.5' : 'p-0.5'}
          >
            <View
              className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-xl px-2.5 ${isSelected ? 'bg-primary' : 'bg-muted'}`}
            >
              {option.icon && <Icon name={option.icon} size={13} color={color} />}
              <Text variant="label" isStrong color={color}>
                {option.label}
              </Text>
            </View>
          </OptionButton>
        );
      })}
    </View>
  );
}
