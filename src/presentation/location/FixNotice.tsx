import type { ReactElement } from 'react';
import { computeAge } from '../../core/format/duration';
import { MINUTE_MS } from '../../core/time/duration';
import { Notice } from '../components/Notice';
import { useNow } from '../hooks/useNow';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppSelector } from '../store/hooks';
import { useChooseCityAction, useLocationPrompt } from './useLocationPrompt';

/** Says why the phone's position is missing, cached or approximate. Draws nothing for a precise live fix. */
export function FixNotice({ offersCity = false }: { offersCity?: boolean }): ReactElement | null {
  const { t } = useLocalization();
  const now = useNow(MINUTE_MS);
  const prompt = useLocationPrompt();
  const chooseCityAction = useChooseCityAction();
  const fix = useAppSelector((state) => state.location.throttledFix);
  if (!prompt) return null;

  const { status, icon, title, message } = prompt;
  const isWaiting = status === 'waiting';
  const actions = offersCity && !isWaiting ? [...prompt.actions, chooseCityAction] : prompt.actions;
  if (fix?.source !== 'cached')
    return <Notice tone="secondary" icon={icon} title={title} message={message} actions={actions} />;

  const { unit, count } = computeAge(now.getTime() - fix.captured_at);
  const cachedTitle =
    count === 0 ? t('location.cachedJustNow') : t('location.cached', { age: t(`units.${unit}`, { count }) });
  return <Notice tone="secondary" icon="history" title={cachedTitle} message={title} actions={actions} />;
}
