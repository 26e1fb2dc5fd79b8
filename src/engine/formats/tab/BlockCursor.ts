import type {Position} from '../../../model/geometry';
import type {ByteSource} from '../../io/ByteSource';
import {createDataView} from '../common/binary';
import {createTruncatedError} from '../common/errors';
import type {MapHeader} from './mapHeader';
import {BLOCK_TYPE, CHAINED_BLOCK, OBJECT_BLOCK} from './mapLayout';

const PAGE_BYTES = 1024 * 1024;
const MAX_CACHED_PAGE_COUNT = 256;

/** Keeps pages of whole blocks, because rows visit the blocks of a `.map` in any order. */
export class PageCache {
  readonly source: ByteSource;
  readonly pageSize: number;
  private readonly pages = new Map<number, DataView>();

  constructor(source: ByteSource, blockSize: number) {
    this.source = source;
    this.pageSize = Math.ceil(PAGE_BYTES / blockSize) * blockSize;
  }

  getPage(address: number): DataView {
    const pageIndex = Math.floor(address / this.pageSize);
    let page = this.pages.get(pageIndex);
    if (!page) {
      if (this.pages.size >= MAX_CACHED_PAGE_COUNT) {
        const [oldestIndex] = this.pages.keys();
        this.pages.delete(oldestIndex);
      }
      page = createDataView(this.source.readRange(pageIndex * this.pageSize, this.pageSize));
      this.pages.set(pageIndex, page);
    }
    return page;
  }
}

/**
 * Reads the data of the blocks of one type, following their chain.
 * Its methods throw RangeError for damaged blocks.
 */
export class BlockCursor {
  /** True while coordinates are 16-bit offsets from the origin. */
  isCompressed = false;
  originX = 0;
  originY = 0;
  private readonly cache: PageCache;
  private readonly header: MapHeader;
  private readonly blockType: number;
  private page: DataView = new DataView(new ArrayBuffer(0));
  private position = 0;
  private end = 0;
  private nextBlock = 0;
  /** Ends a chain that runs in a circle. */
  private remainingBlockCount = 0;

  constructor(cache: PageCache, header: MapHeader, blockType: number) {
    this.cache = cache;
    this.header = header;
    this.blockType = blockType;
  }

  get isAtEnd(): boolean {
    return this.position >= this.end && this.nextBlock <= 0;
  }

  seek(address: number): void {
    this.remainingBlockCount = this.cache.source.size / this.header.blockSize;
    this.loadBlock(address);
  }

  /** Leaves the cursor with nothing to read. */
  clear(): void {
    this.position = this.end;
    this.nextBlock = 0;
  }

  /** Throws before a count from the file is used to allocate more than the file can hold. */
  assertCount(count: number, minItemBytes: number): void {
    if (count < 0 || count * minItemBytes > this.cache.source.size) {
      throw new RangeError(`the count ${count} exceeds the file size`);
    }
  }

  readUint8(): number {
    while (this.position >= this.end) {
      if (this.nextBlock <= 0 || --this.remainingBlockCount < 0) {
        throw new RangeError('the data runs past the end of its blocks');
      }
      this.loadBlock(this.nextBlock);
    }
    return this.page.getUint8(this.position++);
  }

  readInt16(): number {
    if (this.position + 2 > this.end) {
      return ((this.readUint8() | (this.readUint8() << 8)) << 16) >> 16;
    }
    this.position += 2;
    return this.page.getInt16(this.position - 2, true);
  }

  readInt32(): number {
    if (this.position + 4 > this.end) {
      return (this.readInt16() & 0xffff) | (this.readInt16() << 16);
    }
    this.position += 4;
    return this.page.getInt32(this.position - 4, true);
  }

  readBytes(length: number): Uint8Array {
    const bytes = new Uint8Array(length);
    for (let index = 0; index < length; index++) {
      bytes[index] = this.readUint8();
    }
    return bytes;
  }

  skip(length: number): void {
    if (this.position + length > this.end) {
      this.readBytes(length);
    } else {
      this.position += length;
    }
  }

  readColor(): number {
    return this.readUint8() * 0x10000 + this.readUint8() * 0x100 + this.readUint8();
  }

  /** Reads an integer of the width that coordinates have. */
  readGridValue(): number {
    return this.isCompressed ? this.readInt16() : this.readInt32();
  }

  readPosition(): Position {
    const x = this.isCompressed ? this.readInt16() + this.originX : this.readInt32();
    const y = this.isCompressed ? this.readInt16() + this.originY : this.readInt32();
    return [this.header.xAxis.toCoordinate(x), this.header.yAxis.toCoordinate(y)];
  }

  get positionBytes(): number {
    return this.isCompressed ? 4 : 8;
  }

  readPositions(count: number): Position[] {
    this.assertCount(count, this.positionBytes);
    const positions: Position[] = [];
    for (let index = 0; index < count; index++) {
      positions.push(this.readPosition());
    }
    return positions;
  }

  /** Like `readPositions`, but writes X, Y pairs to the start of `target`. */
  readCoordinates(count: number, target: Float64Array): void {
    const {xAxis, yAxis} = this.header;
    const originX = this.isCompressed ? this.originX : 0;
    const originY = this.isCompressed ? this.originY : 0;
    for (let offset = 0; offset < count * 2; offset += 2) {
      target[offset] = xAxis.toCoordinate(this.readGridValue() + originX);
      target[offset + 1] = yAxis.toCoordinate(this.readGridValue() + originY);
    }
  }

  private loadBlock(address: number): void {
    const {source, pageSize} = this.cache;
    const isObjectBlock = this.blockType === BLOCK_TYPE.object;
    const layout = isObjectBlock ? OBJECT_BLOCK : CHAINED_BLOCK;
    const offsetInBlock = address % this.header.blockSize;
    if (address < 0 || address - offsetInBlock + layout.size > source.size) {
      throw createTruncatedError(source.name);
    }
    const page = this.cache.getPage(address);
    const start = (address - offsetInBlock) % pageSize;
    const usedLength = layout.size + page.getUint16(start + layout.dataLength, true);
    if (
      page.getUint8(start + layout.type) !== this.blockType ||
      usedLength > this.header.blockSize
    ) {
      throw new RangeError(`no valid block of type ${this.blockType} at byte ${address}`);
    }
    if (start + usedLength > page.byteLength) {
      throw createTruncatedError(source.name);
    }
    this.page = page;
    this.position = start + Math.max(offsetInBlock, layout.size);
    this.end = start + usedLength;
    if (isObjectBlock) {
      this.originX = page.getInt32(start + OBJECT_BLOCK.center, true);
      this.originY = page.getInt32(start + OBJECT_BLOCK.center + 4, true);
    } else {
      this.nextBlock = page.getInt32(start + CHAINED_BLOCK.nextBlock, true);
    }
  }
}
