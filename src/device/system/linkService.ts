import { Linking, Platform, Share } from 'react-native';
import type { LinkService } from '../../domain/services/systemServices';

export function createLinkService(): LinkService {
  let hasReadInitialUrl = false;
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    // canOpenURL needs each scheme declared in the native manifests; openURL rejects when no app takes the URL.
    openUrl: (url) => Linking.openURL(url),
    openAppSettings: () => Linking.openSettings(),
    async shareText(message) {
      await Share.share({ message });
    },
    watchIncomingUrls(listener) {
      // Read once, so that recovering from a crash does not reopen the link that may have caused it.
      if (!hasReadInitialUrl) void Linking.getInitialURL().then((url) => url && listener(url));
      hasReadInitialUrl = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
