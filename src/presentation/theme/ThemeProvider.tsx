import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Defines the variables behind the colour class names. Each window (the app, a modal) needs one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const phoneColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? phoneColorScheme : appearance;
  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
