import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DraftState, FeedbackDraft } from '../../../core/feedback/feedbackDraft';
import { getFeedbackTarget } from '../../../core/feedback/feedbackSchema';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useDeviceState';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppDispatch } from '../../store/hooks';
import { retryFeedback } from '../../store/thunks/userDataThunks';
import type { RecordStyle } from '../../theme/recordStyles';
import { useTargetName } from './useTargetName';

const STATE_STYLES: Record<DraftState, RecordStyle> = {
  queued: { icon: 'clock', tone: 'gold' },
  sending: { icon: 'paper-plane', tone: 'blue' },
  sent: { icon: 'check', tone: 'primary' },
  failed: { icon: 'exclamation-circle', tone: 'red' },
};

export function DraftRow({ draft }: { draft: FeedbackDraft }): ReactElement {
  const dispatch = useAppDispatch();
  const { t, joinPhrases, formatDate } = useLocalization();
  const isOnline = useIsOnline();
  const targetName = useTargetName(getFeedbackTarget(draft));
  return (
    <View className="gap-1.5 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="caption" color="secondary" className="shrink">
          {joinPhrases(t(`feedback.categories.${draft.category}`), formatDate(draft.created_at, 'date'))}
        </Text>
        <Badge {...STATE_STYLES[draft.state]} label={t(`feedback.states.${draft.state}`)} />
      </View>
      {targetName && <Text isStrong>{targetName}</Text>}
      <Text selectable hasOwnDirection>
        {draft.text}
      </Text>
      {draft.state === 'queued' && (
        <Text variant="label" color="secondary">
          {t(isOnline ? 'feedback.willRetry' : 'feedback.waitingForNetwork')}
        </Text>
      )}
      {draft.state === 'failed' && (
        <Button
          variant="tinted"
          icon="redo"
          label={t('common.retry')}
          onPress={() => dispatch(retryFeedback(draft.id))}
        />
      )}
    </View>
  );
}
