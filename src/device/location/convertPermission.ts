import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../../domain/services/permissionStatus';

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
