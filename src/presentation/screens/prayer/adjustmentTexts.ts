import { PRAYER_NAMES } from '../../../core/prayer/prayerTypes';
import type { Settings } from '../../../core/settings/settings';
import type { Localization } from '../../i18n/formatters';

export function formatSignedNumber(value: number, { formatNumber }: Localization): string {
  const sign = value < 0 ? '−' : '+';
  return `${value === 0 ? '' : sign}${formatNumber(Math.abs(value))}`;
}

/** Returns an empty string when nothing is adjusted. */
export function describeAdjustments(
  { prayer_offsets, hijri_offset }: Pick<Settings, 'prayer_offsets' | 'hijri_offset'>,
  localization: Localization,
): string {
  const { t, joinPhrases } = localization;
  const prayerTexts = PRAYER_NAMES.filter((name) => prayer_offsets[name] !== 0).map((name) =>
    t('adjustments.prayerOffset', {
      prayer: t(`times.${name}`),
      offset: formatSignedNumber(prayer_offsets[name], localization),
    }),
  );
  const hijriText =
    hijri_offset !== 0 &&
    t('adjustments.hijriOffset', { offset: formatSignedNumber(hijri_offset, localization) });
  return joinPhrases(...prayerTexts, hijriText);
}
