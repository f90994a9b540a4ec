import { useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useDeviceState';
import { useAppDispatch } from '../store/hooks';
import { checkForContentUpdate } from '../store/thunks/contentThunks';

/** Checks as soon as the phone is online. A failure is silent; the next launch or reconnection tries again. */
export function useContentCheck(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['contentCheck'],
    queryFn: () => dispatch(checkForContentUpdate()),
    enabled: isOnline,
    staleTime: Infinity,
  });
}
