import proj4 from 'proj4';

import {METERS_PER_DEGREE, WEB_MERCATOR, WGS84} from '../../model/projections/crs';
import type {Crs, CrsDeclaration} from '../../model/projections/crs';
import type {ByteSource} from '../io/ByteSource';

export interface AssetReader {
  openAsset(name: string): ByteSource;
}

/** Returns the system that a file or service declares, or null when it is unknown. */
export function resolveCrs(declaration: CrsDeclaration, _context: AssetReader): Crs | null {
  if (declaration.type === 'mapInfo') {
    return /Projection\s+1\s*,\s*104/i.test(declaration.coordSys) ? WGS84 : null;
  }
  const text = declaration.type === 'epsg' ? `EPSG:${declaration.code}` : declaration.text.trim();
  const builtIn = [WGS84, WEB_MERCATOR].find(crs => crs.id === text);
  if (builtIn) {
    return builtIn;
  }
  try {
    const isGeographic = new proj4.Proj(text).names.includes('longlat');
    return {
      id: text,
      name: /"([^"]*)"/.exec(text)?.[1] ?? text,
      epsg: declaration.type === 'epsg' ? declaration.code : null,
      kind: isGeographic ? 'geographic' : 'projected',
      proj4: text,
      metersPerUnit: isGeographic ? METERS_PER_DEGREE : 1,
    };
  } catch {
    // proj4 throws for text that it cannot parse.
    return null;
  }
}
