const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_TABLE_CODE = 258;
const MIN_CODE_BIT_COUNT = 9;
const MAX_CODE_BIT_COUNT = 12;
const TABLE_SIZE = 1 << MAX_CODE_BIT_COUNT;

// Every string of the table has already been output, so an entry is a range of the output.
const stringOffsets = new Int32Array(TABLE_SIZE);
const stringLengths = new Int32Array(TABLE_SIZE);

/** Decodes the LZW of TIFF 6.0, section 13. Returns the part of `output` that it fills. */
export function decodeLzw(input: Uint8Array, output: Uint8Array): Uint8Array {
  const maxLength = output.length;
  let inputOffset = 0;
  let outputOffset = 0;
  let buffer = 0;
  let bufferedBitCount = 0;
  let codeBitCount = MIN_CODE_BIT_COUNT;
  let nextCode = FIRST_TABLE_CODE;
  let previousLength = 0;
  while (outputOffset < maxLength) {
    while (bufferedBitCount < codeBitCount && inputOffset < input.length) {
      buffer = (buffer << 8) | input[inputOffset++];
      bufferedBitCount += 8;
    }
    bufferedBitCount -= codeBitCount;
    const code = (buffer >> bufferedBitCount) & ((1 << codeBitCount) - 1);
    if (bufferedBitCount < 0 || code === END_CODE) {
      break;
    }
    if (code === CLEAR_CODE) {
      codeBitCount = MIN_CODE_BIT_COUNT;
      nextCode = FIRST_TABLE_CODE;
      previousLength = 0;
      continue;
    }
    if (previousLength > 0 && nextCode < TABLE_SIZE) {
      stringOffsets[nextCode] = outputOffset - previousLength;
      stringLengths[nextCode++] = previousLength + 1;
      // TIFF widens its codes one entry earlier than is needed.
      if (nextCode === (1 << codeBitCount) - 1 && codeBitCount < MAX_CODE_BIT_COUNT) {
        codeBitCount++;
      }
    }
    if (code < CLEAR_CODE) {
      output[outputOffset++] = code;
      previousLength = 1;
    } else if (code < nextCode) {
      previousLength = stringLengths[code];
      const end = Math.min(outputOffset + previousLength, maxLength);
      for (let from = stringOffsets[code]; outputOffset < end; ) {
        output[outputOffset++] = output[from++];
      }
    } else {
      throw new Error(`LZW code ${code} is not in the table`);
    }
  }
  return output.subarray(0, outputOffset);
}
