import type { MobilePlatform } from '../../core/links/externalMapUrl';
import type { Unsubscribe } from './subscription';

export interface Clock {
  getNow(): Date;
}

export interface LocaleService {
  getLanguageCode(): string | null;
  getTimeZone(): string;
}

export interface LayoutDirectionService {
  /** Constant until the app reloads. */
  isRightToLeft: boolean;
  reloadWithDirection(isRightToLeft: boolean): Promise<void>;
}

export interface LinkService {
  platform: MobilePlatform;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Emits the URL that launched the app, if any, and each later one. */
  watchIncomingUrls(listener: (url: string) => void): Unsubscribe;
}

export interface HapticService {
  playSuccess(): void;
}
