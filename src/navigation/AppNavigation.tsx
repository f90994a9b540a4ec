import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useIsRightToLeft } from '../presentation/hooks/useDeviceState';
import type { TabParams } from '../presentation/routes';
import { BiographyScreen } from '../presentation/screens/biography/BiographyScreen';
import { MoreScreen } from '../presentation/screens/more/MoreScreen';
import { MosquesScreen } from '../presentation/screens/mosques/MosquesScreen';
import { PrayerScreen } from '../presentation/screens/prayer/PrayerScreen';
import { QiblaScreen } from '../presentation/screens/qibla/QiblaScreen';
import { useTheme } from '../presentation/theme/ThemeProvider';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';
import { useDeepLinks } from './useDeepLinks';

const Tabs = createBottomTabNavigator<TabParams>();

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
}

export function AppNavigation(): ReactElement {
  const navigation = useNavigationContainerRef<TabParams>();
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady);
  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      direction={useIsRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="biography">{() => <TabStack HomeScreen={BiographyScreen} />}</Tabs.Screen>
        <Tabs.Screen name="mosques">{() => <TabStack HomeScreen={MosquesScreen} />}</Tabs.Screen>
        <Tabs.Screen name="qibla">{() => <TabStack HomeScreen={QiblaScreen} />}</Tabs.Screen>
        <Tabs.Screen name="prayer">{() => <TabStack HomeScreen={PrayerScreen} />}</Tabs.Screen>
        <Tabs.Screen name="more">{() => <TabStack HomeScreen={MoreScreen} />}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
