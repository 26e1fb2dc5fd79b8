import {moveOriginToCorner} from '../../../model/raster/geoTransform';
import type {GeoTransform} from '../../../model/raster/geoTransform';
import {ARC_SECONDS_PER_DEGREE} from '../../../model/units';
import type {ByteSource} from '../../io/ByteSource';
import {createSamples} from '../../raster/samples';
import {getExtension} from '../common/siblings';
import {assertRasterSize, defineRasterDriver} from '../rasterCommon/rasterDriver';
import {TextCursor} from '../rasterCommon/TextCursor';
import {DOUBLE_BYTES, hasDemHeader, readDemHeader, readFortranNumber} from './usgsDemHeader';
import type {DemHeader} from './usgsDemHeader';

const NO_DATA = -32767;
const PROFILES_PER_BLOCK = 64;
/** X, Y, base elevation, minimum and maximum. */
const PROFILE_DOUBLE_COUNT = 5;

/** Record B: one column of elevations, from south to north. */
interface Profile {
  x: number;
  startY: number;
  baseElevation: number;
  valueCount: number;
  valuesOffset: number;
}

function indexProfiles(source: ByteSource, header: DemHeader): Profile[] {
  const cursor = new TextCursor(source, header.dataOffset);
  const profiles: Profile[] = [];
  while (profiles.length < header.profileCount) {
    const [, , valueCount] = Array.from({length: 4}, () => cursor.readInteger());
    const [x, startY, baseElevation] = [0, 1, 2].map(index =>
      readFortranNumber(source, cursor.offset + index * DOUBLE_BYTES, DOUBLE_BYTES),
    );
    cursor.offset += PROFILE_DOUBLE_COUNT * DOUBLE_BYTES;
    profiles.push({x, startY, baseElevation, valueCount, valuesOffset: cursor.offset});
    for (let index = 0; index < valueCount; index++) {
      cursor.readInteger();
    }
    cursor.offset = Math.ceil(cursor.offset / header.recordBytes) * header.recordBytes;
  }
  return profiles;
}

export const usgsDemDriver = defineRasterDriver({
  format: 'USGS DEM',
  identify(name, files) {
    const source = getExtension(name) === '.dem' ? files.find(name) : null;
    return source !== null && hasDemHeader(source);
  },
  read(source) {
    const header = readDemHeader(source);
    const {minY, maxY, cellWidth, cellHeight, elevationStep} = header;
    const size = {width: header.profileCount, height: Math.round((maxY - minY) / cellHeight) + 1};
    assertRasterSize(source.name, size);
    const profiles = indexProfiles(source, header);
    const dataType = header.hasFeetElevations || elevationStep < 1 ? 'Float32' : 'Int16';

    async function readBlock(blockColumn: number) {
      const samples = createSamples(dataType, PROFILES_PER_BLOCK * size.height).fill(NO_DATA);
      const first = blockColumn * PROFILES_PER_BLOCK;
      const cursor = new TextCursor(source, 0);
      profiles.slice(first, first + PROFILES_PER_BLOCK).forEach((profile, column) => {
        cursor.offset = profile.valuesOffset;
        const bottomRow = size.height - 1 - Math.round((profile.startY - minY) / cellHeight);
        for (let row = bottomRow; row > bottomRow - profile.valueCount; row--) {
          const value = cursor.readInteger();
          if (value !== NO_DATA && row >= 0 && row < size.height) {
            samples[row * PROFILES_PER_BLOCK + column] =
              value * elevationStep + profile.baseElevation;
          }
        }
      });
      return samples;
    }

    const divisor = header.isGeographic ? ARC_SECONDS_PER_DEGREE : 1;
    const transform = moveOriginToCorner([profiles[0].x, cellWidth, 0, maxY, 0, -cellHeight]);
    return {
      kind: 'grid',
      dataType,
      noData: NO_DATA,
      geoTransform: transform.map(value => value / divisor) as GeoTransform,
      crs: header.crs,
      levels: [{...size, blockWidth: PROFILES_PER_BLOCK, blockHeight: size.height, readBlock}],
    };
  },
});
