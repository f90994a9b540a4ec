import type { BiographyEvent, EventSummary, Source } from '../../../core/content/contentSchema';
import { buildDeepLink } from '../../../core/links/deepLink';
import type { Localization } from '../../i18n/formatters';

export function formatEventDates(event: EventSummary, { selectText, joinPhrases }: Localization): string {
  return joinPhrases(
    selectText(event.hijri_text, event.hijri_text_ar),
    selectText(event.greg_text, event.greg_text_ar),
  );
}

export function formatCaveat(event: BiographyEvent, { selectText }: Localization): string {
  return selectText(event.caveat_en ?? event.caveat_ar ?? '', event.caveat_ar);
}

export function formatCitation({ collection, reference }: Source, { t }: Localization): string {
  const book = t(`sources.collections.${collection}.name`);
  const [volume, page] = reference.split('/');
  return page
    ? t('sources.pageCitation', { book, volume, page })
    : t('sources.hadithCitation', { book, number: reference });
}

export function formatReviewStatus({ reviewed_by }: BiographyEvent, { t, selectText }: Localization): string {
  return reviewed_by?.trim()
    ? t('event.reviewedBy', { name: selectText(reviewed_by, undefined) })
    : t('event.notReviewed');
}

/** The caveat, sources and review status travel with the story. */
export function buildShareText(event: BiographyEvent, localization: Localization): string {
  const { t, selectText, joinPhrases } = localization;
  const caveat = formatCaveat(event, localization);
  const citations = (event.sources ?? []).map(
    (source) =>
      `- ${joinPhrases(formatCitation(source, localization), source.grade && t(`sources.grades.${source.grade}`))}`,
  );
  const placeAndDates = joinPhrases(
    selectText(event.place_name, event.place_name_ar),
    formatEventDates(event, localization),
  );
  const blocks = [
    `${selectText(event.title_en, event.title_ar)}\n${placeAndDates}`,
    selectText(event.body_en, event.body_ar).trim(),
    caveat && `${t('event.caveat')}: ${caveat}`,
    citations.length > 0 && [`${t('event.sources')}:`, ...citations].join('\n'),
    formatReviewStatus(event, localization),
    `${t('common.appName')}\n${buildDeepLink({ target_type: 'event', target_id: event.id })}`,
  ];
  return blocks.filter(Boolean).join('\n\n');
}
