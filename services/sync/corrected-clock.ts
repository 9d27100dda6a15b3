export type ClockState = {
  /** Server time minus phone time. */
  readonly offsetMs: number;
  /** The latest time that is known to have passed. */
  readonly minimumMs: number;
};

/** The phone's clock corrected by `serverTime`. Between corrections it never runs backwards. */
export class CorrectedClock {
  constructor(
    private readonly getPhoneTimeMs: () => number,
    private state: ClockState,
  ) {}

  getState(): ClockState {
    return this.state;
  }

  getNow(): string {
    const { offsetMs, minimumMs } = this.state;
    const nowMs = Math.max(this.getPhoneTimeMs() + offsetMs, minimumMs);
    this.state = { offsetMs, minimumMs: nowMs };
    return new Date(nowMs).toISOString();
  }

  /** Like `getNow`, but never repeats a value, so that saves sort in the order they were made. */
  createTimestamp(): string {
    this.state = { ...this.state, minimumMs: this.state.minimumMs + 1 };
    return this.getNow();
  }

  setServerTime(serverTime: string): void {
    const serverTimeMs = Date.parse(serverTime);
    this.state = { offsetMs: serverTimeMs - this.getPhoneTimeMs(), minimumMs: serverTimeMs };
  }
}

/** `instant`, or the millisecond after `earlierInstant` if that is later. */
export function ensureLaterThan(instant: string, earlierInstant: string | undefined): string {
  return earlierInstant === undefined || instant > earlierInstant
    ? instant
    : new Date(Date.parse(earlierInstant) + 1).toISOString();
}
