import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '../../core/geo/coordinates';
import { Text } from '../components/Text';
import { useDistance } from '../hooks/useDistance';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useAppSelector } from '../store/hooks';
import { PlaceLine } from './PlaceLine';

interface DetailHeadingProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  placeName?: string;
  /** Null where no distance may be shown. */
  coordinates: Coordinates | null;
  isApproximate?: boolean;
}

/** The children are badges, drawn above the title. */
export function DetailHeading({
  title,
  subtitle,
  placeName,
  coordinates,
  isApproximate,
  children,
}: DetailHeadingProps): ReactElement {
  const { t, joinPhrases } = useLocalization();
  const distance = useDistance(coordinates, isApproximate);
  const isCached = useAppSelector((state) => state.location.throttledFix?.source === 'cached');
  const placeText = joinPhrases(
    placeName,
    distance && t(isCached ? 'location.awayFromCached' : 'location.away', { distance }),
  );
  return (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap gap-2 pb-1">{children}</View>
      <Text role="heading" variant="largeTitle" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="label" color="secondary">
          {subtitle}
        </Text>
      ) : null}
      {placeText ? <PlaceLine text={placeText} /> : null}
    </View>
  );
}
