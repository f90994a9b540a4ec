import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { splitByMatches } from '../../core/search/highlight';
import { useTheme } from '../theme/ThemeProvider';

/** Goes inside a Text. A match changes colour only, because a change of font would break Arabic letter joins. */
export function HighlightedText({ text, query }: { text: string; query: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={{ color: colors.primary, backgroundColor: colors.primaryTint }}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}
