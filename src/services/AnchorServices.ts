export interface NotificationText {
  title: string;
  body: string;
}

export interface AlarmPlayer {
  /** Loads the sound ahead of an alarm. Rejects if it cannot be loaded. */
  loadSound(): Promise<void>;
  /** Loops the sound and vibrates until stopped. After `onFailure`, playback restarts. */
  startAlarm(onFailure: () => void): void;
  stopAlarm(): void;
  /** From 0 to 1, or null where the alarm's volume cannot be read, as on Android. */
  getVolume(): Promise<number | null>;
}

/** Keeps timers and location running with the screen off. Calls apply in call order. */
export interface BackgroundService {
  /** Call it in the foreground. Resolves once the service is confirmed running, or rejects. */
  startService(notification: NotificationText): Promise<void>;
  stopService(): Promise<void>;
}

/** `alarm` and `watchdog` use the alarm sound. `battery` and `volume` use the default sound. */
export type NotificationKind = 'alarm' | 'watchdog' | 'battery' | 'volume';

export interface AnchorNotification extends NotificationText {
  /** The name under which Android's settings list notifications of this kind. */
  channelName: string;
}

/** There is at most one notification of each kind. Calls apply in call order. */
export interface AnchorNotifier {
  showNotification(kind: NotificationKind, notification: AnchorNotification): Promise<void>;
  dismissNotification(kind: NotificationKind): Promise<void>;
  /** Has the system show `watchdog` after `delayMs`. It replaces the previous schedule. */
  scheduleWatchdog(notification: AnchorNotification, delayMs: number): Promise<void>;
  cancelWatchdog(): Promise<void>;
}

export type SystemSetting = 'notifications' | 'exactAlarms' | 'batteryOptimization';

/** Whether each setting suits the watch. Null where the platform has no such setting. */
export type SystemSettingStatus = Record<SystemSetting, boolean | null>;

export interface SystemSettings {
  getStatus(): Promise<SystemSettingStatus>;
  /** Prompts only if the user has not decided yet. */
  requestNotifications(): Promise<void>;
  openSetting(setting: SystemSetting): Promise<void>;
}

export interface BatteryStatus {
  levelPercent: number;
  isCharging: boolean;
}

export interface Battery {
  /** Resolves to null if the device reports no level. */
  getStatus(): Promise<BatteryStatus | null>;
}

/** The device services that only the anchor watch uses. */
export interface AnchorServices {
  alarmPlayer: AlarmPlayer;
  backgroundService: BackgroundService;
  battery: Battery;
  notifier: AnchorNotifier;
  systemSettings: SystemSettings;
}
