import type { ReminderContent, ReminderScheduler } from '@/core/services/ReminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: 'granted' | 'denied' = 'granted';
  /** While true, `schedule` and `cancelAll` reject and change nothing. */
  shouldFail = false;
  scheduledReminders: { time: string; content: ReminderContent }[] = [];
  private handler: (() => void) | undefined;
  private hasPendingOpen = false;

  async requestPermission(): Promise<'granted' | 'denied'> {
    return this.permission;
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async schedule(time: string, content: ReminderContent): Promise<void> {
    if (this.shouldFail) throw new Error('schedule failed because shouldFail is true');
    this.scheduledReminders = [{ time, content }];
  }

  async cancelAll(): Promise<void> {
    if (this.shouldFail) throw new Error('cancelAll failed because shouldFail is true');
    this.scheduledReminders = [];
  }

  onOpen(handler: () => void): () => void {
    this.handler = handler;
    if (this.hasPendingOpen) this.fireOpen();
    return () => {
      this.handler = undefined;
    };
  }

  /** Simulates a tap on the notification. While the app is closed, the tap waits for the next `onOpen`. */
  fireOpen(): void {
    this.hasPendingOpen = this.handler === undefined;
    this.handler?.();
  }
}
