/** `blocked` is a permanent denial: only the phone's settings can change it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';
