export type PermissionName = 'camera' | 'location';

/** `denied` can be asked again. `blocked` changes only in the system's settings. */
export type PermissionState = 'checking' | 'notAsked' | 'granted' | 'denied' | 'blocked';
