import { useState, type ReactElement } from 'react';
import { PRAYER_NAMES, type PrayerName } from '../../../core/prayer/prayerTypes';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { Section } from '../../components/Section';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { TimeIcon } from '../../illustrations/TimeIcon';
import { PermissionRationale } from '../../components/overlays/PermissionRationale';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openAppSettings } from '../../store/thunks/linkThunks';
import { requestReminder, setReminder } from '../../store/thunks/reminderThunks';
import { useToday } from '../prayer/useToday';
import { ChoiceRow } from '../settings/ChoiceRow';
import { useLeadTimeChoice } from '../settings/settingChoices';
import { ScheduleNotices } from './ScheduleNotices';
import { useNotificationPermission } from './useNotificationPermission';

export function RemindersScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { location, now, formatPrayerTime } = useToday();
  const { data: permission, refetch: refetchPermission } = useNotificationPermission();
  const enabledPrayers = useAppSelector((state) => state.settings.reminder_prayers);
  // The prayer whose switch waits for the permission.
  const [pendingPrayer, setPendingPrayer] = useState<PrayerName | null>(null);
  const [hasAsked, setHasAsked] = useState(false);
  const isBlocked = permission === 'blocked';
  // Android reports a denial even before its first prompt.
  const isDenied = isBlocked || (permission === 'denied' && (hasAsked || enabledPrayers.length > 0));

  function changeSwitch(prayer: PrayerName, isOn: boolean): void {
    if (isOn && permission !== 'granted') setPendingPrayer(prayer);
    else void dispatch(setReminder(prayer, isOn));
  }

  /** The sheet closes after the answer, because iOS drops a prompt requested while a modal is closing. */
  async function askPermission(): Promise<void> {
    if (isBlocked) await dispatch(openAppSettings());
    else if (pendingPrayer) await dispatch(requestReminder(pendingPrayer, t('reminders.title')));
    setPendingPrayer(null);
    await refetchPermission();
    setHasAsked(true);
  }

  return (
    <PushedScreen title={t('reminders.title')}>
      <ScrollBody>
        {isDenied && (
          <Notice
            icon="bell-slash"
            title={t('reminders.deniedTitle')}
            message={t('reminders.deniedMessage')}
            actions={[{ label: t('common.openSettings'), onPress: () => dispatch(openAppSettings()) }]}
          />
        )}
        <Section title={t('reminders.remindMe')}>
          <RowGroup>
            {PRAYER_NAMES.map((name) => (
              <SwitchRow
                key={name}
                icon={<TimeIcon name={name} />}
                title={t(`times.${name}`)}
                subtitle={formatPrayerTime(name)}
                isOn={enabledPrayers.includes(name)}
                onChange={(isOn) => changeSwitch(name, isOn)}
              />
            ))}
          </RowGroup>
        </Section>
        <RowGroup>
          <ChoiceRow icon="hourglass-half" {...useLeadTimeChoice()} />
        </RowGroup>
        {enabledPrayers.length > 0 && permission === 'granted' && (
          <ScheduleNotices location={location} now={now} />
        )}
      </ScrollBody>
      <Sheet
        isVisible={pendingPrayer !== null}
        title={t('reminders.rationaleTitle')}
        onClose={() => setPendingPrayer(null)}
      >
        <PermissionRationale
          illustration="kaaba"
          message={t(isBlocked ? 'reminders.deniedMessage' : 'reminders.rationaleMessage')}
          mainAction={{
            label: t(isBlocked ? 'common.openSettings' : 'common.continue'),
            onPress: askPermission,
          }}
          alternativeAction={{ label: t('common.notNow'), onPress: () => setPendingPrayer(null) }}
        />
      </Sheet>
    </PushedScreen>
  );
}
