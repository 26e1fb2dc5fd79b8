/**
 * Fast path, "held shape": in a spatial join, SQLite would read and copy the large polygon again
 * for each feature that it meets. A slot holds its shape instead, and SQL passes the slot's handle.
 */
import {isGeometryValue} from '../geometryValue';
import {readShape, type Shape} from '../Shape';
import type {FunctionDefinition, SqlValue} from './callbacks';

/** `(slot, featureId)` returns the handle when the slot holds that feature, else NULL. */
export const FIND_SHAPE_FUNCTION = 'find_held_shape';
/** `(slot, featureId, geometry)` fills the slot and returns its handle. */
export const HOLD_SHAPE_FUNCTION = 'hold_shape';

const HANDLE_MARKER = 0xfe;
const HANDLE_SIZE = 3;

const slots = new Map<number, {featureId: SqlValue; shape: Shape; handle: Uint8Array}>();

export const HELD_SHAPE_FUNCTIONS: FunctionDefinition[] = [
  {
    name: FIND_SHAPE_FUNCTION,
    argumentCounts: [2],
    hasSideEffects: true,
    call([slotIndex, featureId]) {
      const slot = slots.get(Number(slotIndex));
      return slot?.featureId === featureId ? slot.handle : null;
    },
  },
  {
    name: HOLD_SHAPE_FUNCTION,
    argumentCounts: [3],
    hasSideEffects: true,
    call([slotIndex, featureId, value]) {
      if (!isGeometryValue(value)) {
        return null;
      }
      const index = Number(slotIndex);
      const handle = Uint8Array.of(HANDLE_MARKER, index >> 8, index & 0xff);
      slots.set(index, {featureId, shape: readShape(value), handle});
      return handle;
    },
  },
];

/** Returns undefined unless `value` is a handle. */
export function getHeldShape(value: SqlValue): Shape | undefined {
  const isHandle =
    value instanceof Uint8Array && value.length === HANDLE_SIZE && value[0] === HANDLE_MARKER;
  return isHandle ? slots.get((value[1] << 8) | value[2])?.shape : undefined;
}

export function releaseHeldShapes(): void {
  slots.clear();
}
