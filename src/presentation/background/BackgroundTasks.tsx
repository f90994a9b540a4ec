import type { ReactElement } from 'react';
import { ReminderSync } from './ReminderSync';
import { useContentCheck } from './useContentCheck';
import { useFeedbackDelivery } from './useFeedbackDelivery';
import { useLocationWatch } from './useLocationWatch';

/** The work that belongs to no screen. It draws nothing. */
export function BackgroundTasks(): ReactElement {
  useLocationWatch();
  useContentCheck();
  useFeedbackDelivery();
  return <ReminderSync />;
}
