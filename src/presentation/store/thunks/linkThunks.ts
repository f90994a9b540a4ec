import { buildExternalMapUrl } from '../../../core/links/externalMapUrl';
import type { Destination } from '../../routes';
import type { AppThunk } from '../store';
import { attemptTask } from './attemptTask';

export function openExternalMap(destination: Destination): AppThunk<Promise<boolean>> {
  return attemptTask(
    (_dispatch, _getState, { links }) =>
      links.openUrl(buildExternalMapUrl(links.platform, destination, destination.name)),
    'noMapApp',
  );
}

export function openAppSettings(): AppThunk<Promise<boolean>> {
  return attemptTask((_dispatch, _getState, { links }) => links.openAppSettings(), 'settingsFailed');
}

export function shareText(text: string): AppThunk<Promise<boolean>> {
  return attemptTask((_dispatch, _getState, { links }) => links.shareText(text), 'shareFailed');
}
