import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { OptionButton } from './OptionButton';
import type { SelectorProps } from './options';
import { Text } from './Text';

export function RadioCards<Value extends string | number>(selector: SelectorProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={selector.label} className="gap-2">
      {selector.options.map((option) => {
        const isSelected = option.value === selector.value;
        return (
          <OptionButton
            key={option.value}
            option={option}
            selector={selector}
            className={`flex-row items-center gap-3 rounded-2xl border px-4 py-3 ${isSelected ? 'border-primary bg-primaryTint' : 'border-border bg-card'}`}
          >
            <View className="flex-1">
              <Text isStrong>{option.label}</Text>
              {option.description && (
                <Text variant="label" color="secondary">
                  {option.description}
                </Text>
              )}
            </View>
            <Icon
              name={isSelected ? 'check-circle' : 'circle'}
              size={20}
              color={isSelected ? 'primary' : 'secondary'}
              isOutline={!isSelected}
            />
          </OptionButton>
        );
      })}
    </View>
  );
}
