import type {RasterStyle} from '../rasterLayer';
import {COLOR_RAMPS} from './colorRamps';

/** Returns the colours of a style's ramp, from its lowest value to its highest. */
export function getRampColors({
  ramp,
  isRampReversed,
}: Pick<RasterStyle, 'ramp' | 'isRampReversed'>): string[] {
  return isRampReversed ? [...COLOR_RAMPS[ramp]].reverse() : COLOR_RAMPS[ramp];
}
