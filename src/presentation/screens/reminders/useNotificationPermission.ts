import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PermissionStatus } from '../../../domain/services/permissionStatus';
import { useIsScreenActive } from '../../hooks/useDeviceState';
import { useDependencies } from '../../services';

/** Read again whenever the screen becomes active, since the phone's settings can change it. */
export function useNotificationPermission(): UseQueryResult<PermissionStatus> {
  const { notifications } = useDependencies();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    enabled: useIsScreenActive(),
  });
}
