import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Icon, type IconName } from '../presentation/components/Icon';
import { CONTENT_CLASS_NAME } from '../presentation/components/layout/contentWidth';
import { Text } from '../presentation/components/Text';
import { useLocalization } from '../presentation/i18n/LocalizationProvider';
import type { TabName } from '../presentation/routes';

const TAB_ICONS: Record<TabName, IconName> = {
  biography: 'book-open',
  mosques: 'mosque',
  qibla: 'compass',
  prayer: 'clock',
  more: 'ellipsis-h',
};

// iOS has no trait for a tab, and VoiceOver would not announce it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useLocalization();
  return (
    <View className="border-t border-border bg-card" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className={`${CONTENT_CLASS_NAME} flex-row`}>
        {state.routes.map((route, index) => {
          const tabName = route.name as TabName;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondary';
          function selectTab(): void {
            // On the selected tab, this event returns its stack to the root.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          }
          return (
            <Pressable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              aria-label={t(`tabs.${tabName}`)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${tabName}`)}
              onPress={selectTab}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 pb-1 pt-2 active:opacity-60"
            >
              <Icon name={TAB_ICONS[tabName]} size={20} color={color} />
              <Text variant="caption" isStrong color={color} numberOfLines={1} allowFontScaling={false}>
                {t(`tabs.${tabName}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
