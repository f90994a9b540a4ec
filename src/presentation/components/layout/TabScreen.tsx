import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { CONTENT_CLASS_NAME } from './contentWidth';
import { ScreenStatusBar } from './ScreenStatusBar';

interface TabScreenProps extends PropsWithChildren {
  /** Omitted by a screen that draws its own header. */
  title?: string;
  accessory?: ReactNode;
}

export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <ScreenStatusBar />
      <View style={{ height: insets.top }} />
      {title && (
        <View
          className={`${CONTENT_CLASS_NAME} min-h-16 flex-row flex-wrap items-center justify-between gap-x-2 px-4 pb-2 pt-3`}
        >
          <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </KeyboardAvoidingView>
  );
}
