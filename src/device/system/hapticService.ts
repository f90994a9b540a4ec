import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { HapticService } from '../../domain/services/systemServices';

export const hapticService: HapticService = {
  // A phone without a vibrator rejects, and the screen shows the same information.
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
