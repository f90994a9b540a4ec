import { MINUTE_MS } from '../time/duration';
import type { FeedbackRequest } from './feedbackSchema';

const MAX_ATTEMPTS = 5;

export type DraftState = 'queued' | 'sending' | 'sent' | 'failed';

/** `rejected` is a 4xx. `unavailable` is a network error, a timeout, a 5xx or an unexpected body. */
export type SendOutcome = 'accepted' | 'rejected' | 'unavailable';

export interface DeliveryStatus {
  state: DraftState;
  attempts: number;
  /** Null when the draft is due at once or is not queued. */
  next_attempt_at: string | null;
}

export interface FeedbackDraft extends FeedbackRequest, DeliveryStatus {
  id: number;
  created_at: string;
}

export const UNTRIED_STATUS: DeliveryStatus = { state: 'queued', attempts: 0, next_attempt_at: null };

function computeBackoffMs(failureCount: number): number {
  return 2 ** (failureCount - 1) * MINUTE_MS;
}

export function computeDeliveryStatus(
  previousAttempts: number,
  outcome: SendOutcome,
  now: Date,
): DeliveryStatus {
  const attempts = previousAttempts + 1;
  if (outcome === 'accepted') return { state: 'sent', attempts, next_attempt_at: null };
  if (outcome === 'rejected' || attempts >= MAX_ATTEMPTS)
    return { state: 'failed', attempts, next_attempt_at: null };
  const nextAttemptTime = new Date(now.getTime() + computeBackoffMs(attempts));
  return { state: 'queued', attempts, next_attempt_at: nextAttemptTime.toISOString() };
}

/** Returns the milliseconds until `draft` is due, or Infinity when it is not queued. */
export function computeSendDelayMs(draft: DeliveryStatus, now: Date): number {
  if (draft.state !== 'queued') return Infinity;
  if (draft.next_attempt_at === null) return 0;
  const delayMs = Date.parse(draft.next_attempt_at) - now.getTime();
  // A delay above the backoff means that the phone's clock was set back.
  return delayMs > computeBackoffMs(draft.attempts) ? 0 : Math.max(0, delayMs);
}
