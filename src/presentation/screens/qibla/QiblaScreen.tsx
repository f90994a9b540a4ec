import type { ReactElement } from 'react';
import { KAABA_COORDINATES } from '../../../core/geo/coordinates';
import { GuidanceView } from '../../compass/GuidanceView';
import { useCompass } from '../../compass/useCompass';
import { useGuidance } from '../../compass/useGuidance';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TabScreen } from '../../components/layout/TabScreen';
import { Notice } from '../../components/Notice';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { KaabaIcon } from '../../illustrations/KaabaShape';
import { FixNotice } from '../../location/FixNotice';
import { LocationPill } from '../../location/LocationPill';
import { NoLocationMessage } from '../../location/NoLocationMessage';
import { TravelNotice } from '../../location/TravelNotice';
import { useFirstLocationRequest } from '../../location/useFirstLocationRequest';

export function QiblaScreen(): ReactElement {
  const { t } = useLocalization();
  const location = useActiveLocation();
  const manualCity = location?.source === 'manual' ? location : null;
  const guidance = useGuidance(KAABA_COORDINATES, manualCity);
  // The sensor starts before a position is known, since a fix can take 20 s indoors.
  const compass = useCompass();
  useFirstLocationRequest(!manualCity);
  const source = guidance.kind === 'direction' ? guidance.source : null;

  return (
    <TabScreen title={t('tabs.qibla')} accessory={location && <LocationPill location={location} />}>
      {!location || guidance.kind === 'no_position' ? (
        <NoLocationMessage />
      ) : (
        <ScrollBody>
          <TravelNotice location={location} />
          <GuidanceView
            subject="qibla"
            guidance={guidance}
            compass={compass}
            renderTargetIcon={(size) => <KaabaIcon size={size} />}
          />
          {manualCity && source && source !== 'manual' && (
            <Notice tone="secondary" message={t('compass.qibla.usingOwnPosition')} />
          )}
          {(source === 'cached' || source === 'gps') && <FixNotice offersCity />}
        </ScrollBody>
      )}
    </TabScreen>
  );
}
