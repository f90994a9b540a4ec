import type { Coordinates } from '../../core/geo/coordinates';
import type { PermissionStatus } from './permissionStatus';
import type { Unsubscribe } from './subscription';

export interface Position extends Coordinates {
  accuracy_m: number;
}

export interface LocationAccess {
  permission: PermissionStatus;
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

export interface LocationService {
  /** Reads the current access without prompting. */
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  /** Emits current positions only. A watch that fails to start emits nothing. */
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}
