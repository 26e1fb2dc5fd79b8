import {WGS84} from '../../src/model/projections/crs';
import {createTransformer} from '../../src/model/projections/transform';
import {resolveCrsDeclarations} from '../../src/model/protocol/projections';
import {readJsonFile, type ConformanceCase} from './conformanceCase';

interface ControlPoint {
  epsg: number;
  name: string;
  proj4: string;
  wgs84: [longitude: number, latitude: number];
  projected: [easting: number, northing: number];
}

const GIVEN_DEFINITION_METERS = 0.05;
/** The projections file may have another published shift for the datum. */
const OTHER_SHIFT_METERS = 30;
const INVERSE_TOLERANCE = {absolute: 1e-6};

/** Each point is checked against its own PROJ string, and against the bundled entry of its code. */
export function createCrsCases(filePath: string): ConformanceCase[] {
  return readJsonFile<ControlPoint[]>(filePath).map(({epsg, name, proj4, wgs84, projected}) => ({
    name: `crs/EPSG:${epsg} ${name}`,
    isWorkspaceFree: true,
    async check(app, mismatches) {
      const [given, bundled] = await app.context.engine.call(resolveCrsDeclarations, {
        declarations: [
          {type: 'text', text: proj4},
          {type: 'epsg', code: epsg},
        ],
      });
      if (!given || !bundled) {
        mismatches.add('resolved systems', [given?.id, bundled?.id], [proj4, epsg]);
        return;
      }
      mismatches.checkAllClose(
        'projected',
        createTransformer(WGS84, given).transformPoint(...wgs84),
        projected,
        {absolute: GIVEN_DEFINITION_METERS / given.metersPerUnit},
      );
      mismatches.checkAllClose(
        'wgs84',
        createTransformer(given, WGS84).transformPoint(...projected),
        wgs84,
        INVERSE_TOLERANCE,
      );
      mismatches.checkAllClose(
        'projected by code',
        createTransformer(WGS84, bundled).transformPoint(...wgs84),
        projected,
        {absolute: OTHER_SHIFT_METERS / bundled.metersPerUnit},
      );
    },
  }));
}
