export type ErrorCode =
  | 'startup_failed'
  | 'render_failed'
  | 'database_open_failed'
  | 'database_write_failed'
  | 'stored_state_unreadable'
  | 'permission_check_failed'
  | 'google_map_timeout'
  | 'warning_sound_failed'
  | 'alarm_playback_failed'
  | 'anchor_service_failed'
  | 'anchor_notification_failed'
  | 'pack_load_failed'
  | 'pack_cleanup_failed'
  | 'pack_update_failed'
  | 'departures_fetch_failed'
  | 'conditions_fetch_failed';

/** Accepts codes only, so that no coordinate or user text can reach a report. */
export interface CrashReporter {
  reportError(code: ErrorCode): void;
}
