/** `undetermined` can still be requested. After `denied`, only the system settings help. */
export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'precise';

export interface LocationPermissionStatus {
  access: LocationAccess;
  isBackgroundGranted: boolean;
}

export interface LocationPermissions {
  getStatus(): Promise<LocationPermissionStatus>;
  requestForeground(): Promise<LocationPermissionStatus>;
  /** Requires foreground access. */
  requestBackground(): Promise<LocationPermissionStatus>;
  /** Never rejects. */
  openSettings(): Promise<void>;
}
