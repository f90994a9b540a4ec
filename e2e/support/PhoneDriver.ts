import type { Page } from '@playwright/test';
import { DEVICE_STATE_KEY } from '../../dev/browser/browserSimulator';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../dev/fakes/deviceSimulator';
import { buildDeepLink } from '../../src/core/links/deepLink';
import type { Settings } from '../../src/core/settings/settings';
import arabicStrings from '../../src/presentation/i18n/ar.json';
import englishStrings from '../../src/presentation/i18n/en.json';
import type { TabName } from '../../src/presentation/routes';

export interface LaunchOptions extends Partial<DeviceState> {
  /** The simulated time at launch, as an ISO string. The clock runs on from it. */
  now?: string;
  /** Settings stored by an earlier run. */
  settings?: Partial<Settings>;
}

const DEFAULT_NOW = '2027-01-15T10:56:00Z';

export function computeClockOffset(now: string) {
  return Date.parse(now) - Date.now();
}

/** Drives the preview as a user with a simulated phone. */
export class PhoneDriver {
  /** The interface's strings in the language of the launch. */
  strings: typeof englishStrings = englishStrings;

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Starts a fresh install without waiting for a screen. */
  async install({ now = DEFAULT_NOW, settings = {}, ...deviceState }: LaunchOptions = {}) {
    const isArabic = (settings.language ?? deviceState.languageCode) === 'ar';
    this.strings = isArabic ? arabicStrings : englishStrings;
    const state = {
      ...DEFAULT_DEVICE_STATE,
      apiUrl: this.apiUrl,
      isRightToLeft: isArabic,
      clockOffsetMs: computeClockOffset(now),
      ...deviceState,
    };
    await this.page.addInitScript(
      (items) => {
        if (localStorage.length === 0) Object.assign(localStorage, items);
      },
      { [DEVICE_STATE_KEY]: JSON.stringify(state), settings: JSON.stringify(settings) },
    );
    await this.page.goto(process.env.PREVIEW_URL!);
  }

  async launch(options: LaunchOptions = {}) {
    await this.install(options);
    await this.page.getByRole('tablist').waitFor();
  }

  async relaunch() {
    await this.page.reload();
    await this.page.getByRole('tablist').waitFor();
  }

  getDeviceState() {
    return this.page.evaluate(() => window.deviceSimulator!.getState());
  }

  updateDevice(patch: Partial<DeviceState>) {
    return this.page.evaluate((state) => window.deviceSimulator!.updateState(state), patch);
  }

  /** Leaves the app, applies `patch` and returns: how permissions, the clock and the zone change on a phone. */
  async updateInBackground(patch: Partial<DeviceState>) {
    await this.updateDevice({ isForeground: false });
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    await this.updateDevice({ ...patch, isForeground: true });
  }

  openTab(name: TabName) {
    return this.page.getByRole('tab', { name: this.strings.tabs[name] }).click();
  }

  async openMoreScreen(name: string) {
    await this.openTab('more');
    await this.tapButton(name);
  }

  /** Opens the event by deep link, since most rows of the virtualized list are not mounted. */
  openEvent(id: string) {
    return this.updateDevice({ incomingUrl: buildDeepLink({ target_type: 'event', target_id: id }) });
  }

  openMosque(id: string) {
    return this.updateDevice({ incomingUrl: buildDeepLink({ target_type: 'mosque', target_id: id }) });
  }

  goBack() {
    return this.page.getByRole('button', { name: this.strings.common.back, exact: true }).click();
  }

  searchContent(query: string) {
    return this.page.getByRole('searchbox').fill(query);
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name });
  }

  getDialog(name: string | RegExp) {
    return this.page.getByRole('dialog', { name });
  }

  /** A string matches the start of the accessible name. */
  getButton(name: string | RegExp) {
    const pattern =
      typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`) : name;
    return this.page.getByRole('button', { name: pattern });
  }

  tapButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  chooseOption(name: string) {
    return this.page.getByRole('radio', { name }).click();
  }

  /** Screens below the current one stay mounted, so text is looked up among what is displayed. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }
}
