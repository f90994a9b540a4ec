import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { parseDeepLink } from '../core/links/deepLink';
import type { TabParams } from '../presentation/routes';
import { useDependencies } from '../presentation/services';

/** Opens linked records above their tab's list, so that the back arrow has somewhere to go. */
export function useDeepLinks(navigation: NavigationContainerRef<TabParams>, isReady: boolean): void {
  const { links } = useDependencies();
  useEffect(() => {
    if (!isReady) return;
    return links.watchIncomingUrls((url) => {
      const target = parseDeepLink(url);
      if (target?.target_type === 'event') {
        navigation.navigate('biography', {
          screen: 'EventDetail',
          params: { eventId: target.target_id },
          initial: false,
        });
      } else if (target?.target_type === 'mosque') {
        navigation.navigate('mosques', {
          screen: 'MosqueDetail',
          params: { mosqueId: target.target_id },
          initial: false,
        });
      }
    });
  }, [links, navigation, isReady]);
}
