import type { ReactElement } from 'react';
import { Spinner } from '../components/Spinner';
import { FullStateMessage } from '../components/StateMessage';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useChooseCityAction, useLocationPrompt } from './useLocationPrompt';

/** Fills a screen that cannot work without a position. */
export function NoLocationMessage({ acceptsCity = true }: { acceptsCity?: boolean }): ReactElement | null {
  const { t } = useLocalization();
  const prompt = useLocationPrompt();
  const chooseCityAction = useChooseCityAction();
  if (!prompt) return null;

  const { status, icon, title, message, actions } = prompt;
  const actionsWithCity =
    status === 'not_asked' ? [...actions, chooseCityAction] : [chooseCityAction, ...actions];
  return (
    <FullStateMessage
      icon={status === 'waiting' ? <Spinner /> : icon}
      title={title}
      message={acceptsCity ? `${message} ${t('location.cityAlternative')}` : message}
      actions={acceptsCity ? actionsWithCity : actions}
    />
  );
}
