import { QuranValidator } from 'quran-validator';
import { z } from 'zod';
import { verseSchema, type Verse } from '../../../src/core/content/contentSchema';
import { englishTextSchema } from './fieldSchemas';

/** The project's transliteration never assimilates the article: Al-Najm, not An-Najm. */
const ASSIMILATED_ARTICLE = /^A(dh|sh|th|[dnrstz])-/;

const quran = new QuranValidator();

/** Validates a verse reference, and adds the verse's text and its surah's names. */
export const verseReferenceSchema = z
  .strictObject({
    ...verseSchema.pick({ surah: true, ayah: true, relation: true }).shape,
    meaning_en: englishTextSchema,
  })
  .transform((reference, context): Verse => {
    const surah = quran.getSurah(reference.surah);
    const verse = quran.getVerse(reference.surah, reference.ayah);
    if (!surah || !verse) {
      const message = `is ${reference.ayah}, but surah ${reference.surah} has ${surah?.versesCount} verses`;
      context.addIssue({ code: 'custom', path: ['ayah'], message });
      return z.NEVER;
    }
    return {
      ...reference,
      surah_name_en: surah.englishName.replace(ASSIMILATED_ARTICLE, 'Al-'),
      surah_name_ar: surah.name,
      text_ar: verse.text,
    };
  });
