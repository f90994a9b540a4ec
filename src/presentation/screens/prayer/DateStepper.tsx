import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { CONTENT_CLASS_NAME } from '../../components/layout/contentWidth';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';

interface DateStepperProps {
  unit: 'day' | 'month';
  title: string;
  subtitle: string;
  onStep(step: -1 | 1): void;
}

export function DateStepper({ unit, title, subtitle, onStep }: DateStepperProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View className={`${CONTENT_CLASS_NAME} flex-row items-center gap-2 px-4 pb-1 pt-3`}>
      <IconButton
        icon="chevron-left"
        surface="card"
        label={t(`prayer.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <View accessible aria-live="polite" className="flex-1">
        <Text role="heading" variant="heading" isCentered maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant="label" color="secondary" isCentered maxFontSizeMultiplier={1.4}>
          {subtitle}
        </Text>
      </View>
      <IconButton
        icon="chevron-right"
        surface="card"
        label={t(`prayer.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
