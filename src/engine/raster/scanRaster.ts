import {releaseBytes} from '../io/releaseBytes';
import {ByteLimitedCache} from './ByteLimitedCache';
import type {RasterReader, Samples} from './RasterReader';
import {readAhead} from './readAhead';
import {readWindow, type PixelWindow} from './readWindow';
import {getSampleSize} from './samples';

/**
 * Yields the full resolution in strips from the top. The next strip is decoded meanwhile. A strip
 * is freed when the next one is asked for.
 */
export async function* scanRaster(
  reader: RasterReader,
  stripHeight: number,
  reportProgress: (fraction: number) => void,
): AsyncGenerator<{samples: Samples; rowCount: number}> {
  const {width, height, bandCount, dataType} = reader;
  const [level] = reader.levels;
  // Only a row of blocks that continues in the next strip is ever read again.
  const blockRowBytes =
    (width + level.blockWidth) * level.blockHeight * bandCount * getSampleSize(dataType);
  const cache = new ByteLimitedCache<Samples>(blockRowBytes);

  const windows = Array.from({length: Math.ceil(height / stripHeight)}, (_, index) => {
    const top = index * stripHeight;
    return {left: 0, top, width, height: Math.min(stripHeight, height - top)};
  });
  const readStrip = (window: PixelWindow) => readWindow(level, reader, window, 1, cache);
  for await (const [window, samples] of readAhead(windows, readStrip, 1)) {
    yield {samples, rowCount: window.height};
    releaseBytes(samples);
    reportProgress((window.top + window.height) / height);
  }
}
