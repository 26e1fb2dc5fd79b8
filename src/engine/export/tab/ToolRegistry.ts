import {parseClauseArguments, PEN_POINT_WIDTH_BASE} from '../../formats/mapinfo/styleClauses';
import {
  BLOCK_TYPE,
  FONT_NAME_BYTES,
  MAX_PEN_PIXEL_WIDTH,
  TOOL_TYPE,
} from '../../formats/tab/mapLayout';
import {ByteWriter} from '../ByteWriter';
import {encodeWithin, type TextEncoderFunction} from '../encodings';
import {BlockChain, type BlockAllocator} from './blocks';

/** An object refers to a tool by one byte. */
export const MAX_TOOL_COUNT = 255;
const WHITE = 0xffffff;

export type ToolKind = keyof typeof TOOL_TYPE;

interface Tool {
  /** Starts at 1. */
  index: number;
  referenceCount: number;
}

export function splitColor(rgb: number): number[] {
  return [Math.floor(rgb / 0x10000) % 0x100, Math.floor(rgb / 0x100) % 0x100, rgb % 0x100];
}

/** Collects the pens, brushes, symbols and fonts of a `.map`. */
export class ToolRegistry {
  private readonly tools: Record<ToolKind, Map<string, Tool>> = {
    pen: new Map(),
    brush: new Map(),
    symbol: new Map(),
    font: new Map(),
  };

  /** `key` is a clause, or a font's name. Past `MAX_TOOL_COUNT`, the first tool stands in. */
  getIndex(kind: ToolKind, key: string): number {
    const tools = this.tools[kind];
    if (!tools.has(key) && tools.size < MAX_TOOL_COUNT) {
      tools.set(key, {index: tools.size + 1, referenceCount: 0});
    }
    const tool = tools.get(key) ?? (tools.values().next().value as Tool);
    tool.referenceCount++;
    return tool.index;
  }

  /** In the order of the header. */
  getCounts(): number[] {
    const {pen, brush, symbol, font} = this.tools;
    return [pen.size, brush.size, symbol.size, font.size];
  }

  /** Such a pen needs version 450. */
  hasPointWidthPen(): boolean {
    return [...this.tools.pen.keys()].some(
      clause => Number(parseClauseArguments(clause)[0]) > PEN_POINT_WIDTH_BASE,
    );
  }

  writeBlocks(allocator: BlockAllocator, encode: TextEncoderFunction): BlockChain {
    const chain = new BlockChain(allocator, BLOCK_TYPE.tool);
    const writer = new ByteWriter();
    for (const kind of Object.keys(TOOL_TYPE) as ToolKind[]) {
      for (const [key, {referenceCount}] of this.tools[kind]) {
        writer.writeUint8(TOOL_TYPE[kind]);
        writer.writeInt32(referenceCount);
        writeTool(writer, kind, key, encode);
        chain.writeBytes(writer.takeBytes());
      }
    }
    return chain;
  }
}

function writeTool(
  writer: ByteWriter,
  kind: ToolKind,
  key: string,
  encode: TextEncoderFunction,
): void {
  if (kind === 'font') {
    const name = encodeWithin(key, FONT_NAME_BYTES, encode);
    writer.writeBytes(name);
    writer.writeFill(FONT_NAME_BYTES - name.length);
    return;
  }
  const [first = 0, second = 0, third] = parseClauseArguments(key).map(Number);
  if (kind === 'pen') {
    const pointWidth = Math.max(0, first - PEN_POINT_WIDTH_BASE);
    const pixelWidth =
      pointWidth > 0
        ? MAX_PEN_PIXEL_WIDTH + 1 + Math.floor(pointWidth / 0x100)
        : Math.min(first, MAX_PEN_PIXEL_WIDTH);
    writer.writeBytes([pixelWidth, second, pointWidth % 0x100, ...splitColor(third ?? 0)]);
  } else if (kind === 'brush') {
    const isTransparent = third === undefined;
    writer.writeBytes([
      first,
      Number(isTransparent),
      ...splitColor(second),
      ...splitColor(third ?? WHITE),
    ]);
  } else {
    writer.writeInt16(first);
    writer.writeInt16(third ?? 0);
    writer.writeBytes([0, ...splitColor(second)]);
  }
}
