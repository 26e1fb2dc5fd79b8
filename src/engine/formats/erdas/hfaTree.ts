import type {ByteSource} from '../../io/ByteSource';
import {createDataView, readExactly} from '../common/binary';
import {decodeAscii} from '../common/encoding';
import {createDamagedError} from '../common/errors';
import {readAscii} from '../rasterCommon/rasterDriver';
import {parseDictionary, parseRecord, type HfaRecord} from './hfaDictionary';

const HEADER_POINTER_OFFSET = 16;
const HEADER = {root: 8, dictionary: 14, size: 18};
const ENTRY = {next: 0, child: 12, data: 16, dataSize: 20, name: 24, type: 88, size: 120};
const MAX_DICTIONARY_BYTES = 64 * 1024;

/** A named, typed entry of the file's tree. */
export interface HfaNode {
  name: string;
  type: string;
  children: HfaNode[];
  readData(): Uint8Array;
  readRecord(): HfaRecord;
}

export function findChild(node: HfaNode | undefined, name: string): HfaNode | undefined {
  return node?.children.find(child => child.name === name);
}

/** Returns the children of the root entry. */
export function readHfaTree(source: ByteSource): HfaNode[] {
  const headerOffset = createDataView(readExactly(source, HEADER_POINTER_OFFSET, 4)).getUint32(
    0,
    true,
  );
  const header = createDataView(readExactly(source, headerOffset, HEADER.size));
  const dictionary = parseDictionary(
    readAscii(source, header.getUint32(HEADER.dictionary, true), MAX_DICTIONARY_BYTES),
  );
  const visitedOffsets = new Set<number>();

  function readSiblings(firstOffset: number): HfaNode[] {
    const nodes: HfaNode[] = [];
    for (let offset = firstOffset; offset !== 0; ) {
      if (visitedOffsets.has(offset)) {
        throw createDamagedError(source.name, `the entry at byte ${offset} is linked twice`);
      }
      visitedOffsets.add(offset);
      const bytes = readExactly(source, offset, ENTRY.size);
      const entry = createDataView(bytes);
      const type = decodeAscii(bytes.subarray(ENTRY.type)).split('\0')[0];
      const readData = () =>
        readExactly(
          source,
          entry.getUint32(ENTRY.data, true),
          entry.getUint32(ENTRY.dataSize, true),
        );
      nodes.push({
        name: decodeAscii(bytes.subarray(ENTRY.name, ENTRY.type)).split('\0')[0],
        type,
        children: readSiblings(entry.getUint32(ENTRY.child, true)),
        readData,
        readRecord: () => parseRecord(dictionary, type, readData()),
      });
      offset = entry.getUint32(ENTRY.next, true);
    }
    return nodes;
  }

  return readSiblings(header.getUint32(HEADER.root, true))[0]?.children ?? [];
}
