import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRY_DURATION_MS = 220;
const ENTRY_OFFSET = 32;

/** Rises into place on mount. Reanimated skips the motion when the phone asks for reduced motion. */
export function SlideIn({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, { duration: ENTRY_DURATION_MS })), [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
