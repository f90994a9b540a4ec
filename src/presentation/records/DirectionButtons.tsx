import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { useLocalization } from '../i18n/LocalizationProvider';
import type { Destination } from '../routes';
import { useAppDispatch } from '../store/hooks';
import { openExternalMap } from '../store/thunks/linkThunks';
import { usePointTheWayAction } from './destinations';

export function ExternalMapButton({ destination }: { destination: Destination }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  return (
    <Button
      isFlexible
      variant="tinted"
      icon="directions"
      label={t('directions.openExternal')}
      onPress={() => void dispatch(openExternalMap(destination))}
    />
  );
}

export function DirectionButtons({ destination }: { destination: Destination }): ReactElement {
  const pointTheWayAction = usePointTheWayAction(destination);
  return (
    <View className="flex-row flex-wrap gap-2">
      {pointTheWayAction && <Button isFlexible {...pointTheWayAction} />}
      <ExternalMapButton destination={destination} />
    </View>
  );
}
