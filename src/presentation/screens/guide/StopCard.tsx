import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { EventSummary } from '../../../core/content/contentSchema';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { CONTENT_CLASS_NAME } from '../../components/layout/contentWidth';
import { Text } from '../../components/Text';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { PlaceLine } from '../../records/PlaceLine';
import { useAppNavigation } from '../../routes';

interface StopCardProps {
  event: EventSummary;
  index: number;
  stopCount: number;
  onSelect(index: number): void;
}

export function StopCard({ event, index, stopCount, onSelect }: StopCardProps): ReactElement {
  const { t, selectText, joinPhrases } = useLocalization();
  const navigation = useAppNavigation();
  return (
    <View className="max-h-[55%] border-t border-border bg-card">
      <ScrollView contentContainerClassName={`${CONTENT_CLASS_NAME} gap-2.5 px-4 py-3`}>
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: stopCount }, (_, stopIndex) => (
            <View
              key={stopIndex}
              className={`h-1 flex-1 rounded-full ${stopIndex <= index ? 'bg-primary' : 'bg-border'}`}
            />
          ))}
        </View>
        <View accessible aria-live="polite">
          <Text variant="caption" isStrong color="primary">
            {joinPhrases(
              t('journeys.stopPosition', { position: index + 1, total: stopCount }),
              selectText(event.greg_text, event.greg_text_ar),
            )}
          </Text>
          <Text role="heading" variant="heading">
            {selectText(event.title_en, event.title_ar)}
          </Text>
          <PlaceLine text={selectText(event.place_name, event.place_name_ar)} />
        </View>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon="chevron-left"
            surface="card"
            label={t('journeys.previousStop')}
            isDisabled={index === 0}
            onPress={() => onSelect(index - 1)}
          />
          <View className="flex-1">
            <Button
              variant="tinted"
              icon="book-open"
              label={t('journeys.readEvent')}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            />
          </View>
          <IconButton
            icon="chevron-right"
            surface="card"
            label={t('journeys.nextStop')}
            isDisabled={index === stopCount - 1}
            onPress={() => onSelect(index + 1)}
          />
        </View>
        <Text variant="caption" color="secondary" isCentered>
          {t('journeys.schematic')}
        </Text>
      </ScrollView>
    </View>
  );
}
