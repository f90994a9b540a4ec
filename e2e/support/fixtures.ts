import { test as baseTest, expect } from '@playwright/test';
import { createFakeServer } from '../../dev/server/fakeServer';
import type { FaultInjection } from '../../dev/server/faultInjection';
import shippedContent from '../../generated/content.json';
import type { ContentPayload } from '../../src/core/content/contentSchema';
import type { FeedbackRequest } from '../../src/core/feedback/feedbackSchema';
import { PhoneDriver } from './PhoneDriver';

export const SHIPPED_CONTENT = shippedContent as ContentPayload;

/** Chromium logs each failed request itself, and tests cause such failures on purpose. */
const BROWSER_NETWORK_MESSAGE = /^Failed to load resource/;

/** A development build connects to Metro, which the exported preview does not have. */
const METRO_SOCKET_URL = /\/(hot|message)$/;

export interface ServerDriver {
  url: string;
  setFaults(faults: Partial<FaultInjection>): Promise<void>;
  listFeedback(): Promise<FeedbackRequest[]>;
}

export const test = baseTest.extend<{ server: ServerDriver; phone: PhoneDriver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide) => {
    const app = createFakeServer(() => SHIPPED_CONTENT);
    await provide({
      url: await app.listen({ host: '127.0.0.1', port: 0 }),
      setFaults: async (faults) =>
        void (await app.inject({ method: 'PUT', url: '/dev/faults', body: faults })),
      listFeedback: async () => (await app.inject('/dev/feedback')).json(),
    });
    await app.close();
  },

  /** Fails the test when the app logs an error or a warning. */
  phone: async ({ page, server }, provide) => {
    // A development bundle connects to Metro, which does not serve the exported preview.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await page.routeWebSocket(METRO_SOCKET_URL, () => undefined);
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !BROWSER_NETWORK_MESSAGE.test(message.text())) problems.push(message.text());
    });
    await provide(new PhoneDriver(page, server.url));
    expect(problems).toEqual([]);
  },
});

export { expect };
