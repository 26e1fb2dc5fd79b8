import {blendInk, FULL_COVERAGE} from './PixelSurface';
import type {PixelSurface} from './PixelSurface';

/** Positions within a pixel, along each axis, for which a mask is prepared. */
const PHASE_COUNT = 4;

/** An antialiased disc of one size, prepared for being drawn many times on one surface. */
export class DiscStamp {
  /** For each phase: pairs of a pixel offset and its coverage. */
  private readonly masks: Int32Array[] = [];

  constructor(private readonly surface: PixelSurface, diameter: number) {
    // The one-pixel ramp at the edge adds a twelfth to the squared radius.
    const radius = Math.sqrt(Math.max(0, (diameter / 2) ** 2 - 1 / 12));
    for (let phaseY = 0; phaseY < PHASE_COUNT; phaseY++) {
      for (let phaseX = 0; phaseX < PHASE_COUNT; phaseX++) {
        const [centerX, centerY] = [(phaseX + 0.5) / PHASE_COUNT, (phaseY + 0.5) / PHASE_COUNT];
        this.masks.push(createMask(centerX, centerY, radius, surface.width));
      }
    }
  }

  /** The disc must lie inside the surface. */
  draw(x: number, y: number, inkBits: number): void {
    const {pixels, width} = this.surface;
    const column = x | 0;
    const row = y | 0;
    const phase =
      (((y - row) * PHASE_COUNT) | 0) * PHASE_COUNT + (((x - column) * PHASE_COUNT) | 0);
    const mask = this.masks[phase];
    const origin = row * width + column;
    for (let index = 0; index < mask.length; index += 2) {
      blendInk(pixels, origin + mask[index], inkBits, mask[index + 1]);
    }
  }
}

function createMask(centerX: number, centerY: number, radius: number, stride: number): Int32Array {
  const reach = Math.ceil(radius + 0.5);
  const entries: number[] = [];
  for (let row = -reach; row <= reach; row++) {
    for (let column = -reach; column <= reach; column++) {
      const distance = Math.hypot(column + 0.5 - centerX, row + 0.5 - centerY);
      const coverage = Math.round(Math.min(1, radius + 0.5 - distance) * FULL_COVERAGE);
      if (coverage > 0) {
        entries.push(row * stride + column, coverage);
      }
    }
  }
  return Int32Array.from(entries);
}
