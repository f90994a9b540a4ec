import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';

/** Hidden screens stay mounted, so only the focused one sets the status bar. */
export function ScreenStatusBar({ isOverBar = false }: { isOverBar?: boolean }): ReactElement | null {
  const { colorScheme } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={isOverBar || colorScheme === 'dark' ? 'light' : 'dark'} /> : null;
}
