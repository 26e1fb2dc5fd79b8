import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createMemorySource} from '../../src/engine/io/ByteSource';
import {resolveCrs} from '../../src/engine/projections/resolveCrs';
import {WGS84} from '../../src/model/projections/crs';
import {createTransformer} from '../../src/model/projections/transform';

export const assets = {
  openAsset: name =>
    createMemorySource(
      name,
      readFileSync(path.join(__dirname, '../../src/assets/projections', name)),
    ),
};

export const MOSCOW = [37.6175, 55.752];
/** `MOSCOW` in Pulkovo 1942 zone 7 with shift EPSG:5044, from PROJ. */
export const MOSCOW_IN_ZONE_7 = [7413309.67, 6181917.78];

export const ESRI_ZONE_7 =
  'PROJCS["Pulkovo_1942_GK_Zone_7",GEOGCS["GCS_Pulkovo_1942",DATUM["D_Pulkovo_1942",SPHEROID["Krasovsky_1940",6378245.0,298.3]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Gauss_Kruger"],PARAMETER["False_Easting",7500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",39.0],PARAMETER["Scale_Factor",1.0],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

export const resolveText = text => resolveCrs({type: 'text', text}, assets);
export const resolveCode = code => resolveCrs({type: 'epsg', code}, assets);
export const projectPoint = (crs, [longitude, latitude]) =>
  createTransformer(WGS84, crs).transformPoint(longitude, latitude);
export const getDistance = (first, second) =>
  Math.hypot(first[0] - second[0], first[1] - second[1]);
