import type { Direction } from '@/core/locale';
import type { LayoutDirectionService } from '@/core/services/deviceServices';

/** Like `I18nManager`, it applies a direction only on a reload. */
export class FakeLayoutDirection implements LayoutDirectionService {
  reloadCount = 0;
  /** Simulates a platform that ignores `forceRTL`. */
  isStuck = false;
  private direction: Direction = 'ltr';
  private nextDirection: Direction = 'ltr';

  getDirection(): Direction {
    return this.direction;
  }

  setDirection(direction: Direction): void {
    this.nextDirection = direction;
  }

  async reloadApp(): Promise<void> {
    this.reloadCount += 1;
    if (!this.isStuck) this.direction = this.nextDirection;
  }
}
