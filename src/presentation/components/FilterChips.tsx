import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { OptionButton } from './OptionButton';
import type { SelectorProps } from './options';
import { Text } from './Text';

export function FilterChips<Value extends string>(selector: SelectorProps<Value>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
    >
      <View role="radiogroup" aria-label={selector.label} className="flex-row gap-2 px-4 pb-1">
        {selector.options.map((option) => {
          const isSelected = option.value === selector.value;
          return (
            <OptionButton key={option.value} option={option} selector={selector} className="justify-center">
              <View
                className={`rounded-full border px-3.5 py-1.5 ${isSelected ? 'border-primary bg-primaryTint' : 'border-border bg-card'}`}
              >
                <Text variant="label" isStrong isCentered color={isSelected ? 'primary' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </OptionButton>
          );
        })}
      </View>
    </ScrollView>
  );
}
