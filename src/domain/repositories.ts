import type {
  BiographyEvent,
  EventSummary,
  Journey,
  Mosque,
  Site,
  Target,
} from '../core/content/contentSchema';
import type { ContentUpdate, StoredContentVersion } from '../core/content/contentUpdate';
import type { DeliveryStatus, FeedbackDraft } from '../core/feedback/feedbackDraft';
import type { FeedbackInput } from '../core/feedback/feedbackSchema';
import type { StoredFix } from '../core/location/phoneFix';
import type { Note, NoteSubject } from '../core/notes/note';
import type { Settings } from '../core/settings/settings';

export interface ContentSnapshot {
  version: StoredContentVersion | null;
  /** In chronological order. */
  events: EventSummary[];
  mosques: Mosque[];
  sites: Site[];
  journeys: Journey[];
}

export interface ContentRepository {
  getVersion(): Promise<StoredContentVersion | null>;
  getSnapshot(): Promise<ContentSnapshot>;
  findEvent(eventId: string): Promise<BiographyEvent | null>;
  /** Replaces the content in one transaction, and deletes the favourites of deleted records. */
  applyUpdate(update: ContentUpdate, bundleHash: string | null): Promise<void>;
}

export interface FavouriteRepository {
  /** Newest first. */
  listFavourites(): Promise<Target[]>;
  toggleFavourite(target: Target): Promise<void>;
}

export interface NoteRepository {
  /** Most recently edited first. */
  listNotes(): Promise<Note[]>;
  saveNote(subject: NoteSubject, text: string): Promise<void>;
  deleteNote(eventId: string): Promise<void>;
}

export interface FeedbackRepository {
  /** Newest first. */
  listDrafts(): Promise<FeedbackDraft[]>;
  addDraft(input: FeedbackInput): Promise<void>;
  updateStatus(draftId: number, status: DeliveryStatus): Promise<void>;
  requeueInterruptedDrafts(): Promise<void>;
}

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  /** `createPatch` receives the stored settings, so that quick successive updates build on each other. */
  updateSettings(createPatch: (current: Settings) => Partial<Settings>): Promise<Settings>;
}

export interface FixRepository {
  getFix(): Promise<StoredFix | null>;
  saveFix(fix: StoredFix): Promise<void>;
  deleteFix(): Promise<void>;
}

export interface Repositories {
  content: ContentRepository;
  favourites: FavouriteRepository;
  feedback: FeedbackRepository;
  fix: FixRepository;
  notes: NoteRepository;
  settings: SettingsRepository;
  /** Deletes favourites, notes, drafts, settings and the cached fix. Content stays. */
  deleteUserData(): Promise<void>;
}
