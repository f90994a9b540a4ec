import type { LocationStatus } from '../../domain/locationStatus';
import type { Action } from '../components/Button';
import type { IconName } from '../components/Icon';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { restartWatch } from '../store/locationSlice';
import { selectLocationStatus } from '../store/selectors';
import { openAppSettings } from '../store/thunks/linkThunks';
import { openLocationSheet } from '../store/uiSlice';

export interface LocationPrompt {
  status: Exclude<LocationStatus, 'live'>;
  icon: IconName;
  title: string;
  message: string;
  /** What may get a better position from the phone. Empty while waiting. */
  actions: Action[];
}

/** Describes why the phone gives no precise live position. Null when it does. */
export function useLocationPrompt(): LocationPrompt | null {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const status = useAppSelector(selectLocationStatus);
  if (status === 'live') return null;

  const askAction = {
    label: t('location.useMyLocation'),
    onPress: () => dispatch(openLocationSheet('rationale')),
  };
  const settingsAction = { label: t('common.openSettings'), onPress: () => dispatch(openAppSettings()) };
  const retryAction = { label: t('common.retry'), onPress: () => dispatch(restartWatch()) };
  const prompts = {
    not_asked: { icon: 'location-arrow', actions: [askAction] },
    denied: { icon: 'map-marked-alt', actions: [askAction] },
    blocked: { icon: 'map-marked-alt', actions: [settingsAction] },
    services_off: { icon: 'power-off', actions: [retryAction] },
    waiting: { icon: 'satellite', actions: [] },
    timed_out: { icon: 'satellite', actions: [retryAction] },
    approximate: { icon: 'bullseye', actions: [settingsAction] },
  };
  return {
    ...prompts[status],
    status,
    title: t(`location.status.${status}.title`),
    message: t(`location.status.${status}.message`),
  };
}

export function useChooseCityAction(): Action {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  return { label: t('location.chooseCity'), onPress: () => dispatch(openLocationSheet('cities')) };
}
