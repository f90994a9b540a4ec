import { useCallback, useEffect, useState } from 'react';
import { useFrameCallback, useSharedValue, type FrameInfo, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'react-redux';
import type { Coordinates } from '../../core/geo/coordinates';
import { getCompassStatus, type CompassStatus } from '../../core/qibla/compassStatus';
import {
  advanceHeadingVector,
  createHeadingVector,
  getHeadingDegrees,
} from '../../core/qibla/headingSmoothing';
import { useIsScreenActive } from '../hooks/useDeviceState';
import { useDependencies } from '../services';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

/** Samples reach React only at this interval; the dial follows them on the UI thread. */
const READING_INTERVAL_MS = 300;

export interface Compass {
  status: CompassStatus;
  /** The latest heading in whole degrees, for text. Null without a sample. */
  headingDegrees: number | null;
  /** The smoothed heading, for the dial. */
  animatedHeading: SharedValue<number>;
}

function selectDeclinationCoordinates({ location, settings }: RootState): Coordinates | null {
  return location.latestFix?.source === 'gps'
    ? location.latestFix
    : (settings.manual_location ?? location.latestFix);
}

function useSmoothedHeading(sampleDegrees: SharedValue<number>, isActive: boolean): SharedValue<number> {
  const vector = useSharedValue(createHeadingVector(0));
  const smoothedDegrees = useSharedValue(0);
  // A new function would register again on each render, and skip a frame.
  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      vector.set(advanceHeadingVector(vector.get(), sampleDegrees.get(), timeSincePreviousFrame ?? 0));
      smoothedDegrees.set(getHeadingDegrees(vector.get()));
    },
    [vector, sampleDegrees, smoothedDegrees],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
  return smoothedDegrees;
}

export function useCompass(): Compass {
  const { heading, clock } = useDependencies();
  const store = useStore<RootState>();
  const isActive = useIsScreenActive();
  const hasLocationPermission = useAppSelector((state) => state.location.access?.permission === 'granted');
  const [status, setStatus] = useState<CompassStatus>('starting');
  const [headingDegrees, setHeadingDegrees] = useState<number | null>(null);
  const sampleDegrees = useSharedValue(0);

  useEffect(() => {
    if (!isActive) return;
    const getTimeMs = (): number => clock.getNow().getTime();
    const startedAtMs = getTimeMs();
    let latestDegrees: number | null = null;
    let hasAccurateSample = false;
    let lowAccuracySinceMs: number | null = null;

    const getCoordinates = (): Coordinates | null => selectDeclinationCoordinates(store.getState());
    const unsubscribe = heading.watchHeading({ hasLocationPermission, getCoordinates }, (sample) => {
      latestDegrees = sample.degrees;
      hasAccurateSample ||= sample.isAccurate;
      lowAccuracySinceMs = sample.isAccurate ? null : (lowAccuracySinceMs ?? getTimeMs());
      sampleDegrees.set(sample.degrees);
    });
    const timer = setInterval(() => {
      if (latestDegrees === null) sampleDegrees.set(0);
      setStatus(
        getCompassStatus(
          { startedAtMs, hasSample: latestDegrees !== null, hasAccurateSample, lowAccuracySinceMs },
          getTimeMs(),
        ),
      );
      setHeadingDegrees(latestDegrees === null ? null : Math.round(latestDegrees));
    }, READING_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [heading, clock, store, isActive, hasLocationPermission, sampleDegrees]);

  return { status, headingDegrees, animatedHeading: useSmoothedHeading(sampleDegrees, isActive) };
}
