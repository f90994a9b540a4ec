import type { ReactElement } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { useIsRightToLeft } from '../../hooks/useDeviceState';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/typography';

export function TextInput(props: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_VARIANTS.body;
  const isRightToLeft = useIsRightToLeft();
  // Unlike Text, an input does not follow the layout direction.
  const textAlign = isRightToLeft ? 'right' : 'left';
  // The placeholder is in the interface's language; typed text sets its own direction.
  const writingDirection = isRightToLeft && !props.value ? 'rtl' : 'auto';
  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      {...props}
      style={{ color: colors.text, fontFamily, fontSize, textAlign, writingDirection }}
    />
  );
}
