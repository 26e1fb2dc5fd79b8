import {BYTES_PER_MEGABYTE} from '../../model/limits';

const MAX_KEPT_BYTES = 8 * BYTES_PER_MEGABYTE;

/** Memory for a temporary result. Touching new memory takes about as long as a pass over it. */
export class ScratchBuffer {
  private bytes = new Uint8Array(0);

  /** Returns bytes of any content, which the next call takes back. */
  getBytes(length: number): Uint8Array<ArrayBuffer> {
    if (length > MAX_KEPT_BYTES) {
      return new Uint8Array(length);
    }
    if (this.bytes.length < length) {
      this.bytes = new Uint8Array(length);
    }
    return this.bytes.subarray(0, length);
  }
}
