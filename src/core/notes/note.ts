import { z } from 'zod';
import { createTextSchema, type LengthLimits } from '../text/textSchema';

export const NOTE_LENGTH_LIMITS: LengthLimits = { min: 1, max: 2000 };

export const noteFormSchema = z.object({ text: createTextSchema(NOTE_LENGTH_LIMITS) });

/** The event's titles are stored with the note, so that an orphaned note still names its subject. */
export interface NoteSubject {
  event_id: string;
  event_title_en: string;
  event_title_ar: string;
}

export interface Note extends NoteSubject {
  id: number;
  text: string;
  created_at: string;
  updated_at: string;
}
