import type {
  AnchorNotifier,
  NotificationKind,
  NotificationText,
} from '../../../src/services/AnchorServices';
import type { Clock } from '../../../src/services/Clock';

/** Like both platforms, it delivers the watchdog by the wall clock, even after termination. */
export class FakeNotifier implements AnchorNotifier {
  watchdog: { text: NotificationText; dueWallTimeMs: number } | null = null;
  /** Every notification that was ever shown, in order. */
  readonly shownKinds: NotificationKind[] = [];
  isFailing = false;
  private readonly notifications = new Map<NotificationKind, NotificationText>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** Returns the notifications that the user sees now. */
  getNotifications(): Partial<Record<NotificationKind, NotificationText>> {
    this.deliverDueWatchdog();
    return Object.fromEntries(this.notifications);
  }

  async showNotification(kind: NotificationKind, text: NotificationText): Promise<void> {
    this.beginCall();
    this.addNotification(kind, text);
  }

  async dismissNotification(kind: NotificationKind): Promise<void> {
    this.beginCall();
    this.notifications.delete(kind);
  }

  async scheduleWatchdog(text: NotificationText, delayMs: number): Promise<void> {
    this.beginCall();
    this.watchdog = { text, dueWallTimeMs: this.clock.getWallTimeMs() + delayMs };
  }

  async cancelWatchdog(): Promise<void> {
    this.beginCall();
    this.watchdog = null;
  }

  private beginCall(): void {
    if (this.isFailing) {
      throw new Error('The notification service is unavailable');
    }
    this.deliverDueWatchdog();
  }

  private addNotification(kind: NotificationKind, text: NotificationText): void {
    this.notifications.set(kind, text);
    this.shownKinds.push(kind);
  }

  private deliverDueWatchdog(): void {
    if (this.watchdog !== null && this.clock.getWallTimeMs() >= this.watchdog.dueWallTimeMs) {
      this.addNotification('watchdog', this.watchdog.text);
      this.watchdog = null;
    }
  }
}
