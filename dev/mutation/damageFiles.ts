/** Seeded damage to the files of an input. */
import {createRandom} from '../../src/model/createRandom';

export type Files = Record<string, Uint8Array>;

export interface Mutation {
  files: Files;
  isTruncation: boolean;
  description: string;
}

const BOUNDARY_INTEGERS = [
  0, 1, -1, 0x7f, 0xff, 0x7fff, 0xffff, 0x10000, 0x1000000, 0x7fffffff, -0x80000000,
];
const NUMBER_TEXTS = ['0', '-1', '99999', '2147483647', '1e308', '1e999', 'NaN', ''];
const HEADER_BYTES = 512;
const MAX_RUN_BYTES = 64;

/** Returns an integer from 0 to `limit - 1`. */
type Random = (limit: number) => number;

function splice(
  bytes: Uint8Array,
  offset: number,
  removedCount: number,
  inserted: ArrayLike<number>,
): Uint8Array {
  const tail = bytes.subarray(offset + removedCount);
  const result = new Uint8Array(offset + inserted.length + tail.length);
  result.set(bytes.subarray(0, offset));
  result.set(inserted, offset);
  result.set(tail, offset + inserted.length);
  return result;
}

const DAMAGES: Record<string, (bytes: Uint8Array, offset: number, random: Random) => Uint8Array> = {
  truncate: (bytes, offset) => bytes.slice(0, offset),
  replaceByte: (bytes, offset, random) => splice(bytes, offset, 1, [random(256)]),
  replaceBytes: (bytes, _, random) =>
    bytes.map(byte => (random(bytes.length) < 8 ? random(256) : byte)),
  replaceInteger(bytes, offset, random) {
    const integer = new DataView(new ArrayBuffer(4));
    integer.setInt32(0, BOUNDARY_INTEGERS[random(BOUNDARY_INTEGERS.length)], random(2) === 0);
    return splice(bytes, offset - (offset % 2), 4, new Uint8Array(integer.buffer));
  },
  replaceNumberText(bytes, offset, random) {
    const match = /[\d.]+/.exec(
      String.fromCharCode(...bytes.subarray(offset, offset + HEADER_BYTES)),
    );
    const text = NUMBER_TEXTS[random(NUMBER_TEXTS.length)];
    return splice(
      bytes,
      offset + (match?.index ?? 0),
      match?.[0].length ?? 0,
      new TextEncoder().encode(text),
    );
  },
  removeRun: (bytes, offset, random) => splice(bytes, offset, 1 + random(MAX_RUN_BYTES), []),
  repeatRun: (bytes, offset, random) =>
    splice(bytes, offset, 0, bytes.subarray(offset, offset + 1 + random(MAX_RUN_BYTES))),
};

/** Damages one file. Equal seeds give equal results. */
export function damageFiles(files: Files, seed: number): Mutation {
  const getFraction = createRandom(seed);
  const random: Random = limit => Math.floor(getFraction() * limit);
  const names = Object.keys(files).sort();
  const name = names[random(names.length)];
  const [damage, apply] = Object.entries(DAMAGES)[random(Object.keys(DAMAGES).length)];
  // Headers hold the sizes and offsets, so they get half of the damage.
  const offset = random(
    random(2) === 0 ? Math.min(HEADER_BYTES, files[name].length) : files[name].length,
  );
  return {
    files: {...files, [name]: apply(files[name], offset, random)},
    isTruncation: damage === 'truncate',
    description: `seed=${seed}, file=${name}, damage=${damage}, offset=${offset}`,
  };
}
