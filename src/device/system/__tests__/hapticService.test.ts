import { notificationAsync } from 'expo-haptics';

import { hapticService } from '../hapticService';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

test('plays the success pattern', () => {
  notificationAsync.mockResolvedValue(undefined);
  hapticService.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('handles the rejection of a phone without a vibrator', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchRejection = jest.spyOn(rejection, 'catch');
  notificationAsync.mockReturnValue(rejection);
  hapticService.playSuccess();
  expect(catchRejection).toHaveBeenCalled();
});
