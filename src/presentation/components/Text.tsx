import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useIsRightToLeft } from '../hooks/useDeviceState';
import type { ColorToken } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, SEMIBOLD_FONT, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isStrong?: boolean;
  isCentered?: boolean;
  /** For the user's own words, whose script can differ from the interface's. */
  hasOwnDirection?: boolean;
  /** Multiplies the variant's size, on top of the phone's own text size. */
  scale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isStrong = false,
  isCentered = false,
  hasOwnDirection = false,
  scale = 1,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const isRightToLeft = useIsRightToLeft();
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        {
          color: colors[color],
          fontFamily: isStrong ? SEMIBOLD_FONT : fontFamily,
          fontSize: fontSize * scale,
          lineHeight: lineHeight * scale,
          writingDirection: isRightToLeft ? 'rtl' : 'ltr',
        },
        hasOwnDirection && { writingDirection: 'auto' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
