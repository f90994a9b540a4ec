import type { ServerDriver } from '../support/fixtures';
import type { LaunchOptions, PhoneDriver } from '../support/PhoneDriver';

/** One screen in one state. The screenshots and the accessibility checks visit the same list. */
export interface Scenario {
  name: string;
  launch?: LaunchOptions;
  /** Also captured at tablet width. */
  isMain?: boolean;
  /** The app stops before its tabs appear. */
  isLaunchBlocked?: boolean;
  open?(phone: PhoneDriver, server: ServerDriver): Promise<unknown>;
}

export const GRANTED = { locationPermission: 'granted' } as const;

/** Waits until fonts have loaded and two consecutive samples of the layout agree. */
export async function waitForStableLayout({ page }: PhoneDriver) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const sampleLayout = () =>
      [...document.querySelectorAll('[role], button')]
        .map((element) => `${Math.round(element.getBoundingClientRect().top)}`)
        .join();
    const isAnimating = () =>
      document.getAnimations().some((animation) => animation.effect?.getTiming().iterations === 1);
    let previousSample: string;
    do {
      previousSample = sampleLayout();
      await new Promise((resolve) => setTimeout(resolve, 350));
    } while (previousSample !== sampleLayout() || isAnimating());
  });
}

export async function openScenario(
  scenario: Scenario,
  phone: PhoneDriver,
  server: ServerDriver,
  options: LaunchOptions,
) {
  const launchOptions = { ...scenario.launch, ...options };
  await (scenario.isLaunchBlocked ? phone.install(launchOptions) : phone.launch(launchOptions));
  await scenario.open?.(phone, server);
  await waitForStableLayout(phone);
}

export function openLink(phone: PhoneDriver, path: string) {
  return phone.updateDevice({ incomingUrl: `makkahheritage://${path}` });
}

export async function openFromMore(phone: PhoneDriver, ...buttonNames: string[]) {
  await phone.openTab('more');
  for (const name of buttonNames) await phone.tapButton(name);
}

export async function scrollToText(phone: PhoneDriver, text: string) {
  await phone
    .getText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}
