import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, type Action } from '../components/Button';
import { FullStateMessage } from '../components/StateMessage';
import { Text } from '../components/Text';
import { useIsOnline } from '../hooks/useDeviceState';
import { useLocalization } from '../i18n/LocalizationProvider';

interface OfflineCoverProps extends PropsWithChildren {
  /** What works without tiles. */
  alternatives: Action[];
  isCompact?: boolean;
}

/** The app cannot tell whether the platform has cached tiles, so the map stays mounted under this panel. */
export function OfflineCover({ alternatives, isCompact = false, children }: OfflineCoverProps): ReactElement {
  const { t } = useLocalization();
  const isOnline = useIsOnline();
  const [isDismissed, setIsDismissed] = useState(false);
  const isCovered = !isOnline && !isDismissed;
  const actions = [...alternatives, { label: t('map.showSaved'), onPress: () => setIsDismissed(true) }];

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
