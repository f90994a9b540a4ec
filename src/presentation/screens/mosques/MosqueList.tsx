import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Mosque } from '../../../core/content/contentSchema';
import { sortByDistance, sortMosquesByName } from '../../../core/mosques/mosqueOrder';
import { Icon } from '../../components/Icon';
import { GroupedList } from '../../components/rows/GroupedList';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { FixNotice } from '../../location/FixNotice';
import { useCachedFixLabel } from '../../location/useCachedFixLabel';
import { MosqueRow } from '../../records/RecordRow';
import { useAppSelector } from '../../store/hooks';
import { selectLocationStatus, selectMosques } from '../../store/selectors';
import { useStableOrigin } from './useStableOrigin';

const getMosqueId = (mosque: Mosque): string => mosque.id;
const renderMosque = (mosque: Mosque): ReactElement => <MosqueRow mosque={mosque} />;

/** The brief wait for a fix takes the place of the order's line, so that the rows stay put when the fix arrives. */
function ListStatus({ isByDistance }: { isByDistance: boolean }): ReactElement {
  const { t } = useLocalization();
  const isWaiting = useAppSelector(selectLocationStatus) === 'waiting';
  const waitingText = useCachedFixLabel() ?? t('location.status.waiting.title');
  const orderText = t(isByDistance ? 'mosques.byDistance' : 'mosques.byName');
  return (
    <View className="gap-2 pb-2">
      {!isWaiting && <FixNotice />}
      <View className="flex-row items-center gap-2 px-1">
        <Icon name={isByDistance ? 'location-arrow' : 'sort-amount-down-alt'} size={12} color="primary" />
        <Text variant="label" color="secondary" className="shrink">
          {isWaiting ? waitingText : orderText}
        </Text>
      </View>
    </View>
  );
}

export function MosqueList(): ReactElement {
  const { language } = useLocalization();
  const mosques = useAppSelector(selectMosques);
  const { origin, touchHandlers, handleScroll } = useStableOrigin(
    useAppSelector((state) => state.location.throttledFix),
  );
  const sections = useMemo(
    () => [
      {
        items: origin
          ? sortByDistance(mosques, origin).map(({ record }) => record)
          : sortMosquesByName(mosques, language),
      },
    ],
    [mosques, origin, language],
  );

  return (
    <View className="flex-1" {...touchHandlers}>
      <GroupedList
        sections={sections}
        getKey={getMosqueId}
        renderRow={renderMosque}
        header={<ListStatus isByDistance={origin !== null} />}
        onScroll={handleScroll}
      />
    </View>
  );
}
