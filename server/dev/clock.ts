import type { Clock } from '../src/context.ts';

export interface AdjustableClock extends Clock {
  advanceSeconds(seconds: number): void;
  reset(): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceSeconds(seconds) {
      offsetMs += seconds * 1000;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
