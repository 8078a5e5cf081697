/** A drawable in the Android project. Without it the foreground service cannot start. */
export const NOTIFICATION_ICON = 'ic_anchor_notification';
