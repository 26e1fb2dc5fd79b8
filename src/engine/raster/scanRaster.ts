import {releaseBytes} from '../io/releaseBytes';
import {ByteLimitedCache} from './ByteLimitedCache';
import type {RasterReader, Samples} from './RasterReader';
import {readWindow} from './readWindow';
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

  function readStrip(top: number) {
    const rowCount = Math.min(stripHeight, height - top);
    const strip = readWindow(level, reader, {left: 0, top, width, height: rowCount}, 1, cache).then(
      samples => ({samples, rowCount}),
    );
    // A failure is thrown when the strip's turn comes, and is not an unhandled rejection till then.
    Promise.allSettled([strip]);
    return strip;
  }

  let nextStrip = readStrip(0);
  for (let top = 0; top < height; top += stripHeight) {
    const strip = await nextStrip;
    if (top + stripHeight < height) {
      nextStrip = readStrip(top + stripHeight);
    }
    yield strip;
    releaseBytes(strip.samples);
    reportProgress((top + strip.rowCount) / height);
  }
}
