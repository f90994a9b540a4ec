import type { ReactElement } from 'react';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { openTabList, useAppNavigation } from '../../routes';
import { FullStateMessage } from '../StateMessage';
import { PushedScreen } from './PushedScreen';

/** Shown for an unknown id in a link, and for a record that a content update deleted. */
export function MissingRecordScreen({
  kind,
}: {
  kind: 'event' | 'mosque' | 'site' | 'journey';
}): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const tab = kind === 'mosque' ? 'mosques' : 'biography';
  return (
    <PushedScreen title={t('missing.barTitle')}>
      <FullStateMessage
        icon="map-signs"
        tone="gold"
        title={t(`missing.${kind}`)}
        message={t('missing.message')}
        actions={[{ label: t(`common.browse.${tab}`), onPress: () => openTabList(navigation, tab) }]}
      />
    </PushedScreen>
  );
}
