import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getSuggestedCities, searchCities } from '../../core/cities/citySearch';
import { Icon } from '../components/Icon';
import { SearchField } from '../components/inputs/SearchField';
import { SheetBody } from '../components/overlays/Sheet';
import { LinkRow } from '../components/rows/LinkRow';
import { RowGroup } from '../components/rows/RowGroup';
import { Section } from '../components/Section';
import { StateMessage } from '../components/StateMessage';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useDependencies } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { chooseCity, switchToPhoneLocation } from '../store/thunks/locationThunks';

const MAX_RESULT_COUNT = 20;

export function CityPicker(): ReactElement {
  const dispatch = useAppDispatch();
  const { t, selectText, joinPhrases } = useLocalization();
  const { loadCityTable } = useDependencies();
  const isUsingPhone = useAppSelector(
    (state) => !state.settings.manual_location && state.location.access?.permission === 'granted',
  );
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const cities = useMemo(
    () =>
      isSearching
        ? searchCities(loadCityTable(), query, MAX_RESULT_COUNT)
        : getSuggestedCities(loadCityTable()),
    [isSearching, query, loadCityTable],
  );

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField label={t('location.searchCities')} value={query} onChange={setQuery} />
      </View>
      <SheetBody>
        {!isSearching && (
          <RowGroup>
            <LinkRow
              icon="location-arrow"
              title={t('location.phoneLocation')}
              subtitle={t(isUsingPhone ? 'location.inUse' : 'location.phoneLocationHint')}
              trailing={isUsingPhone ? <Icon name="check-circle" size={20} color="primary" /> : undefined}
              onPress={() => dispatch(switchToPhoneLocation())}
            />
          </RowGroup>
        )}
        {cities.length === 0 ? (
          <View className="pt-6">
            <StateMessage
              icon="search"
              tone="secondary"
              title={t('search.emptyTitle')}
              message={t('location.noCityMessage')}
            />
          </View>
        ) : (
          <Section title={t(isSearching ? 'location.matchingCities' : 'location.suggestedCities')}>
            <RowGroup>
              {cities.map((city) => (
                <LinkRow
                  key={city.id}
                  icon="city"
                  tone="secondary"
                  title={selectText(city.name_en, city.name_ar)}
                  subtitle={joinPhrases(
                    selectText(city.region, undefined),
                    selectText(city.country_en, city.country_ar),
                  )}
                  onPress={() => dispatch(chooseCity(city))}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </SheetBody>
    </>
  );
}
