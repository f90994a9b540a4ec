import type { CityTable } from '../../core/cities/cityTable';
import type { ContentManifest } from '../../core/content/contentSchema';
import type { HeadingService } from './headingService';
import type { LocationService } from './locationService';
import type { NotificationService } from './notificationService';
import type { ObservableValue } from './observableValue';
import type { KeyValueStorage, SqlConnection } from './storageServices';
import type {
  Clock,
  HapticService,
  LayoutDirectionService,
  LinkService,
  LocaleService,
} from './systemServices';

export interface BundledContent {
  manifest: ContentManifest;
  loadPayload(): unknown;
}

/** What an entry point injects: the phone's services, or fakes. */
export interface DeviceServices {
  apiUrl: string;
  appVersion: string;
  bundledContent: BundledContent;
  clock: Clock;
  haptics: HapticService;
  heading: HeadingService;
  hideSplashScreen(): void;
  isForeground: ObservableValue<boolean>;
  isOnline: ObservableValue<boolean>;
  keyValueStorage: KeyValueStorage;
  layoutDirection: LayoutDirectionService;
  links: LinkService;
  loadCityTable(): CityTable;
  locale: LocaleService;
  location: LocationService;
  notifications: NotificationService;
  openDatabase(): Promise<SqlConnection>;
}
