import {mergeBounds, type Bounds} from '../../../model/geometry';
import {BLOCK_TYPE} from '../../formats/tab/mapLayout';
import {BLOCK_SIZE, type BlockAllocator, type IndexEntry} from './blocks';

const INDEX_BLOCK = {size: 4, entryCount: 2};
const ENTRY_BYTES = 20;
const ENTRIES_PER_BLOCK = Math.floor((BLOCK_SIZE - INDEX_BLOCK.size) / ENTRY_BYTES);

function splitIntoGroups<Item>(items: Item[], size: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

function sortByCenter(entries: IndexEntry[], axis: 0 | 1): IndexEntry[] {
  const getCenter = ({bounds}: IndexEntry) => bounds[axis] + bounds[axis + 2];
  return [...entries].sort((first, second) => getCenter(first) - getCenter(second));
}

function writeIndexBlock(allocator: BlockAllocator, entries: IndexEntry[]): IndexEntry {
  const {view, address} = allocator.allocate(BLOCK_TYPE.index);
  view.setInt16(INDEX_BLOCK.entryCount, entries.length, true);
  entries
    .flatMap(entry => [...entry.bounds, entry.address])
    .forEach((value, index) => view.setInt32(INDEX_BLOCK.size + index * 4, value, true));
  const bounds = entries
    .map(entry => entry.bounds)
    .reduce((all, next) => mergeBounds(all, next) as Bounds);
  return {bounds, address};
}

/** Packs an R-tree over the object blocks by sort-tile-recursive. `depth` includes those blocks. */
export function writeSpatialIndex(
  allocator: BlockAllocator,
  objectBlocks: IndexEntry[],
): {root: IndexEntry | null; depth: number} {
  if (objectBlocks.length === 0) {
    return {root: null, depth: 0};
  }
  let entries = objectBlocks;
  let depth = 1;
  do {
    const sliceSize = Math.ceil(Math.sqrt(entries.length / ENTRIES_PER_BLOCK)) * ENTRIES_PER_BLOCK;
    entries = splitIntoGroups(sortByCenter(entries, 0), sliceSize)
      .flatMap(slice => splitIntoGroups(sortByCenter(slice, 1), ENTRIES_PER_BLOCK))
      .map(group => writeIndexBlock(allocator, group));
    depth++;
  } while (entries.length > 1);
  return {root: entries[0], depth};
}
