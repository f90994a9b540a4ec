import type { ContentVersion } from '../src/core/content/contentSchema';
import type { FeedbackRequest } from '../src/core/feedback/feedbackSchema';
import type { Release } from './publishing/release';

/** All that the HTTP routes can do. It has no method that reads the inbox or publishes. */
export interface ServerRepository {
  findLatestVersion(): Promise<ContentVersion | null>;
  findRelease(version: number): Promise<Release | null>;
  /** Resolves after the commit. A repeated `client_id` keeps the first message. */
  saveFeedback(request: FeedbackRequest): Promise<void>;
  checkConnection(): Promise<void>;
}

export class DatabaseUnavailableError extends Error {}
