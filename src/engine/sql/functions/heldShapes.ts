/**
 * Fast path, "held shape": SQLite would read and copy a large geometry again for each row that it
 * is combined with. A slot holds its shape instead, and SQL passes the slot's handle. A slot serves
 * one argument of one call, and its key tells the values of that argument apart.
 */
import {BYTES_PER_MEGABYTE} from '../../../model/limits';
import {isGeometryValue} from '../geometryValue';
import {readShape, type Shape} from '../Shape';
import type {FunctionDefinition, SqlValue} from './callbacks';

/** `(slot, key)` returns the handle when the slot has the shape of that key, else NULL. */
export const FIND_SHAPE_FUNCTION = 'find_held_shape';
/** `(slot, key, value)` fills the slot and returns its handle; or `value`, if it is no geometry. */
export const HOLD_SHAPE_FUNCTION = 'hold_shape';

const HANDLE_MARKER = 0xfe;
const HANDLE_SIZE = 3;
/** A smaller value is read again at little cost. */
const MIN_RETAINED_VALUE_BYTES = 16_384;
const MAX_RETAINED_BYTES = 64 * BYTES_PER_MEGABYTE;

interface Slot {
  handle: Uint8Array;
  current: {key: SqlValue; shape: Shape} | null;
  /** The keys of the large values so far. The shape is retained once its key comes again. */
  largeShapes: Map<SqlValue, Shape | null>;
}

const slots = new Map<number, Slot>();
/** A shape that several slots retain is counted once. */
const retainedShapes = new Set<Shape>();
let retainedByteCount = 0;

function getSlot(slotIndex: SqlValue): Slot {
  const index = Number(slotIndex);
  let slot = slots.get(index);
  if (!slot) {
    const handle = Uint8Array.of(HANDLE_MARKER, index >> 8, index & 0xff);
    slot = {handle, current: null, largeShapes: new Map()};
    slots.set(index, slot);
  }
  return slot;
}

/** In the inner loop of a join, the same few large values take turns. */
function retainRecurringShape({largeShapes}: Slot, key: SqlValue, shape: Shape, size: number) {
  const addedByteCount = retainedShapes.has(shape) ? 0 : size;
  if (largeShapes.has(key) && retainedByteCount + addedByteCount <= MAX_RETAINED_BYTES) {
    largeShapes.set(key, shape);
    retainedShapes.add(shape);
    retainedByteCount += addedByteCount;
  } else {
    largeShapes.set(key, null);
  }
}

export const HELD_SHAPE_FUNCTIONS: FunctionDefinition[] = [
  {
    name: FIND_SHAPE_FUNCTION,
    argumentCounts: [2],
    hasSideEffects: true,
    call([slotIndex, key]) {
      const slot = getSlot(slotIndex);
      if (slot.current?.key !== key) {
        const shape = slot.largeShapes.get(key);
        if (!shape) {
          return null;
        }
        slot.current = {key, shape};
      }
      return slot.handle;
    },
  },
  {
    name: HOLD_SHAPE_FUNCTION,
    argumentCounts: [3],
    hasSideEffects: true,
    call([slotIndex, key, value]) {
      if (!isGeometryValue(value)) {
        return value;
      }
      const slot = getSlot(slotIndex);
      slot.current = {key, shape: readShape(value)};
      if (key !== null && value.length >= MIN_RETAINED_VALUE_BYTES) {
        retainRecurringShape(slot, key, slot.current.shape, value.length);
      }
      return slot.handle;
    },
  },
];

/** Returns undefined unless `value` is a handle. */
export function getHeldShape(value: SqlValue): Shape | undefined {
  const isHandle =
    value instanceof Uint8Array && value.length === HANDLE_SIZE && value[0] === HANDLE_MARKER;
  return isHandle ? slots.get((value[1] << 8) | value[2])?.current?.shape : undefined;
}

export function releaseHeldShapes(): void {
  slots.clear();
  retainedShapes.clear();
  retainedByteCount = 0;
}
