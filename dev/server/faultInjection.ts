export const CONTENT_MODES = ['current', 'newer', 'invalid'] as const;
export const RESPONSE_FAULTS = ['none', 'timeout', '500', '400'] as const;

export interface FaultInjection {
  /** Which content the fake server publishes. */
  content: (typeof CONTENT_MODES)[number];
  /** How the content and feedback routes fail. */
  response: (typeof RESPONSE_FAULTS)[number];
}
