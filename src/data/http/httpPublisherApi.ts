import { z } from 'zod';
import { contentVersionSchema, MAX_PAYLOAD_BYTES } from '../../core/content/contentSchema';
import type { PublisherApi } from '../../domain/services/publisherApi';

const REQUEST_TIMEOUT_MS = 10_000;

const acknowledgementSchema = z.object({ ok: z.literal(true) });

class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP status is ${status}, expected 200`);
  }
}

function assertPayloadSize(byteCount: number): void {
  if (byteCount > MAX_PAYLOAD_BYTES) {
    throw new Error(`Response has ${byteCount} bytes, maximum ${MAX_PAYLOAD_BYTES}`);
  }
}

async function fetchJson(url: string, options: RequestInit): Promise<unknown> {
  const response = await fetch(url, options);
  if (response.status !== 200) throw new HttpStatusError(response.status);
  // Content-Length refuses an oversized body before it is read, but counts compressed bytes.
  assertPayloadSize(Number(response.headers.get('content-length')));
  const body = await response.text();
  assertPayloadSize(new TextEncoder().encode(body).length);
  return JSON.parse(body);
}

async function requestJson(url: string, timeoutMs: number, options?: RequestInit): Promise<unknown> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  // Aborting is not enough: on Android, Expo's `response.text()` never settles for an incomplete body.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`Request exceeded the timeout of ${timeoutMs} ms`)), timeoutMs);
  });
  try {
    return await Promise.race([fetchJson(url, { ...options, signal: controller.signal }), timeout]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpPublisherApi(apiUrl: string, timeoutMs: number = REQUEST_TIMEOUT_MS): PublisherApi {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    fetchContentVersion: async () =>
      contentVersionSchema.parse(await requestJson(`${baseUrl}/content/version`, timeoutMs)),

    fetchContentPayload: (version) => requestJson(`${baseUrl}/content/v/${version}`, timeoutMs),

    async sendFeedback(request) {
      try {
        const body = await requestJson(`${baseUrl}/feedback`, timeoutMs, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(request),
        });
        // A captive portal also answers 200, so only the acknowledgement counts.
        return acknowledgementSchema.safeParse(body).success ? 'accepted' : 'unavailable';
      } catch (error) {
        const isClientError = error instanceof HttpStatusError && error.status >= 400 && error.status < 500;
        return isClientError ? 'rejected' : 'unavailable';
      }
    },
  };
}
