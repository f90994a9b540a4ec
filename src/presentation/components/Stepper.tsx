import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLocalization } from '../i18n/LocalizationProvider';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value for a screen reader. */
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number; step: number };
  /** Receives a function of the stored value, so that quick taps add up. */
  onChange(computeValue: (storedValue: number) => number): void;
}

export function Stepper({ label, value, valueText, range, onChange }: StepperProps): ReactElement {
  const { t } = useLocalization();
  const { min, max, step } = range;
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        surface="card"
        color="primary"
        isDisabled={value <= min}
        onPress={() => onChange((storedValue) => Math.max(min, storedValue - step))}
      />
      <View aria-live="polite" className="min-w-14 px-1">
        <Text isStrong isCentered>
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        surface="card"
        color="primary"
        isDisabled={value >= max}
        onPress={() => onChange((storedValue) => Math.min(max, storedValue + step))}
      />
    </View>
  );
}
