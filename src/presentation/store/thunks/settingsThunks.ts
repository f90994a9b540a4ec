import type { Settings } from '../../../core/settings/settings';
import type { Language } from '../../../core/text/language';
import { applyLayoutDirection } from '../../../domain/useCases/applyLayoutDirection';
import { setFix } from '../locationSlice';
import { setSettings } from '../settingsSlice';
import type { AppThunk } from '../store';
import { showToast } from '../uiSlice';
import { attemptTask } from './attemptTask';
import { loadUserData } from './userDataThunks';

type SettingsPatch = Partial<Settings> | ((current: Settings) => Partial<Settings>);

export function loadSettings(): AppThunk {
  return async (dispatch, getState, { repositories }) => {
    const settings = await repositories.settings.getSettings();
    dispatch(setSettings(getState().settings, settings));
  };
}

export function updateSettings(patch: SettingsPatch): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, getState, { repositories }) => {
    const settings = await repositories.settings.updateSettings(
      typeof patch === 'function' ? patch : () => patch,
    );
    dispatch(setSettings(getState().settings, settings));
  });
}

/** Resolves to whether the app is reloading. */
export function syncLayoutDirection(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { layoutDirection, keyValueStorage }) =>
    applyLayoutDirection(getState().settings.language, layoutDirection, keyValueStorage);
}

export function changeLanguage(language: Language): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch) => {
    if (await dispatch(updateSettings({ language }))) await dispatch(syncLayoutDirection());
  }, 'restartFailed');
}

export function clearUserData(): AppThunk<Promise<boolean>> {
  return attemptTask(async (dispatch, getState, { repositories, notifications }) => {
    await repositories.deleteUserData();
    if (getState().location.latestFix?.source === 'cached') dispatch(setFix(null));
    await dispatch(loadUserData());
    await dispatch(loadSettings());
    // Awaited here, because a change of language reloads the app before the reminder sync can run.
    await notifications.replaceSchedule([], '');
    dispatch(showToast('dataCleared'));
    await dispatch(syncLayoutDirection());
  }, 'deleteFailed');
}
