import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewProps } from 'react-native';
import type { Coordinates } from '../../../core/geo/coordinates';

const TOP_TOLERANCE = 24;

interface StableOrigin {
  origin: Coordinates | null;
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Returns the position to sort by. It follows `fix` only while the list is untouched and at its top. */
export function useStableOrigin(fix: Coordinates | null): StableOrigin {
  const [origin, setOrigin] = useState(fix);
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  // After a denial, an order by distance would still reveal the deleted position.
  const canReorder = fix === null || (!isTouched && !isScrolled);
  if (origin !== fix && canReorder) setOrigin(fix);
  return {
    origin,
    touchHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
    },
    handleScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_TOLERANCE),
  };
}
