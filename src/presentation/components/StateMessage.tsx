import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface StateMessageProps {
  /** An icon's name, or an element to draw in place of the tile. */
  icon: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** The first is the main action. */
  actions?: Action[];
}

export function StateMessage({ icon, tone, title, message, actions = [] }: StateMessageProps): ReactElement {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center">
      <View className="mb-2">
        {typeof icon === 'string' ? <IconTile icon={icon} tone={tone} size={72} /> : icon}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="secondary" isCentered>
        {message}
      </Text>
      <View className="mt-3 w-full max-w-72 gap-2">
        {actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 ? 'filled' : 'tinted'} />
        ))}
      </View>
    </View>
  );
}

/** An empty, error or offline state that fills the remaining screen. */
export function FullStateMessage(props: StateMessageProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-6">
      <StateMessage {...props} />
    </ScrollView>
  );
}
