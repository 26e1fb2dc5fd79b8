import type {Bounds, Position} from '../../../model/geometry';
import {MAX_INTEGER_COORDINATE} from '../../formats/tab/mapLayout';
import type {ByteWriter} from '../ByteWriter';
import type {TextEncoderFunction} from '../encodings';
import type {PartClauses} from '../mapinfo/styleClauses';
import type {BlockChain} from './blocks';
import type {ToolRegistry} from './ToolRegistry';

/** Spreads a table's `Bounds` over the integer coordinates of its `.map`. */
export class Grid {
  readonly scales: number[];
  readonly displacements: number[];

  constructor(bounds: Bounds) {
    this.scales = [0, 1].map(
      axis => (2 * MAX_INTEGER_COORDINATE) / (bounds[axis + 2] - bounds[axis]),
    );
    this.displacements = [0, 1].map(
      axis => (-this.scales[axis] * (bounds[axis] + bounds[axis + 2])) / 2,
    );
  }

  convert = (position: Position): Position => [
    this.convertOrdinate(position[0], 0),
    this.convertOrdinate(position[1], 1),
  ];

  /** Clamps to the grid, which the frame of a text at its edge may leave. */
  private convertOrdinate(ordinate: number, axis: number): number {
    const value = Math.round(ordinate * this.scales[axis] + this.displacements[axis]);
    return Math.max(-MAX_INTEGER_COORDINATE, Math.min(MAX_INTEGER_COORDINATE, value));
  }
}

/** What an object writer works with. `object` takes what follows the object's type and id. */
export interface ObjectContext {
  object: ByteWriter;
  coordinates: BlockChain;
  grid: Grid;
  tools: ToolRegistry;
  clauses: PartClauses;
  encode: TextEncoderFunction;
}

export interface WrittenObject {
  type: number;
  /** In grid units. */
  bounds: Bounds;
}

export function writeIntegers(target: ByteWriter | BlockChain, values: number[]): void {
  values.forEach(value => target.writeInt32(value));
}
