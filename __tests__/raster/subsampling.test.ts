import {readWindow} from '../../src/engine/raster/readWindow';
import {openFiles} from './rasterFixtures';

test.each(['deflate.tif', 'floatPredictor.tif', 'noiseLzw.tif'])(
  'the subsampled blocks of %s equal its whole blocks, subsampled',
  async fileName => {
    const reader = await openFiles(fileName);
    const [level] = reader.levels;
    const generalLevel = {...level, readSubsampledBlock: undefined};
    const step = 4;
    const [width, height] = [Math.ceil(level.width / step), Math.ceil(level.height / step)];
    const window = {left: 0, top: 0, width, height};

    expect(level.readSubsampledBlock).toBeDefined();
    expect(await readWindow(level, reader, window, step)).toEqual(
      await readWindow(generalLevel, reader, window, step),
    );
  },
);
