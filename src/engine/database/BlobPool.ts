const MIN_SLAB_BYTES = 4096;
const MAX_SLAB_BYTES = 512 * 1024;

/** Copies blobs into shared buffers, since a buffer of its own costs a blob more than its bytes. */
export class BlobPool {
  private slab = new Uint8Array(0);
  private usedLength = 0;

  copyBlob(blob: Uint8Array): Uint8Array {
    if (blob.length > MIN_SLAB_BYTES) {
      return blob.slice();
    }
    if (this.usedLength + blob.length > this.slab.length) {
      const doubledLength = Math.max(MIN_SLAB_BYTES, 2 * this.slab.length);
      this.slab = new Uint8Array(Math.min(MAX_SLAB_BYTES, doubledLength));
      this.usedLength = 0;
    }
    const start = this.usedLength;
    this.slab.set(blob, start);
    this.usedLength += blob.length;
    return this.slab.subarray(start, this.usedLength);
  }
}
