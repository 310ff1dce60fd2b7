import type { Clock } from '@/core/services/deviceServices';

/** Follows the system clock until `setNow` fixes it. */
export class FakeClock implements Clock {
  private fixedTime: Date | undefined;

  getNow(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }

  setNow(time: Date | string): void {
    this.fixedTime = new Date(time);
  }
}
