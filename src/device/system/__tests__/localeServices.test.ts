import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { createLayoutDirectionService, localeService } from '../localeServices';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test("returns the code of the phone's first language", () => {
  getLocales.mockReturnValue([{ languageCode: 'ar' }, { languageCode: 'en' }]);
  expect(localeService.getLanguageCode()).toBe('ar');
});

test('follows a change of time zone while the app runs', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  localeService.getTimeZone();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Riyadh' }]);
  expect(localeService.getTimeZone()).toBe('Asia/Riyadh');
});

test('returns UTC when the phone reports no time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect(localeService.getTimeZone()).toBe('UTC');
});

test.each([true, false])('reports the direction that the app launched with: isRTL %s', (isRightToLeft) => {
  jest.replaceProperty(I18nManager, 'isRTL', isRightToLeft);
  expect(createLayoutDirectionService().isRightToLeft).toBe(isRightToLeft);
});

test.each([true, false])('sets allowRTL and forceRTL to %s before it reloads', async (isRightToLeft) => {
  const calls = [];
  jest.spyOn(I18nManager, 'allowRTL').mockImplementation((value) => calls.push(['allowRTL', value]));
  jest.spyOn(I18nManager, 'forceRTL').mockImplementation((value) => calls.push(['forceRTL', value]));
  reloadAppAsync.mockImplementation(() => calls.push(['reload']));
  await createLayoutDirectionService().reloadWithDirection(isRightToLeft);
  expect(calls).toEqual([['allowRTL', isRightToLeft], ['forceRTL', isRightToLeft], ['reload']]);
});
