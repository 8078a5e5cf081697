import type {
  LocationPermissions,
  LocationPermissionStatus,
} from '../../src/services/LocationPermissions';

export class FakeLocationPermissions implements LocationPermissions {
  status: LocationPermissionStatus = { access: 'precise', isBackgroundGranted: true };
  /** How the user answers the system's prompts. */
  promptAnswer: 'grant' | 'refuse' = 'grant';
  openSettingsCount = 0;

  async getStatus(): Promise<LocationPermissionStatus> {
    return this.status;
  }

  async requestForeground(): Promise<LocationPermissionStatus> {
    if (this.status.access === 'undetermined') {
      this.status = {
        ...this.status,
        access: this.promptAnswer === 'grant' ? 'precise' : 'denied',
      };
    }
    return this.status;
  }

  async requestBackground(): Promise<LocationPermissionStatus> {
    if (this.status.access === 'precise' && this.promptAnswer === 'grant') {
      this.status = { ...this.status, isBackgroundGranted: true };
    }
    return this.status;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
