import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { computeTurnInstruction, isHeadingAligned, roundBearing } from '../../core/qibla/alignment';
import type { DirectionGuidance } from '../../core/qibla/guidance';
import { Badge } from '../components/Badge';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { useLocalization } from '../i18n/LocalizationProvider';
import { FigureEight } from '../illustrations/FigureEight';
import { useDependencies } from '../services';
import { CompassDial } from './CompassDial';
import type { Compass } from './useCompass';

/** Selects the wording: the qibla, or a site or mosque. */
export type CompassSubject = 'qibla' | 'destination';

const STATUS_TONES = {
  starting: 'secondary',
  unavailable: 'secondary',
  calibrating: 'gold',
  accurate: 'primary',
} as const;

interface DirectionViewProps {
  subject: CompassSubject;
  guidance: DirectionGuidance;
  compass: Compass;
  targetIcon: ReactElement;
}

function useIsOnBearing(headingDegrees: number | null, bearingDegrees: number): boolean {
  const [wasOnBearing, setWasOnBearing] = useState(false);
  const isOnBearing =
    headingDegrees !== null && isHeadingAligned(headingDegrees, bearingDegrees, wasOnBearing);
  if (isOnBearing !== wasOnBearing) setWasOnBearing(isOnBearing);
  return isOnBearing;
}

function Measurement({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View
      accessible
      className="min-w-[45%] grow items-center rounded-2xl border border-border bg-card px-2 py-2.5"
    >
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="secondary" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function DirectionView({ subject, guidance, compass, targetIcon }: DirectionViewProps): ReactElement {
  const { t, formatLongDistance } = useLocalization();
  const { haptics } = useDependencies();
  const { status, headingDegrees } = compass;
  const isOnBearing = useIsOnBearing(headingDegrees, guidance.bearingDegrees);
  const isAligned = isOnBearing && guidance.canConfirmAlignment && status === 'accurate';
  const bearingText = t('compass.degrees', { degrees: roundBearing(guidance.bearingDegrees) });

  useEffect(() => {
    if (isAligned) haptics.playSuccess();
  }, [isAligned, haptics]);

  function describeInstruction(): string {
    if (headingDegrees === null) return t('compass.fromNorth', { bearing: bearingText });
    if (isOnBearing) return isAligned ? t(`compass.${subject}.aligned`) : t('compass.roughlyAligned');
    const { direction, degrees } = computeTurnInstruction(headingDegrees, guidance.bearingDegrees);
    return t(`compass.turn.${direction}`, { degrees });
  }

  return (
    <View className="grow justify-center gap-3">
      <View>
        <Text role="heading" variant="title" color={isAligned ? 'primary' : 'text'} isCentered>
          {describeInstruction()}
        </Text>
        <Text variant="label" color="secondary" isCentered>
          {t(`compass.hints.${status}`)}
        </Text>
      </View>
      {status === 'calibrating' && (
        <Notice
          icon={<FigureEight />}
          title={t('compass.calibrateTitle')}
          message={t('compass.calibrateMessage')}
        />
      )}
      <CompassDial
        guidance={guidance}
        heading={compass.animatedHeading}
        hasCaret={headingDegrees !== null}
        isAligned={isAligned}
        targetIcon={targetIcon}
        label={t('compass.dialLabel', { bearing: bearingText })}
      />
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Measurement value={bearingText} label={t('compass.bearingLabel')} />
        <Measurement
          value={formatLongDistance(guidance.distanceMeters)}
          label={t(`compass.${subject}.distanceLabel`)}
        />
      </View>
      {!guidance.canConfirmAlignment && (
        <Notice message={t('compass.uncertain', { degrees: Math.round(guidance.uncertaintyDegrees) })} />
      )}
      <View className="items-center">
        <Badge icon="signal" tone={STATUS_TONES[status]} label={t(`compass.accuracy.${status}`)} />
      </View>
    </View>
  );
}
