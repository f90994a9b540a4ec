import { DISTANCE_UNITS } from '../../../core/format/distance';
import { ASR_RULES, CALCULATION_METHODS } from '../../../core/prayer/prayerTypes';
import { APPEARANCES, REMINDER_LEAD_MINUTES, type Settings } from '../../../core/settings/settings';
import type { SelectorProps } from '../../components/options';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updateSettings } from '../../store/thunks/settingsThunks';

type ChoiceKey = 'appearance' | 'method' | 'asr' | 'unit' | 'reminder_lead_minutes';

function useSettingValue<Key extends ChoiceKey>(
  key: Key,
): Pick<SelectorProps<Settings[Key]>, 'value' | 'onChange'> {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector((state) => state.settings[key]),
    onChange: (value) => dispatch(updateSettings({ [key]: value })),
  };
}

export function useAppearanceChoice(): SelectorProps<Settings['appearance']> {
  const { t } = useLocalization();
  const options = APPEARANCES.map((value) => ({
    value,
    ...t(`appearances.${value}`, { returnObjects: true }),
  }));
  return { label: t('settings.appearance'), options, ...useSettingValue('appearance') };
}

export function useMethodChoice(): SelectorProps<Settings['method']> {
  const { t } = useLocalization();
  const options = CALCULATION_METHODS.map((value) => ({
    value,
    ...t(`methods.${value}`, { returnObjects: true }),
  }));
  return { label: t('settings.method'), options, ...useSettingValue('method') };
}

export function useAsrChoice(): SelectorProps<Settings['asr']> {
  const { t } = useLocalization();
  const options = ASR_RULES.map((value) => ({ value, ...t(`asrRules.${value}`, { returnObjects: true }) }));
  return { label: t('settings.asr'), options, ...useSettingValue('asr') };
}

export function useUnitChoice(): SelectorProps<Settings['unit']> {
  const { t } = useLocalization();
  const options = DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.units.${value}`) }));
  return { label: t('settings.distance'), options, ...useSettingValue('unit') };
}

export function useLeadTimeChoice(): SelectorProps<Settings['reminder_lead_minutes']> {
  const { t } = useLocalization();
  const options = REMINDER_LEAD_MINUTES.map((value) => ({
    value,
    label:
      value === 0
        ? t('reminders.onTime')
        : t('reminders.before', { duration: t('units.minutes', { count: value }) }),
  }));
  return { label: t('reminders.leadTime'), options, ...useSettingValue('reminder_lead_minutes') };
}
