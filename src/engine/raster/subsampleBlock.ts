import type {BlockSampling, Samples} from './RasterReader';
import type {SampleLayout} from './readWindow';
import {createSamples} from './samples';

/** Returns the pixels of a block at the columns and rows of `sampling`. */
export function subsampleBlock(
  block: Samples,
  blockWidth: number,
  {bandCount, dataType}: SampleLayout,
  {columns, rows}: BlockSampling,
): Samples {
  const samples = createSamples(dataType, columns.length * rows.length * bandCount);
  let index = 0;
  for (const row of rows) {
    for (let cell = 0; cell < columns.length; cell++) {
      const start = (row * blockWidth + columns[cell]) * bandCount;
      for (let band = 0; band < bandCount; band++) {
        samples[index++] = block[start + band];
      }
    }
  }
  return samples;
}
