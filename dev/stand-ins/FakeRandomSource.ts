import type { RandomSource } from '@/core/services/deviceServices';

export class FakeRandomSource implements RandomSource {
  /** `getUint32` returns these first, in order. */
  readonly queuedValues: number[] = [];

  createUuid(): string {
    return globalThis.crypto.randomUUID();
  }

  getUint32(): number {
    return this.queuedValues.shift() ?? Math.floor(Math.random() * 2 ** 32);
  }
}
