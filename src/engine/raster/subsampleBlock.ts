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
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    for (let band = 0; band < bandCount; band++) {
      const rowStart = rows[rowIndex] * blockWidth * bandCount + band;
      let index = rowIndex * columns.length * bandCount + band;
      for (let cell = 0; cell < columns.length; cell++, index += bandCount) {
        samples[index] = block[rowStart + columns[cell] * bandCount];
      }
    }
  }
  return samples;
}
