import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { JourneyWithStops } from '../../../core/content/siteRules';
import { Badge } from '../../components/Badge';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { Landscape } from '../../illustrations/Landscape';
import { useAppNavigation } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectJourneys } from '../../store/selectors';

function JourneyCard({ journey }: { journey: JourneyWithStops }): ReactElement {
  const { t, selectText } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Journey', { journeyId: journey.id })}
      className="overflow-hidden rounded-3xl border border-border bg-card active:opacity-70"
    >
      <View className="h-28 justify-end overflow-hidden">
        <View className="-mb-3">
          <Landscape illustration={journey.illustration ?? 'desert_road'} height={160} />
        </View>
        <View className="absolute start-3 top-3">
          <Badge icon="route" tone="gold" label={t('journeys.stopCount', { count: journey.stops.length })} />
        </View>
      </View>
      <View className="gap-1 p-4">
        <Text variant="heading">{selectText(journey.title_en, journey.title_ar)}</Text>
        <Text variant="label" color="secondary">
          {selectText(journey.summary_en, journey.summary_ar)}
        </Text>
      </View>
    </Pressable>
  );
}

export function JourneysScreen(): ReactElement {
  const { t } = useLocalization();
  const journeys = useAppSelector(selectJourneys);
  return (
    <PushedScreen title={t('journeys.title')}>
      <ScrollBody>
        {journeys.map((journey) => (
          <JourneyCard key={journey.id} journey={journey} />
        ))}
      </ScrollBody>
    </PushedScreen>
  );
}
