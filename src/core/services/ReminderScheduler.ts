/** The notification's text. It never carries journal text. */
export interface ReminderContent {
  title: string;
  body: string;
  /** The name under which Android lists the reminder in its notification settings. */
  channelName: string;
}

export interface ReminderScheduler {
  requestPermission(content: ReminderContent): Promise<'granted' | 'denied'>;
  hasPermission(): Promise<boolean>;
  /** Replaces any scheduled reminder with a daily one at `time` (HH:mm). */
  schedule(time: string, content: ReminderContent): Promise<void>;
  /** Also removes a reminder that has been delivered. */
  cancelAll(): Promise<void>;
  /** Calls `handler` once for each tap on the reminder, including one that started the app. Returns the unsubscribe function. */
  onOpen(handler: () => void): () => void;
}
