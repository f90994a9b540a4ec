import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { BackButton } from './BackButton';
import { ScreenStatusBar } from './ScreenStatusBar';

export function PushedScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // The bar is inside, so that the view starts at the window's top and needs no keyboard offset.
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <ScreenStatusBar isOverBar />
      <View className="bg-bar" style={{ paddingTop: insets.top }}>
        <View className="min-h-14 flex-row items-center pe-[52px] ps-2">
          <BackButton />
          <Text
            role="heading"
            variant="heading"
            color="onBar"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="flex-1"
          >
            {title}
          </Text>
        </View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}
