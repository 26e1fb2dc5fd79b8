import type {RasterReader, Samples} from './RasterReader';
import {readWindow} from './readWindow';

/** Yields the full resolution in strips from the top. The next strip is decoded meanwhile. */
export async function* scanRaster(
  reader: RasterReader,
  stripHeight: number,
  reportProgress: (fraction: number) => void,
): AsyncGenerator<{samples: Samples; rowCount: number}> {
  const {width, height} = reader;

  function readStrip(top: number) {
    const rowCount = Math.min(stripHeight, height - top);
    const strip = readWindow(reader.levels[0], reader, {
      left: 0,
      top,
      width,
      height: rowCount,
    }).then(samples => ({samples, rowCount}));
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
    reportProgress((top + strip.rowCount) / height);
  }
}
