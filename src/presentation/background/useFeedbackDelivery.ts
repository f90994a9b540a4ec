import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { computeSendDelayMs } from '../../core/feedback/feedbackDraft';
import { sendDueFeedback } from '../../domain/useCases/sendDueFeedback';
import { useIsForeground, useIsOnline } from '../hooks/useDeviceState';
import { useDependencies } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadDrafts } from '../store/thunks/userDataThunks';

const STORAGE_RETRY_DELAY_MS = 60_000;

/** Runs the stored feedback queue: one pass at a time, whenever a draft is due and the phone is online. */
export function useFeedbackDelivery(): void {
  const dispatch = useAppDispatch();
  const { repositories, api, clock, isOnline: onlineStatus } = useDependencies();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const drafts = useAppSelector((state) => state.userData.drafts);

  const { mutate, isPending, isError, submittedAt } = useMutation({
    scope: { id: 'feedback' },
    mutationFn: () =>
      sendDueFeedback({
        repository: repositories.feedback,
        api,
        clock,
        isOnline: onlineStatus,
        onChange: () => dispatch(loadDrafts()),
      }),
  });

  useEffect(() => {
    if (!isOnline || !isForeground || isPending) return;
    const dueDelayMs = Math.min(...drafts.map((draft) => computeSendDelayMs(draft, clock.getNow())));
    // A pass fails only on a storage error, which can leave a draft in `sending`.
    const delayMs = isError ? STORAGE_RETRY_DELAY_MS : dueDelayMs;
    if (delayMs === Infinity) return;
    const timer = setTimeout(() => mutate(), delayMs);
    return () => clearTimeout(timer);
  }, [drafts, clock, isOnline, isForeground, isPending, isError, submittedAt, mutate]);
}
