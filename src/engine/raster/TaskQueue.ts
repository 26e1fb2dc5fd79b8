/** Starts tasks in the order in which they were added, a limited number at a time. */
export class TaskQueue {
  private readonly waitingStarts: (() => void)[] = [];
  private nextIndex = 0;
  private runningCount = 0;

  constructor(private readonly maxRunningCount: number) {}

  async run(task: () => Promise<void>): Promise<void> {
    if (this.runningCount < this.maxRunningCount) {
      this.runningCount++;
    } else {
      await new Promise<void>(resolve => this.waitingStarts.push(resolve));
    }
    try {
      await task();
    } finally {
      this.startNext();
    }
  }

  private startNext(): void {
    if (this.nextIndex < this.waitingStarts.length) {
      this.waitingStarts[this.nextIndex++]();
    } else {
      this.waitingStarts.length = this.nextIndex = 0;
      this.runningCount--;
    }
  }
}
