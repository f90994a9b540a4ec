import {
  useNavigation,
  type CompositeNavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Target } from '../core/content/contentSchema';
import type { FeedbackCategory } from '../core/feedback/feedbackSchema';
import type { Coordinates } from '../core/geo/coordinates';

export type ViewMode = 'list' | 'map';

/** A point that directions may lead to. */
export interface Destination extends Coordinates {
  name: string;
  /** Describes the climb, for a site up a mountain. */
  accessNote?: string;
}

/** Every tab has a stack of these screens, so that a link never switches tab. `Home` is the tab's root. */
export type StackParams = {
  Home: { viewMode: ViewMode } | undefined;
  EventDetail: { eventId: string };
  EventMap: { eventId: string };
  NoteEditor: { eventId: string };
  MosqueDetail: { mosqueId: string };
  Journeys: undefined;
  Journey: { journeyId: string };
  Sites: undefined;
  Site: { siteId: string };
  PointTheWay: Destination;
  Timetable: undefined;
  Reminders: undefined;
  Adjustments: undefined;
  Favourites: undefined;
  Notes: undefined;
  Settings: undefined;
  SendFeedback: { category: FeedbackCategory; target?: Target; text?: string } | undefined;
  About: undefined;
};

export type TabName = 'biography' | 'mosques' | 'qibla' | 'prayer' | 'more';
export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;
export type ScreenProps<Name extends keyof StackParams> = Pick<
  NativeStackScreenProps<StackParams, Name>,
  'route'
>;

type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParams>,
  BottomTabNavigationProp<TabParams>
>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function openTarget(navigation: AppNavigation, { target_type, target_id }: Target): void {
  if (target_type === 'event') navigation.navigate('EventDetail', { eventId: target_id });
  else navigation.navigate('MosqueDetail', { mosqueId: target_id });
}

export function openTabList(navigation: AppNavigation, tab: 'biography' | 'mosques'): void {
  navigation.navigate(tab, { screen: 'Home', params: { viewMode: 'list' }, pop: true });
}
