/** Which tick is due, from the time alone, so that a late picture never stretches the loop. */
export class PlayClock {
  private ticksAtStart = 0;
  private startedAt: number | null = null;

  constructor(private fps: number) {}

  /** Ticks played so far, with a fraction. */
  ticksAt(now: number): number {
    const running = this.startedAt === null ? 0 : ((now - this.startedAt) * this.fps) / 1000;
    return this.ticksAtStart + running;
  }

  /** Goes on from where it stands at `now`, or from `ticks`. */
  set(
    now: number,
    { fps, running }: { fps: number; running: boolean },
    ticks = this.ticksAt(now),
  ): void {
    this.ticksAtStart = ticks;
    this.startedAt = running ? now : null;
    this.fps = fps;
  }
}
