import type { KeyValueStorage } from './storage';

const OFFSET_STORAGE_KEY = 'clock-offset-ms';
const MIN_SAVED_CHANGE_MS = 500;

/** The server's time, estimated from the phone's clock and the offset seen in the latest response. */
export class ServerClock {
  private offsetMs = 0;
  private savedOffsetMs = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  now(): number {
    return Date.now() + this.offsetMs;
  }

  async restoreOffset(): Promise<void> {
    this.savedOffsetMs = Number(await this.storage.getItem(OFFSET_STORAGE_KEY));
    this.offsetMs = this.savedOffsetMs;
  }

  /** Ignoring the response's travel time makes the estimate early, which is the safe side for a deadline. */
  synchronize(serverTimeMs: number): void {
    this.offsetMs = serverTimeMs - Date.now();
    if (Math.abs(this.offsetMs - this.savedOffsetMs) >= MIN_SAVED_CHANGE_MS) {
      this.savedOffsetMs = this.offsetMs;
      this.storage.setItem(OFFSET_STORAGE_KEY, String(this.offsetMs));
    }
  }
}
