import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Guidance } from '../../core/qibla/guidance';
import { StateMessage } from '../components/StateMessage';
import { useLocalization } from '../i18n/LocalizationProvider';
import { useLocationPrompt } from '../location/useLocationPrompt';
import { useAppDispatch } from '../store/hooks';
import { restartWatch } from '../store/locationSlice';
import { DirectionView, type CompassSubject } from './DirectionView';
import type { Compass } from './useCompass';

interface GuidanceViewProps {
  subject: CompassSubject;
  guidance: Exclude<Guidance, { kind: 'no_position' }>;
  compass: Compass;
  renderTargetIcon(size: number): ReactElement;
}

/** The dial, or the reason that no needle can be trusted. */
export function GuidanceView({
  subject,
  guidance,
  compass,
  renderTargetIcon,
}: GuidanceViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatDistance } = useLocalization();
  const prompt = useLocationPrompt();
  if (guidance.kind === 'direction') {
    return (
      <DirectionView
        subject={subject}
        guidance={guidance}
        compass={compass}
        targetIcon={renderTargetIcon(44)}
      />
    );
  }

  const retryAction = { label: t('common.retry'), onPress: () => dispatch(restartWatch()) };
  const actions = prompt?.actions.length ? prompt.actions : [retryAction];
  const measurements =
    guidance.kind === 'too_close'
      ? {
          distance: formatDistance(guidance.distanceMeters),
          accuracy: formatDistance(guidance.accuracyMeters),
        }
      : {};
  const isAtTarget = guidance.kind === 'at_target';
  return (
    <View className="grow justify-center py-4">
      <StateMessage
        icon={isAtTarget ? renderTargetIcon(120) : 'street-view'}
        tone="gold"
        title={t(`compass.${subject}.${guidance.kind}.title`)}
        message={t(`compass.${subject}.${guidance.kind}.message`, measurements)}
        actions={isAtTarget ? [] : actions}
      />
    </View>
  );
}
