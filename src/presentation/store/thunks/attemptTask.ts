import type { AppThunk } from '../store';
import { showErrorToast, type ToastKey } from '../uiSlice';

/** Runs `task` and resolves to whether it succeeded. A failure shows the toast `failureKey`. */
export function attemptTask(task: AppThunk, failureKey: ToastKey = 'saveFailed'): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await dispatch(task);
      return true;
    } catch {
      dispatch(showErrorToast(failureKey));
      return false;
    }
  };
}
