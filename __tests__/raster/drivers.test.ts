import {rasterDrivers} from '../../src/engine/formats/rasterDrivers';
import {resolveCrs} from '../../src/engine/projections/resolveCrs';
import {WGS84} from '../../src/model/projections/crs';
import {createTransformer} from '../../src/model/projections/transform';
import {
  assets,
  createFiles,
  createPattern,
  loadFixture,
  openFiles,
  readPixels,
  UTM_TRANSFORM,
} from './rasterFixtures';

const LOSSLESS_FIXTURES = [
  ['deflate.tif', 3],
  ['bigEndian.tif', 1],
  ['floatPredictor.tif', 1],
  ['planar.tif', 3],
  ['zstd.tif', 1],
  ['lerc.tif', 1],
  ['sixteenBit.png', 3],
  ['bitmap.bmp', 3],
  ['tiledRgba.jp2', 4],
  ['erdas.img', 1],
  ['ascii.asc', 1],
  ['interleaved.bil', 2],
  ['surferText.grd', 1],
  ['surfer6.grd', 1],
  ['surfer7.grd', 1],
];

const RASTER_TABLE = `!table
!version 300
Definition Table
  File "C:\\maps\\BITMAP.bmp"
  Type "RASTER"
  (7200000,5200000) (0,0) Label "1",
  (7200370,5200000) (37,0) Label "2",
  (7200000,5199710) (0,29) Label "3"
  CoordSys Earth Projection 8, 1001, "m", 39, 0, 1, 7500000, 0
  Units "m"`;

const closeTo = values => values.map(value => expect.closeTo(value, 6));

function listEntries(contentByName) {
  const files = createFiles(contentByName);
  return files.names.filter(name => rasterDrivers.some(driver => driver.identify(name, files)));
}

describe('pixels', () => {
  test.each([...LOSSLESS_FIXTURES, ['usgs.dem', 1]])(
    '%s has the values that GDAL wrote',
    async (name, bandCount) => {
      expect(await readPixels(await openFiles(name))).toEqual(createPattern(bandCount));
    },
  );

  test('a Vertical Mapper grid has the written values to its 16-bit precision', async () => {
    const pixels = await readPixels(await openFiles('verticalMapper.grd'));

    expect(pixels).toEqual(createPattern(1).map(value => expect.closeTo(value, 1)));
  });

  test.each(['bilevelGroup3.tif', 'bilevelGroup4.tif'])('%s has the written bits', async name => {
    expect(await readPixels(await openFiles(name))).toEqual(
      createPattern(1).map(value => Number(value >= 100)),
    );
  });

  test('the masked cells of a LERC grid are NaN', async () => {
    const expectedValues = createPattern(1).map(value => (value < 100 ? value : NaN));
    expect(await readPixels(await openFiles('lercMask.tif'))).toEqual(expectedValues);
  });

  test('the mask of a LERC image is its alpha band', async () => {
    const pixels = await readPixels(await openFiles('lercAlpha.tif'));
    const expectedAlphas = createPattern(1).map(value => (value < 100 ? 255 : 0));
    expect(pixels.filter((_, index) => index % 4 === 3)).toEqual(expectedAlphas);
  });

  test('an LZW strip that uses all 4,096 codes is decoded', async () => {
    let state = 1;
    const noise = Array.from(
      {length: 128 * 128},
      () => (state = (state * 48271) % 2147483647) % 256,
    );

    expect(await readPixels(await openFiles('noiseLzw.tif'))).toEqual(noise);
  });

  test('an ASCII grid may have decimal commas', async () => {
    const text = 'ncols 2\nnrows 1\nxllcorner 0\nyllcorner 0\ncellsize 0,5\n1,5 -2,25';

    expect(await readPixels(await openFiles('a.asc', {'a.asc': text}))).toEqual([1.5, -2.25]);
  });

  test('a JPEG 2000 offers its reduced levels', async () => {
    const {levels} = await openFiles('tiledRgba.jp2');

    expect(levels.map(level => level.width)).toEqual([37, 19, 10]);
  });
});

describe('georeferencing', () => {
  test.each([...LOSSLESS_FIXTURES.map(([name]) => name), 'verticalMapper.grd'])(
    '%s has the corner and cell size that GDAL wrote',
    async name => {
      expect((await openFiles(name)).geoTransform).toEqual(closeTo(UTM_TRANSFORM));
    },
  );

  test('a PixelIsPoint GeoTIFF starts at the outer corner of its first cell', async () => {
    expect((await openFiles('pixelIsPoint.tif')).geoTransform).toEqual(closeTo(UTM_TRANSFORM));
  });

  test('a GeoTIFF with only a ModelTransformation keeps its rotation', async () => {
    expect((await openFiles('rotated.tif')).geoTransform).toEqual([
      400000, 24, 18, 6180000, 18, -24,
    ]);
  });

  test('GMLJP2 in EPSG:4326 is read latitude first', async () => {
    expect((await openFiles('latitudeFirst.jp2')).geoTransform).toEqual(
      closeTo([37, 0.25, 0, 56, 0, -0.125]),
    );
  });

  test('user-defined GeoKeys give the position that PROJ gives', async () => {
    const crs = resolveCrs((await openFiles('customCrs.tif')).crs, assets);

    expect(createTransformer(crs, WGS84).transformPoint(2200000, 470000)).toEqual(
      closeTo([37.68165162, 55.76591822]),
    );
  });

  test('an image without a world file has no transform', async () => {
    const content = {'a.bmp': loadFixture('bitmap.bmp')['bitmap.bmp']};

    expect((await openFiles('a.bmp', content)).geoTransform).toBeNull();
  });

  test('a world file that sends a corner to infinity leaves the image unplaced', async () => {
    const files = {...loadFixture('bitmap.bmp'), 'bitmap.wld': '1e308 0 0 -30 0 0'};
    expect((await openFiles('bitmap.bmp', files)).geoTransform).toBeNull();
  });

  test('an .aux.xml takes priority over a world file', async () => {
    const auxiliary = '<PAMDataset><GeoTransform>5, 2, 0, 9, 0, -2</GeoTransform></PAMDataset>';
    const content = {...loadFixture('bitmap.bmp'), 'bitmap.bmp.aux.xml': auxiliary};

    expect((await openFiles('bitmap.bmp', content)).geoTransform).toEqual([5, 2, 0, 9, 0, -2]);
  });

  test('a raster table places its image by its control points', async () => {
    const reader = await openFiles('sheet.tab', {
      ...loadFixture('bitmap.bmp'),
      'sheet.tab': RASTER_TABLE,
    });

    expect(reader.geoTransform).toEqual(closeTo([7200000, 10, 0, 5200000, 0, -10]));
  });

  test('a raster table and its image are one dataset', () => {
    expect(listEntries({...loadFixture('bitmap.bmp'), 'sheet.tab': RASTER_TABLE})).toEqual([
      'sheet.tab',
    ]);
  });

  test('a Vertical Mapper grid and its table are one dataset', () => {
    expect(listEntries(loadFixture('verticalMapper.grd'))).toEqual(['verticalMapper.grd']);
  });
});

describe('bad files', () => {
  test.each([
    ...LOSSLESS_FIXTURES.map(([name]) => name),
    'photo.jpg',
    'usgs.dem',
    'verticalMapper.grd',
  ])('%s is refused by name when it is cut off', async name => {
    const content = loadFixture(name);
    const cutContent = {...content, [name]: content[name].subarray(0, content[name].length * 0.7)};

    await expect(openFiles(name, cutContent)).rejects.toMatchObject({
      code: expect.stringMatching(/^file(Truncated|Damaged)$/),
      parameters: {fileName: name},
    });
  });

  test('a header that declares more cells than the file holds is refused', async () => {
    const text = 'ncols 2000000000\nnrows 2000000000\nxllcorner 0\nyllcorner 0\ncellsize 1\n1 2';

    await expect(openFiles('a.asc', {'a.asc': text})).rejects.toMatchObject({
      code: 'fileTruncated',
    });
  });

  test('a compressed image too large to decode at once is refused', async () => {
    const bytes = Buffer.from(loadFixture('photo.jpg')['photo.jpg']);
    bytes.writeUInt32BE(0xffffffff, bytes.indexOf('ffc0', 0, 'hex') + 5);

    await expect(openFiles('a.jpg', {'a.jpg': bytes})).rejects.toMatchObject({
      code: 'rasterBlockTooLarge',
    });
  });

  test('a word among the values of a grid is named', async () => {
    const text = 'ncols 2\nnrows 1\nxllcorner 0\nyllcorner 0\ncellsize 1\n1 two';

    await expect(openFiles('a.asc', {'a.asc': text})).rejects.toThrow('"two"');
  });

  test('a raster table names its missing image', async () => {
    await expect(openFiles('sheet.tab', {'sheet.tab': RASTER_TABLE})).rejects.toMatchObject({
      code: 'rasterImageMissing',
      parameters: {imageName: 'BITMAP.bmp'},
    });
  });

  test('a .flt names its missing header', async () => {
    await expect(openFiles('a.flt', {'a.flt': '1234'})).rejects.toMatchObject({
      parameters: {missingExtensions: ['.hdr']},
    });
  });

  test('an incomplete ArcInfo grid names its missing files', async () => {
    await expect(
      openFiles('dem/hdr.adf', {'dem/hdr.adf': '', 'dem/w001001.adf': ''}),
    ).rejects.toMatchObject({parameters: {missingNames: 'w001001x.adf, dblbnd.adf'}});
  });

  test('a MIG grid gets its own message', async () => {
    await expect(openFiles('a.mig', {'a.mig': ''})).rejects.toMatchObject({code: 'migUnsupported'});
  });
});
