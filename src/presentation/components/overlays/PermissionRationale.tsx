import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Illustration } from '../../../core/content/contentSchema';
import { Button, type Action } from '../Button';
import { SheetBody } from './Sheet';
import { Text } from '../Text';
import { Landscape } from '../../illustrations/Landscape';

interface PermissionRationaleProps {
  illustration: Illustration;
  message: string;
  mainAction: Action;
  alternativeAction: Action;
}

/** The body of the sheet that precedes a system permission prompt. */
export function PermissionRationale({
  illustration,
  message,
  mainAction,
  alternativeAction,
}: PermissionRationaleProps): ReactElement {
  return (
    <SheetBody>
      <View className="overflow-hidden rounded-2xl">
        <Landscape illustration={illustration} height={150} />
      </View>
      <Text color="secondary" className="px-1">
        {message}
      </Text>
      <Button {...mainAction} />
      <Button {...alternativeAction} variant="tinted" />
    </SheetBody>
  );
}
