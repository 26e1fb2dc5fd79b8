/** A least-recently-used cache of typed arrays that is bounded by their total size. */
export class ByteLimitedCache<Value extends {byteLength: number}> {
  private readonly entries = new Map<string, Value>();
  private byteCount = 0;

  constructor(private readonly maxByteCount: number) {}

  get(key: string): Value | undefined {
    const value = this.entries.get(key);
    if (value) {
      this.entries.delete(key);
      this.entries.set(key, value);
    }
    return value;
  }

  /** The new entry is kept even when it exceeds the limit by itself. */
  set(key: string, value: Value): void {
    this.delete(key);
    for (const oldestKey of this.entries.keys()) {
      if (this.byteCount + value.byteLength <= this.maxByteCount) {
        break;
      }
      this.delete(oldestKey);
    }
    this.entries.set(key, value);
    this.byteCount += value.byteLength;
  }

  private delete(key: string): void {
    this.byteCount -= this.entries.get(key)?.byteLength ?? 0;
    this.entries.delete(key);
  }
}
