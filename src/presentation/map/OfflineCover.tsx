import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../components/Button';
import { FullStateMessage } from '../components/StateMessage';
import { Text } from '../components/Text';
import { useIsOnline } from '../hooks/useDeviceState';
import { useLocalization } from '../i18n/LocalizationProvider';
import { usePointTheWayAction } from '../records/destinations';
import type { Destination } from '../routes';

interface OfflineCoverProps extends PropsWithChildren {
  /** The map's one target, if it has one: the compass needs no tiles. */
  destination: Destination | null;
  /** Omitted by a small map, which gets a compact panel. */
  onShowList?(): void;
}

/** The app cannot tell whether the platform has cached tiles, so the map stays mounted under this panel. */
export function OfflineCover({ destination, onShowList, children }: OfflineCoverProps): ReactElement {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  const [isDismissed, setIsDismissed] = useState(false);
  const isCovered = !isOnline && !isDismissed;
  const isCompact = !onShowList;
  const actions = [
    onShowList && { label: t('map.showList'), onPress: onShowList },
    usePointTheWayAction(destination),
    { label: t('map.showSaved'), onPress: () => setIsDismissed(true) },
  ].filter((action): action is Action => Boolean(action));

  return (
    <View className={isCompact ? 'min-h-40' : 'flex-1'}>
      <View aria-hidden={isCovered} className={`absolute inset-0 ${isCovered ? 'invisible' : 'visible'}`}>
        {children}
      </View>
      {isCovered && isCompact && (
        <View className="grow items-center justify-center gap-1 bg-muted p-3">
          <Text isStrong isCentered>
            {t('map.offlineTitle')}
          </Text>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="plain" />
          ))}
        </View>
      )}
      {isCovered && !isCompact && (
        <View className="flex-1 bg-background">
          <FullStateMessage
            icon="map"
            tone="gold"
            title={t('map.offlineTitle')}
            message={t('map.offlineMessage')}
            actions={actions}
          />
        </View>
      )}
    </View>
  );
}
