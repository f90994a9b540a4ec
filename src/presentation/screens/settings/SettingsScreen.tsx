import type { ReactElement } from 'react';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ControlRow } from '../../components/rows/ControlRow';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useChooseCityAction } from '../../location/useLocationPrompt';
import { useAppNavigation } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/thunks/settingsThunks';
import { describeAdjustments } from '../prayer/adjustmentTexts';
import { RemindersRow } from '../reminders/RemindersRow';
import { ChoiceRow } from './ChoiceRow';
import { ClearDataRow } from './ClearDataRow';
import { LanguageRow } from './LanguageRow';
import { useAppearanceChoice, useAsrChoice, useMethodChoice, useUnitChoice } from './settingChoices';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, selectText } = localization;
  const navigation = useAppNavigation();
  const settings = useAppSelector((state) => state.settings);
  const city = settings.manual_location;
  return (
    <PushedScreen title={t('settings.title')}>
      <ScrollBody>
        <Section title={t('settings.display')}>
          <RowGroup>
            <LanguageRow />
            <ChoiceRow icon="adjust" {...useAppearanceChoice()} />
            <ControlRow icon="ruler" title={t('settings.distance')}>
              <SegmentedControl {...useUnitChoice()} />
            </ControlRow>
            <SwitchRow
              icon="clock"
              title={t('settings.clock24')}
              isOn={settings.clock24}
              onChange={(clock24) => dispatch(updateSettings({ clock24 }))}
            />
          </RowGroup>
        </Section>
        <Section title={t('settings.prayerTimes')}>
          <RowGroup>
            <LinkRow
              icon="map-marker-alt"
              title={t('settings.location')}
              subtitle={city ? selectText(city.name, city.name_ar) : t('location.phoneLocation')}
              onPress={useChooseCityAction().onPress}
            />
            <ChoiceRow icon="calculator" {...useMethodChoice()} />
            <ChoiceRow icon="sun" {...useAsrChoice()} />
            <LinkRow
              icon="sliders-h"
              title={t('adjustments.title')}
              subtitle={describeAdjustments(settings, localization) || t('adjustments.none')}
              onPress={() => navigation.navigate('Adjustments')}
            />
            <RemindersRow />
          </RowGroup>
        </Section>
        <Section title={t('settings.yourData')}>
          <RowGroup>
            <ClearDataRow />
          </RowGroup>
        </Section>
      </ScrollBody>
    </PushedScreen>
  );
}
