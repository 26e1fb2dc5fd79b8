/** Layouts: https://www.clicketyclick.dk/databases/xbase/format/dbt.html and `fpt.html`. */
import type {ByteSource} from '../../io/ByteSource';
import {createDataView, readExactly} from '../common/binary';
import {createTruncatedError} from '../common/errors';
import {findSibling} from '../common/siblings';
import type {FileSet} from '../driver';

const FOXPRO_HEADER = {size: 8, blockSize: 6};
const DBASE_HEADER = {size: 22, version: 16, blockSize: 20};
/** A type or signature, then the length. */
const BLOCK_HEADER = {size: 8, length: 4};
const DBASE_III = {version: 3, blockSize: 512, terminator: 0x1a};
const DBASE_IV_SIGNATURE = [0xff, 0xff, 0x08, 0x00].join();

/** Returns the text that starts in the block which a memo field names. */
export type MemoReader = (blockIndex: number) => Uint8Array;

function createFoxProReader(source: ByteSource): MemoReader {
  const header = createDataView(readExactly(source, 0, FOXPRO_HEADER.size));
  const blockSize = header.getUint16(FOXPRO_HEADER.blockSize);
  return blockIndex => {
    const offset = blockIndex * blockSize;
    const block = createDataView(readExactly(source, offset, BLOCK_HEADER.size));
    return readExactly(source, offset + BLOCK_HEADER.size, block.getUint32(BLOCK_HEADER.length));
  };
}

function readTerminatedText(source: ByteSource, start: number): Uint8Array {
  for (let offset = start; offset < source.size; offset += DBASE_III.blockSize) {
    const index = source.readRange(offset, DBASE_III.blockSize).indexOf(DBASE_III.terminator);
    if (index >= 0) {
      return source.readRange(start, offset + index - start);
    }
  }
  throw createTruncatedError(source.name);
}

function createDbaseReader(source: ByteSource): MemoReader {
  const header = createDataView(readExactly(source, 0, DBASE_HEADER.size));
  const isVersion3 = header.getUint8(DBASE_HEADER.version) === DBASE_III.version;
  const declaredSize = isVersion3 ? 0 : header.getUint16(DBASE_HEADER.blockSize, true);
  return blockIndex => {
    const offset = blockIndex * (declaredSize || DBASE_III.blockSize);
    if (source.readRange(offset, BLOCK_HEADER.length).join() !== DBASE_IV_SIGNATURE) {
      return readTerminatedText(source, offset);
    }
    const block = createDataView(readExactly(source, offset, BLOCK_HEADER.size));
    const length = Math.max(0, block.getUint32(BLOCK_HEADER.length, true) - BLOCK_HEADER.size);
    return readExactly(source, offset + BLOCK_HEADER.size, length);
  };
}

/** Opens the `.fpt` or `.dbt` beside the table `name`, or returns null when there is none. */
export function openMemoFile(name: string, files: FileSet): MemoReader | null {
  const foxProFile = findSibling(name, files, '.fpt');
  const dbaseFile = findSibling(name, files, '.dbt');
  return foxProFile ? createFoxProReader(foxProFile) : dbaseFile && createDbaseReader(dbaseFile);
}
