const INITIAL_SLOT_COUNT = 64;
const EMPTY_SLOT = 0;

const hashInput = new Float64Array(2);
const hashWords = new Int32Array(hashInput.buffer);

function hashPosition(x: number, y: number): number {
  // Adding 0 turns -0 into 0: the two are equal but differ in bits.
  hashInput[0] = x + 0;
  hashInput[1] = y + 0;
  let hash = Math.imul(hashWords[0] ^ Math.imul(hashWords[1], 0x9e3779b1), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15) ^ hashWords[2], 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13) ^ hashWords[3], 0x27d4eb2f);
  return hash ^ (hash >>> 16);
}

/** Gives equal positions one vertex index. A Map with text keys takes twenty times as long. */
export class VertexTable {
  readonly xs: number[] = [];
  readonly ys: number[] = [];
  /** The largest absolute ordinate, which determines the rounding error. */
  magnitude = 0;
  /** An open-addressing hash table of vertex index + 1. */
  private slots: number[] = new Array<number>(INITIAL_SLOT_COUNT).fill(EMPTY_SLOT);

  get vertexCount(): number {
    return this.xs.length;
  }

  /** Returns the index of the vertex at (x, y), adding it when it is new. */
  addVertex(x: number, y: number): number {
    const slot = this.findSlot(x, y);
    if (this.slots[slot] !== EMPTY_SLOT) {
      return this.slots[slot] - 1;
    }
    this.xs.push(x);
    this.ys.push(y);
    this.magnitude = Math.max(this.magnitude, Math.abs(x), Math.abs(y));
    this.slots[slot] = this.xs.length;
    if (this.xs.length * 2 > this.slots.length) {
      this.growSlots();
    }
    return this.xs.length - 1;
  }

  private findSlot(x: number, y: number): number {
    const {slots, xs, ys} = this;
    const mask = slots.length - 1;
    let slot = hashPosition(x, y) & mask;
    while (slots[slot] !== EMPTY_SLOT && (xs[slots[slot] - 1] !== x || ys[slots[slot] - 1] !== y)) {
      slot = (slot + 1) & mask;
    }
    return slot;
  }

  private growSlots(): void {
    this.slots = new Array<number>(this.slots.length * 4).fill(EMPTY_SLOT);
    for (let vertex = 0; vertex < this.xs.length; vertex++) {
      this.slots[this.findSlot(this.xs[vertex], this.ys[vertex])] = vertex + 1;
    }
  }
}
