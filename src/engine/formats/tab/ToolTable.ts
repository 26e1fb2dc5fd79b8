import {trimFieldBytes} from '../dbf/DbfFile';
import {formatClause, PEN_POINT_WIDTH_BASE} from '../mapinfo/styleClauses';
import type {BlockCursor} from './BlockCursor';
import {FONT_NAME_BYTES, MAX_PEN_PIXEL_WIDTH, TOOL_TYPE} from './mapLayout';

const REFERENCE_COUNT_BYTES = 4;

export interface SymbolTool {
  shape: number;
  size: number;
  color: number;
  clause: string;
}

const DEFAULT_PEN = 'Pen (1,2,0)';
const DEFAULT_BRUSH = 'Brush (1,0,16777215)';
const DEFAULT_FONT_NAME = 'Arial';
const DEFAULT_SYMBOL: SymbolTool = {shape: 35, size: 12, color: 0, clause: 'Symbol (35,0,12)'};

/** The pens, brushes, fonts and symbols that objects refer to by a 1-based index. */
export class ToolTable {
  private readonly pens: string[] = [];
  private readonly brushes: string[] = [];
  private readonly fontNames: string[] = [];
  private readonly symbols: SymbolTool[] = [];

  /** @param cursor At the first tool block, or unpositioned for a file without tools. */
  constructor(cursor: BlockCursor, decode: (bytes: Uint8Array) => string) {
    while (!cursor.isAtEnd) {
      const toolType = cursor.readUint8();
      cursor.skip(REFERENCE_COUNT_BYTES);
      if (toolType === TOOL_TYPE.pen) {
        this.pens.push(readPen(cursor));
      } else if (toolType === TOOL_TYPE.brush) {
        this.brushes.push(readBrush(cursor));
      } else if (toolType === TOOL_TYPE.font) {
        this.fontNames.push(
          decode(trimFieldBytes(cursor.readBytes(FONT_NAME_BYTES), 0, FONT_NAME_BYTES)),
        );
      } else if (toolType === TOOL_TYPE.symbol) {
        this.symbols.push(readSymbol(cursor));
      } else {
        throw new RangeError(`unknown drawing tool type ${toolType}`);
      }
    }
  }

  getPen(index: number): string {
    return this.pens[index - 1] ?? DEFAULT_PEN;
  }

  getBrush(index: number): string {
    return this.brushes[index - 1] ?? DEFAULT_BRUSH;
  }

  getFontName(index: number): string {
    return this.fontNames[index - 1] ?? DEFAULT_FONT_NAME;
  }

  getSymbol(index: number): SymbolTool {
    return this.symbols[index - 1] ?? DEFAULT_SYMBOL;
  }
}

function readPen(cursor: BlockCursor): string {
  const pixelWidth = cursor.readUint8();
  const pattern = cursor.readUint8();
  const pointWidth = cursor.readUint8() + Math.max(0, pixelWidth - MAX_PEN_PIXEL_WIDTH - 1) * 0x100;
  const width = pointWidth > 0 ? pointWidth + PEN_POINT_WIDTH_BASE : pixelWidth;
  return formatClause('Pen', [width, pattern, cursor.readColor()]);
}

function readBrush(cursor: BlockCursor): string {
  const pattern = cursor.readUint8();
  const isTransparent = cursor.readUint8() !== 0;
  const foreground = cursor.readColor();
  const background = cursor.readColor();
  return formatClause(
    'Brush',
    isTransparent ? [pattern, foreground] : [pattern, foreground, background],
  );
}

function readSymbol(cursor: BlockCursor): SymbolTool {
  const shape = cursor.readInt16();
  const size = cursor.readInt16();
  cursor.skip(1);
  const color = cursor.readColor();
  return {shape, size, color, clause: formatClause('Symbol', [shape, color, size])};
}
