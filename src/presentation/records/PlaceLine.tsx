import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';

export function PlaceLine({ text }: { text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="map-marker-alt" size={11} color="secondary" />
      <Text variant="label" color="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}
