import type {Bounds} from '../../../model/geometry';
import {CHAINED_BLOCK, MIN_BLOCK_SIZE} from '../../formats/tab/mapLayout';

export const BLOCK_SIZE = MIN_BLOCK_SIZE;

export interface Block {
  address: number;
  bytes: Uint8Array;
  view: DataView;
}

/** An object block or an index block, as its parent in the index sees it. */
export interface IndexEntry {
  bounds: Bounds;
  address: number;
}

/** Hands out the blocks of a `.map` in file order. */
export class BlockAllocator {
  private blocks: Block[] = [];

  constructor(public nextAddress: number) {}

  allocate(type: number): Block {
    const bytes = new Uint8Array(BLOCK_SIZE);
    const block = {address: this.nextAddress, bytes, view: new DataView(bytes.buffer)};
    bytes[CHAINED_BLOCK.type] = type;
    this.nextAddress += BLOCK_SIZE;
    this.blocks.push(block);
    return block;
  }

  /** Returns the blocks since the last call, which must all be complete. */
  takeBlocks(): Uint8Array[] {
    return this.blocks.splice(0).map(block => block.bytes);
  }
}

/** Writes coordinates or drawing tools into linked blocks. */
export class BlockChain {
  firstAddress = 0;
  blockCount = 0;
  /** Data bytes in all blocks. */
  dataLength = 0;
  private block: Block | null = null;
  private position = BLOCK_SIZE;

  constructor(private readonly allocator: BlockAllocator, private readonly type: number) {}

  get lastAddress(): number {
    return this.block?.address ?? 0;
  }

  /** Makes room for `length` bytes in one block and returns their address. */
  reserve(length: number): number {
    return this.getBlock(length).address + this.position;
  }

  writeInt16(value: number): void {
    this.getBlock(2).view.setInt16(this.position, value, true);
    this.advance(2);
  }

  writeInt32(value: number): void {
    this.getBlock(4).view.setInt32(this.position, value, true);
    this.advance(4);
  }

  /** Splits `bytes` between blocks only when they do not fit in one. */
  writeBytes(bytes: Uint8Array): void {
    const capacity = BLOCK_SIZE - CHAINED_BLOCK.size;
    for (let offset = 0; offset < bytes.length; offset += capacity) {
      const piece = bytes.subarray(offset, offset + capacity);
      this.getBlock(piece.length).bytes.set(piece, this.position);
      this.advance(piece.length);
    }
  }

  private getBlock(length: number): Block {
    if (
      !this.block ||
      this.position + Math.min(length, BLOCK_SIZE - CHAINED_BLOCK.size) > BLOCK_SIZE
    ) {
      const next = this.allocator.allocate(this.type);
      this.block?.view.setInt32(CHAINED_BLOCK.nextBlock, next.address, true);
      this.firstAddress ||= next.address;
      this.block = next;
      this.position = CHAINED_BLOCK.size;
      this.blockCount++;
    }
    return this.block;
  }

  private advance(length: number): void {
    this.position += length;
    this.dataLength += length;
    this.block?.view.setInt16(CHAINED_BLOCK.dataLength, this.position - CHAINED_BLOCK.size, true);
  }
}
