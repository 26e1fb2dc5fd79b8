const MODULUS = 65521;
const WORD_BYTES = 4;
const EVEN_BYTES = 0x00ff00ff;
/** Over this many bytes, a sum of running sums stays within its 16 bits. */
const STEP_BYTES = 22 * WORD_BYTES;

function addHalves(word: number): number {
  return (word & 0xffff) + (word >>> 16);
}

/** The checksum of RFC 1950. Each of the four bytes of a word is summed in 16 bits of its own. */
export function computeAdler32(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let low = 1;
  let high = 0;
  let offset = 0;
  while (offset + STEP_BYTES <= bytes.length) {
    let even = 0;
    let odd = 0;
    let evenSums = 0;
    let oddSums = 0;
    for (const end = offset + STEP_BYTES; offset < end; offset += WORD_BYTES) {
      const word = view.getInt32(offset, true);
      even = (even + (word & EVEN_BYTES)) | 0;
      odd = (odd + ((word >>> 8) & EVEN_BYTES)) | 0;
      evenSums = (evenSums + even) | 0;
      oddSums = (oddSums + odd) | 0;
    }
    // The sums count every byte as the first of its word: once too often for each byte before it.
    const excess = (odd & 0xffff) + 2 * (even >>> 16) + 3 * (odd >>> 16);
    const weightedSum = WORD_BYTES * (addHalves(evenSums) + addHalves(oddSums)) - excess;
    high = (high + STEP_BYTES * low + weightedSum) % MODULUS;
    low = (low + addHalves(even) + addHalves(odd)) % MODULUS;
  }
  for (; offset < bytes.length; offset++) {
    low = (low + bytes[offset]) % MODULUS;
    high = (high + low) % MODULUS;
  }
  return ((high << 16) | low) >>> 0;
}
