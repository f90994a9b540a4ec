import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { LayoutDirectionService, LocaleService } from '../../domain/services/systemServices';

export const localeService: LocaleService = {
  getLanguageCode: () => getLocales()[0].languageCode,
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export function createLayoutDirectionService(): LayoutDirectionService {
  return {
    isRightToLeft: I18nManager.isRTL,
    async reloadWithDirection(isRightToLeft) {
      // forceRTL(false) alone leaves a phone whose own language is right-to-left mirrored.
      I18nManager.allowRTL(isRightToLeft);
      I18nManager.forceRTL(isRightToLeft);
      await reloadAppAsync('Layout direction changed');
    },
  };
}
