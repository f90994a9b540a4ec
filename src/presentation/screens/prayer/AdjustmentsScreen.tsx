import type { ReactElement } from 'react';
import {
  MAX_HIJRI_OFFSET_DAYS,
  MAX_PRAYER_OFFSET_MINUTES,
  PRAYER_NAMES,
  type PrayerName,
} from '../../../core/prayer/prayerTypes';
import { ZERO_PRAYER_OFFSETS } from '../../../core/settings/settings';
import { Button } from '../../components/Button';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ControlRow } from '../../components/rows/ControlRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { Footnote, Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { TimeIcon } from '../../illustrations/TimeIcon';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPrayerOptions } from '../../store/selectors';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { describeAdjustments, formatSignedNumber } from './adjustmentTexts';
import { useToday } from './useToday';

const MINUTE_RANGE = { min: -MAX_PRAYER_OFFSET_MINUTES, max: MAX_PRAYER_OFFSET_MINUTES, step: 1 };
const DAY_RANGE = { min: -MAX_HIJRI_OFFSET_DAYS, max: MAX_HIJRI_OFFSET_DAYS, step: 1 };

export function AdjustmentsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatHijriDate } = localization;
  const options = useAppSelector(selectPrayerOptions);
  const { date, formatPrayerTime } = useToday();

  function changePrayerOffset(name: PrayerName, computeValue: (stored: number) => number): void {
    void dispatch(
      updateSettings(({ prayer_offsets }) => ({
        prayer_offsets: { ...prayer_offsets, [name]: computeValue(prayer_offsets[name]) },
      })),
    );
  }

  return (
    <PushedScreen title={t('adjustments.title')}>
      <ScrollBody>
        <Footnote>{t('adjustments.intro')}</Footnote>
        <Section title={t('adjustments.minutes')}>
          <RowGroup>
            {PRAYER_NAMES.map((name) => (
              <ControlRow
                key={name}
                icon={<TimeIcon name={name} />}
                title={t(`times.${name}`)}
                subtitle={formatPrayerTime(name)}
              >
                <Stepper
                  label={t(`times.${name}`)}
                  value={options.prayer_offsets[name]}
                  valueText={formatSignedNumber(options.prayer_offsets[name], localization)}
                  range={MINUTE_RANGE}
                  onChange={(computeValue) => changePrayerOffset(name, computeValue)}
                />
              </ControlRow>
            ))}
          </RowGroup>
        </Section>
        <Section title={t('adjustments.days')}>
          <RowGroup>
            <ControlRow
              icon="calendar-alt"
              tone="gold"
              title={t('adjustments.hijriDate')}
              subtitle={formatHijriDate(date, 'date')}
            >
              <Stepper
                label={t('adjustments.hijriDate')}
                value={options.hijri_offset}
                valueText={formatSignedNumber(options.hijri_offset, localization)}
                range={DAY_RANGE}
                onChange={(computeValue) =>
                  dispatch(
                    updateSettings(({ hijri_offset }) => ({ hijri_offset: computeValue(hijri_offset) })),
                  )
                }
              />
            </ControlRow>
          </RowGroup>
        </Section>
        <Button
          variant="tinted"
          label={t('adjustments.reset')}
          isDisabled={describeAdjustments(options, localization) === ''}
          onPress={() => dispatch(updateSettings({ prayer_offsets: ZERO_PRAYER_OFFSETS, hijri_offset: 0 }))}
        />
      </ScrollBody>
    </PushedScreen>
  );
}
