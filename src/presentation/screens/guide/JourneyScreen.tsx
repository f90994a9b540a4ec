import { useMemo, useState, type ReactElement } from 'react';
import type { JourneyWithStops } from '../../../core/content/siteRules';
import { centerRegion, fitRegion, type MapRegion } from '../../../core/geo/mapRegion';
import type { Coordinates } from '../../../core/geo/coordinates';
import { sortByDistance } from '../../../core/mosques/mosqueOrder';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { PushedScreen } from '../../components/layout/PushedScreen';
import { Sheet, SheetBody } from '../../components/overlays/Sheet';
import { LinkRow } from '../../components/rows/LinkRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { ContentMap } from '../../map/ContentMap';
import { createEventPin } from '../../map/mapPins';
import type { MapPin } from '../../map/mapTypes';
import { PinMarker } from '../../map/markers';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectJourneys } from '../../store/selectors';
import { StopCard } from './StopCard';

/** Centres the stop, with the nearer of its neighbours in view. */
function fitStopRegion(stops: Coordinates[], index: number): MapRegion {
  const stop = stops[index];
  if (!stop) return fitRegion(stops);
  const neighbours = stops.filter((_, stopIndex) => Math.abs(stopIndex - index) === 1);
  return centerRegion(
    stop,
    sortByDistance(neighbours, stop)
      .slice(0, 1)
      .map(({ record }) => record),
  );
}

function JourneyMap({ journey }: { journey: JourneyWithStops }): ReactElement {
  const localization = useLocalization();
  const { stops } = journey;
  // Null shows the whole journey, until the user picks a stop.
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isListVisible, setIsListVisible] = useState(false);
  const index = Math.min(selectedIndex ?? 0, stops.length - 1);
  const stop = stops[index];

  const pins = useMemo(
    () =>
      stops.map((event, stopIndex): MapPin => ({
        ...createEventPin(event, localization),
        badge: localization.formatNumber(stopIndex + 1),
        tone: stopIndex === index ? 'gold' : 'primary',
      })),
    [stops, index, localization],
  );
  const region = useMemo(
    () => (selectedIndex === null ? fitRegion(stops) : fitStopRegion(stops, index)),
    [stops, index, selectedIndex],
  );

  function selectPin(pin: MapPin): void {
    setIsListVisible(false);
    setSelectedIndex(pins.findIndex(({ id }) => id === pin.id));
  }

  const title = localization.selectText(journey.title_en, journey.title_ar);
  return (
    <PushedScreen title={title}>
      <ContentMap
        pins={pins}
        route={stops}
        region={region}
        selectedPinId={pins[index]?.id}
        onPinPress={selectPin}
        onShowList={() => setIsListVisible(true)}
      />
      {stop && <StopCard event={stop} index={index} stopCount={stops.length} onSelect={setSelectedIndex} />}
      <Sheet isVisible={isListVisible} title={title} onClose={() => setIsListVisible(false)}>
        <SheetBody>
          <RowGroup>
            {pins.map((pin) => (
              <LinkRow
                key={pin.id}
                icon={<PinMarker pin={pin} />}
                title={pin.title}
                subtitle={pin.subtitle}
                onPress={() => selectPin(pin)}
              />
            ))}
          </RowGroup>
        </SheetBody>
      </Sheet>
    </PushedScreen>
  );
}

export function JourneyScreen({ route }: ScreenProps<'Journey'>): ReactElement {
  const journey = useAppSelector((state) =>
    selectJourneys(state).find(({ id }) => id === route.params.journeyId),
  );
  return journey ? <JourneyMap journey={journey} /> : <MissingRecordScreen kind="journey" />;
}
