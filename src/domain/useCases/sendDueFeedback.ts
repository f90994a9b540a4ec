import {
  computeDeliveryStatus,
  computeSendDelayMs,
  type FeedbackDraft,
} from '../../core/feedback/feedbackDraft';
import type { FeedbackRepository } from '../repositories';
import type { ObservableValue } from '../services/observableValue';
import type { PublisherApi } from '../services/publisherApi';
import type { Clock } from '../services/systemServices';

interface SendContext {
  repository: FeedbackRepository;
  api: PublisherApi;
  clock: Clock;
  isOnline: ObservableValue<boolean>;
  /** Called after each stored change of a draft's state. */
  onChange(): Promise<void>;
}

async function sendDraft(draft: FeedbackDraft, context: SendContext): Promise<void> {
  const { repository, api, clock, isOnline, onChange } = context;
  const { id, category, target_type, target_id, text, client_id } = draft;
  await repository.updateStatus(id, { ...draft, state: 'sending' });
  await onChange();

  const outcome = await api.sendFeedback({ category, target_type, target_id, text, client_id });
  // Losing the connection during the request uses no attempt.
  const isInterrupted = outcome === 'unavailable' && !isOnline.getValue();
  const status = isInterrupted ? draft : computeDeliveryStatus(draft.attempts, outcome, clock.getNow());
  await repository.updateStatus(id, status);
  await onChange();
}

/** Sends the due drafts, oldest first. Calls must not overlap. */
export async function sendDueFeedback(context: SendContext): Promise<void> {
  const { repository, clock, isOnline } = context;
  await repository.requeueInterruptedDrafts();
  while (isOnline.getValue()) {
    // Read on each pass, so that a draft deleted in the meantime is not sent.
    const drafts = await repository.listDrafts();
    const oldestDueDraft = drafts.filter((draft) => computeSendDelayMs(draft, clock.getNow()) === 0).pop();
    if (!oldestDueDraft) return;
    await sendDraft(oldestDueDraft, context);
  }
}
