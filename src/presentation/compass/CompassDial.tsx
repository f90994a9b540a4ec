import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { convertToRadians } from '../../core/geo/angles';
import type { DirectionGuidance } from '../../core/qibla/guidance';
import { Text } from '../components/Text';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useTheme } from '../theme/ThemeProvider';
import { Caret, DialFace, Needle } from './dialParts';

// Everything is placed by transforms, which a right-to-left layout does not mirror.

const MAX_DIAL_SIZE = 320;
const PULSE_DURATION_MS = 700;
const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;

interface LayerProps extends PropsWithChildren {
  bearingDegrees: number;
  heading: SharedValue<number>;
}

function RotatingLayer({ bearingDegrees, heading, children }: LayerProps): ReactElement {
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${bearingDegrees - heading.get()}deg` }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

/** Travels round the dial and stays upright. */
function UprightLayer({
  bearingDegrees,
  heading,
  radius,
  children,
}: LayerProps & { radius: number }): ReactElement {
  const style = useAnimatedStyle(() => {
    const radians = convertToRadians(bearingDegrees - heading.get());
    return {
      transform: [{ translateX: radius * Math.sin(radians) }, { translateY: -radius * Math.cos(radians) }],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center' }, style]}
    >
      {children}
    </Animated.View>
  );
}

function PulseRing({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: PULSE_DURATION_MS })), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.12 * progress.get() }],
  }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: size / 2, borderWidth: 6, borderColor: colors.primary },
        style,
      ]}
    />
  );
}

interface CompassDialProps {
  guidance: DirectionGuidance;
  heading: SharedValue<number>;
  /** False for a static, north-up dial, on which a caret would claim a heading. */
  hasCaret: boolean;
  isAligned: boolean;
  targetIcon: ReactElement;
  label: string;
}

export function CompassDial({
  guidance,
  heading,
  hasCaret,
  isAligned,
  targetIcon,
  label,
}: CompassDialProps): ReactElement {
  const { t, language } = useLocalization();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_DIAL_SIZE, width - 72, height * 0.4);
  const { bearingDegrees, uncertaintyDegrees } = guidance;
  return (
    <View accessible role="img" aria-label={label} className="items-center gap-2">
      <View className="h-4">{hasCaret && <Caret />}</View>
      <View style={{ width: size, height: size }}>
        {isAligned && <PulseRing size={size} />}
        <RotatingLayer bearingDegrees={0} heading={heading}>
          <DialFace isAligned={isAligned} />
        </RotatingLayer>
        {CARDINAL_POINTS.map((point, index) => (
          <UprightLayer key={point} bearingDegrees={index * 90} heading={heading} radius={size * 0.355}>
            <Text
              variant={language === 'ar' ? 'label' : 'body'}
              isStrong
              color={point === 'north' ? 'red' : 'text'}
              allowFontScaling={false}
            >
              {t(`compass.points.${point}`)}
            </Text>
          </UprightLayer>
        ))}
        <RotatingLayer bearingDegrees={bearingDegrees} heading={heading}>
          <Needle uncertaintyDegrees={uncertaintyDegrees} />
        </RotatingLayer>
        <UprightLayer bearingDegrees={bearingDegrees} heading={heading} radius={size * 0.24}>
          <View style={{ transform: [{ scale: size / MAX_DIAL_SIZE }] }}>{targetIcon}</View>
        </UprightLayer>
      </View>
    </View>
  );
}
