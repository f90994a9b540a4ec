import type { ReactElement } from 'react';
import { Notice } from '../components/Notice';
import { useCachedFixLabel } from './useCachedFixLabel';
import { useChooseCityAction, useLocationPrompt } from './useLocationPrompt';

/** Says why the phone's position is missing, cached or approximate. Draws nothing for a precise live fix. */
export function FixNotice({ offersCity = false }: { offersCity?: boolean }): ReactElement | null {
  const prompt = useLocationPrompt();
  const cachedLabel = useCachedFixLabel();
  const chooseCityAction = useChooseCityAction();
  if (!prompt) return null;

  const { status, icon, title, message } = prompt;
  const actions = offersCity && status !== 'waiting' ? [...prompt.actions, chooseCityAction] : prompt.actions;
  return cachedLabel ? (
    <Notice tone="secondary" icon="history" title={cachedLabel} message={title} actions={actions} />
  ) : (
    <Notice tone="secondary" icon={icon} title={title} message={message} actions={actions} />
  );
}
