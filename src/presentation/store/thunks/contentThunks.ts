import { downloadNewerContent, installBundledContent } from '../../../domain/useCases/updateContent';
import { setContent } from '../contentSlice';
import type { AppThunk } from '../store';
import { setLaunchStatus } from '../uiSlice';
import { loadCachedFix } from './locationThunks';
import { loadSettings, syncLayoutDirection } from './settingsThunks';
import { loadUserData } from './userDataThunks';

/** User data is read too, because an update deletes favourites and renames the subjects of notes. */
function loadContent(): AppThunk {
  return async (dispatch, _getState, { repositories }) => {
    dispatch(setContent(await repositories.content.getSnapshot()));
    await dispatch(loadUserData());
  };
}

/** Reads what the first screen needs from storage. It waits for no network and no location. */
export function launchApp(): AppThunk {
  return async (dispatch, _getState, { repositories, bundledContent }) => {
    dispatch(setLaunchStatus('loading'));
    try {
      await dispatch(loadSettings());
      const isReloading = await dispatch(syncLayoutDirection());
      if (isReloading) return;
      await installBundledContent(repositories.content, bundledContent);
      await repositories.feedback.requeueInterruptedDrafts();
      await Promise.all([dispatch(loadContent()), dispatch(loadCachedFix())]);
      dispatch(setLaunchStatus('ready'));
    } catch {
      dispatch(setLaunchStatus('failed'));
    }
  };
}

/** Resolves to whether newer content was applied. */
export function checkForContentUpdate(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { repositories, api }) => {
    const isUpdated = await downloadNewerContent(repositories.content, api);
    if (isUpdated) await dispatch(loadContent());
    return isUpdated;
  };
}
