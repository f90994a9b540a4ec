import type { ContentVersion } from '../../core/content/contentSchema';
import type { SendOutcome } from '../../core/feedback/feedbackDraft';
import type { FeedbackRequest } from '../../core/feedback/feedbackSchema';

export interface PublisherApi {
  fetchContentVersion(): Promise<ContentVersion>;
  fetchContentPayload(version: number): Promise<unknown>;
  /** Never rejects. */
  sendFeedback(request: FeedbackRequest): Promise<SendOutcome>;
}
