import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Illustration } from '../../../core/content/contentSchema';
import { Landscape } from '../../illustrations/Landscape';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { BackButton } from './BackButton';
import { CONTENT_CLASS_NAME } from './contentWidth';
import { ScreenStatusBar } from './ScreenStatusBar';

const ILLUSTRATION_HEIGHT = 210;
const BAR_FADE_RANGE = [70, 120];

interface DetailScreenProps extends PropsWithChildren {
  title: string;
  illustration: Illustration;
  /** Icon buttons at the end of the bar. */
  actions?: ReactNode;
}

/** A screen headed by an illustration, which gives way to the primary bar on scrolling. */
export function DetailScreen({ title, illustration, actions, children }: DetailScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View className="flex-1 bg-background">
      <ScreenStatusBar isOverBar />
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.bar }, fadeStyle]} />
        <View className="h-16 flex-row items-center gap-2 px-3">
          <BackButton surface="illustration" />
          <Animated.View aria-hidden style={[{ flex: 1 }, fadeStyle]}>
            <Text isStrong color="onBar" numberOfLines={2} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Animated.View>
          {actions}
        </View>
      </View>
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16} bounces={false}>
        <Landscape illustration={illustration} height={ILLUSTRATION_HEIGHT + insets.top} />
        <View className="-mt-6 rounded-t-3xl bg-background">
          <View className={`${CONTENT_CLASS_NAME} gap-4 px-4 pb-6 pt-5`}>{children}</View>
        </View>
      </Animated.ScrollView>
    </View>
  );
}
