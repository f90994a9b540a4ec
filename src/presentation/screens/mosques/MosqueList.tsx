import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Mosque } from '../../../core/content/contentSchema';
import { sortByDistance, sortMosquesByName } from '../../../core/mosques/mosqueOrder';
import { Icon } from '../../components/Icon';
import { GroupedList } from '../../components/rows/GroupedList';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { FixNotice } from '../../location/FixNotice';
import { MosqueRow } from '../../records/RecordRow';
import { useAppSelector } from '../../store/hooks';
import { selectMosques } from '../../store/selectors';
import { useStableOrigin } from './useStableOrigin';

const getMosqueId = (mosque: Mosque): string => mosque.id;
const renderMosque = (mosque: Mosque): ReactElement => <MosqueRow mosque={mosque} />;

export function MosqueList(): ReactElement {
  const { t, language } = useLocalization();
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

  const header = (
    <View className="gap-2 pb-2">
      <FixNotice />
      <View className="flex-row items-center gap-2 px-1">
        <Icon name={origin ? 'location-arrow' : 'sort-amount-down-alt'} size={12} color="primary" />
        <Text variant="label" color="secondary" className="shrink">
          {t(origin ? 'mosques.byDistance' : 'mosques.byName')}
        </Text>
      </View>
    </View>
  );
  return (
    <View className="flex-1" {...touchHandlers}>
      <GroupedList
        sections={sections}
        getKey={getMosqueId}
        renderRow={renderMosque}
        header={header}
        onScroll={handleScroll}
      />
    </View>
  );
}
