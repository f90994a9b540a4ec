import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { SearchField } from '../components/inputs/SearchField';
import { CONTENT_CLASS_NAME } from '../components/layout/contentWidth';
import { TabScreen } from '../components/layout/TabScreen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppNavigation, type ScreenProps, type ViewMode } from '../routes';
import { SearchResults } from './SearchResults';
import { useContentSearch } from './useContentSearch';

interface BrowseScreenProps extends ScreenProps<'Home'> {
  title: string;
  searchLabel: string;
  filter?: ReactElement;
  list: ReactElement;
  renderMap(onShowList: () => void): ReactElement;
}

/** A tab with a list, a map and a search field. Search results take the place of either. */
export function BrowseScreen({
  route,
  title,
  searchLabel,
  filter,
  list,
  renderMap,
}: BrowseScreenProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useAppNavigation();
  const viewMode = route.params?.viewMode ?? 'list';
  const [typedQuery, setTypedQuery] = useState('');
  const search = useContentSearch(typedQuery);
  const isSearching = search.query !== '';
  const isListShown = !isSearching && viewMode === 'list';

  function setViewMode(nextViewMode: ViewMode): void {
    Keyboard.dismiss();
    navigation.setParams({ viewMode: nextViewMode });
  }
  const showList = (): void => setViewMode('list');

  const toggle = (
    <SegmentedControl<ViewMode>
      label={t('map.viewLabel')}
      options={[
        { value: 'list', icon: 'list-ul', label: t('map.list') },
        { value: 'map', icon: 'map', label: t('map.map') },
      ]}
      value={viewMode}
      onChange={setViewMode}
    />
  );
  return (
    <TabScreen title={title} accessory={toggle}>
      <View className={`${CONTENT_CLASS_NAME} px-4 pb-1.5`}>
        <SearchField label={searchLabel} value={typedQuery} onChange={setTypedQuery} />
      </View>
      {!isSearching && <View className={CONTENT_CLASS_NAME}>{filter}</View>}
      <View className="flex-1">
        {/* The list stays mounted, so that it keeps its scroll position. */}
        <View
          aria-hidden={!isListShown}
          className={`absolute inset-0 ${isListShown ? 'pointer-events-auto visible' : 'pointer-events-none invisible'}`}
        >
          {list}
        </View>
        {isSearching && <SearchResults search={search} viewMode={viewMode} onShowList={showList} />}
        {!isSearching && viewMode === 'map' && renderMap(showList)}
      </View>
    </TabScreen>
  );
}
