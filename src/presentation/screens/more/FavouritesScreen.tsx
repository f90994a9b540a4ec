import { useMemo, type ReactElement } from 'react';
import { TARGET_TYPES } from '../../../core/content/contentSchema';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { GroupedList } from '../../components/rows/GroupedList';
import { FullStateMessage } from '../../components/StateMessage';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { RecordRow } from '../../records/RecordRow';
import { openTabList, useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { getTargetKey, selectRecordResolver } from '../../store/selectors';

export function FavouritesScreen(): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const favourites = useAppSelector((state) => state.userData.favourites);
  const resolveRecords = useAppSelector(selectRecordResolver);
  const sections = useMemo(
    () =>
      TARGET_TYPES.map((type) => ({
        title: t(`search.segments.${type}`),
        items: resolveRecords(favourites.filter((favourite) => favourite.target_type === type)),
      })),
    [favourites, resolveRecords, t],
  );

  return (
    <PushedScreen title={t('favourites.title')}>
      {sections.every((section) => section.items.length === 0) ? (
        <FullStateMessage
          icon="star"
          tone="gold"
          title={t('favourites.emptyTitle')}
          message={t('favourites.emptyMessage')}
          actions={[
            { label: t('common.browse.biography'), onPress: () => openTabList(navigation, 'biography') },
          ]}
        />
      ) : (
        <GroupedList
          sections={sections}
          getKey={getTargetKey}
          renderRow={(record) => <RecordRow record={record} hasStar />}
        />
      )}
    </PushedScreen>
  );
}
