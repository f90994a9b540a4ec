import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" isStrong color="secondary" className="px-1 py-2 uppercase">
      {title}
    </Text>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <View className="gap-2">{children}</View>
    </View>
  );
}

export function Footnote({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="label" color="secondary" className="px-1">
      {children}
    </Text>
  );
}
