import {PNG} from 'pngjs';
import {openFiles, readPixels} from './rasterFixtures';

test.each([0, 1, 2, 3, 4])('a PNG with row filter %i is decoded', async filterType => {
  const image = new PNG({width: 40, height: 30});
  // Few distinct values give the ties of the Paeth predictor.
  image.data.forEach((_, index) => {
    image.data[index] = (Math.imul(index * index + 1, 0x9e3779b1) >>> 29) * 36;
  });

  const reader = await openFiles('noise.png', {'noise.png': PNG.sync.write(image, {filterType})});

  expect(await readPixels(reader)).toEqual([...image.data]);
});
