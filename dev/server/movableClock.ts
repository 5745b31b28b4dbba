import type { Clock } from '@gareichi/server/context';

/** A business clock that can be moved, and runs on from where it was moved to. */
export class MovableClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** `null` returns to real time. */
  moveTo(instant: Date | null): void {
    this.offsetMs = instant ? instant.getTime() - Date.now() : 0;
  }
}
