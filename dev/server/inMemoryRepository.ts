import { constants } from 'node:zlib';
import { encodeRelease } from '../../server/publishing/release';
import type { ServerRepository } from '../../server/repository';
import { getContentVersion, type ContentPayload } from '../../src/core/content/contentSchema';
import type { FeedbackRequest } from '../../src/core/feedback/feedbackSchema';

interface InMemoryRepository extends ServerRepository {
  listFeedback(): FeedbackRequest[];
}

export function createInMemoryRepository(getPayload: () => ContentPayload): InMemoryRepository {
  const feedbackByClientId = new Map<string, FeedbackRequest>();
  return {
    findLatestVersion: async () => getContentVersion(getPayload()),
    async findRelease(version) {
      const payload = getPayload();
      return payload.version === version ? encodeRelease(payload, constants.BROTLI_MIN_QUALITY) : null;
    },
    async saveFeedback(request) {
      if (!feedbackByClientId.has(request.client_id)) feedbackByClientId.set(request.client_id, request);
    },
    checkConnection: async () => {},
    listFeedback: () => [...feedbackByClientId.values()],
  };
}
