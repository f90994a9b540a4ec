import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectLocationStatus } from '../store/selectors';
import { updateSettings } from '../store/thunks/settingsThunks';
import { openLocationSheet } from '../store/uiSlice';

/** Opens the permission rationale the first time that any screen needs a position, and never again by itself. */
export function useFirstLocationRequest(isNeeded = true): void {
  const dispatch = useAppDispatch();
  const shouldAsk = useAppSelector(
    (state) =>
      isNeeded && selectLocationStatus(state) === 'not_asked' && !state.settings.has_seen_location_rationale,
  );
  useFocusEffect(
    useCallback(() => {
      if (!shouldAsk) return;
      dispatch(openLocationSheet('rationale'));
      void dispatch(updateSettings({ has_seen_location_rationale: true }));
    }, [dispatch, shouldAsk]),
  );
}
