import { useMemo, useState, type ReactElement } from 'react';
import { isInMakkahArea } from '../../../core/content/siteRules';
import { fitRegion, MAKKAH_REGION } from '../../../core/geo/mapRegion';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useFirstLocationRequest } from '../../location/useFirstLocationRequest';
import { ContentMap } from '../../map/ContentMap';
import { createMosquePin } from '../../map/mapPins';
import type { ScreenProps } from '../../routes';
import { BrowseScreen } from '../../search/BrowseScreen';
import { useAppSelector } from '../../store/hooks';
import { selectMosques } from '../../store/selectors';
import { MosqueList } from './MosqueList';

function MosqueMap({ onShowList }: { onShowList(): void }): ReactElement {
  const localization = useLocalization();
  const mosques = useAppSelector(selectMosques);
  const fix = useAppSelector((state) => state.location.throttledFix);
  const pins = useMemo(
    () => mosques.map((mosque) => createMosquePin(mosque, localization)),
    [mosques, localization],
  );
  // Chosen once, so that a later fix does not move the map under the user.
  const [region] = useState(() => (fix && isInMakkahArea(fix) ? fitRegion([fix]) : MAKKAH_REGION));
  return <ContentMap pins={pins} region={region} onShowList={onShowList} />;
}

export function MosquesScreen({ route }: ScreenProps<'Home'>): ReactElement {
  const { t } = useLocalization();
  useFirstLocationRequest();
  return (
    <BrowseScreen
      route={route}
      title={t('tabs.mosques')}
      searchLabel={t('mosques.searchLabel')}
      list={<MosqueList />}
      renderMap={(onShowList) => <MosqueMap onShowList={onShowList} />}
    />
  );
}
