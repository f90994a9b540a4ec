import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GuidanceView } from '../../compass/GuidanceView';
import { useCompass } from '../../compass/useCompass';
import { useGuidance } from '../../compass/useGuidance';
import { IconTile } from '../../components/IconTile';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { FixNotice } from '../../location/FixNotice';
import { NoLocationMessage } from '../../location/NoLocationMessage';
import { useFirstLocationRequest } from '../../location/useFirstLocationRequest';
import { ExternalMapButton } from '../../records/DirectionButtons';
import type { ScreenProps } from '../../routes';

export function PointTheWayScreen({ route }: ScreenProps<'PointTheWay'>): ReactElement {
  const { t } = useLocalization();
  const destination = route.params;
  const guidance = useGuidance(destination, null);
  const compass = useCompass();
  useFirstLocationRequest();

  return (
    <PushedScreen title={destination.name}>
      {guidance.kind === 'no_position' ? (
        <NoLocationMessage acceptsCity={false} />
      ) : (
        <ScrollBody>
          <Notice icon="walking" tone="blue" message={t('directions.notARoute')} />
          <GuidanceView
            subject="destination"
            guidance={guidance}
            compass={compass}
            renderTargetIcon={(size) => <IconTile icon="map-marker-alt" tone="gold" size={size} isRound />}
          />
          {guidance.kind === 'direction' && <FixNotice />}
          {destination.accessNote && <Notice icon="hiking" message={destination.accessNote} />}
          <View className="flex-row">
            <ExternalMapButton destination={destination} />
          </View>
        </ScrollBody>
      )}
    </PushedScreen>
  );
}
