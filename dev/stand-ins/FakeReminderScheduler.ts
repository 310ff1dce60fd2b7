import type { ReminderContent, ReminderScheduler } from '@/core/services/ReminderScheduler';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: 'granted' | 'denied' = 'granted';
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
    this.scheduledReminders = [{ time, content }];
  }

  async cancelAll(): Promise<void> {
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
