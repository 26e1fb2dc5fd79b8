import proj4 from 'proj4';

import {AppError, getErrorMessage} from '../../model/errors/AppError';
import type {Crs} from '../../model/projections/crs';
import {getUserCrsIdPrefix, type ProjectionEntry} from '../../model/projections/projectionsFile';
import type {Catalog} from './catalog';
import type {ParsedCrs} from './definition';
import {createCatalogCrs, identifyCrs} from './identifyCrs';
import {formatProjString} from './projString';
import {parseDefinition} from './resolveCrs';

/** Returns the system of a list entry. Throws an `AppError` for a bad user definition. */
export function resolveEntry(entry: ProjectionEntry, catalog: Catalog): Crs {
  const bundled =
    entry.isUserDefined || entry.epsg === null ? undefined : catalog.findByCode(entry.epsg);
  if (bundled) {
    return createCatalogCrs(bundled, catalog);
  }
  const crs = identifyCrs(parseUsableDefinition(entry.definition), catalog);
  return entry.isUserDefined
    ? {...crs, id: getUserCrsIdPrefix(entry.name) + crs.id, name: entry.name, nameRu: undefined}
    : crs;
}

/** Parses `text` and checks that its parameters make a projection that can be computed. */
export function parseUsableDefinition(text: string): ParsedCrs {
  const parsed = parseDefinition(text);
  const {definition} = parsed;
  if (definition.method === 'nonEarth') {
    return parsed;
  }
  const {lon_0, lonc, lat_0, lat_1} = definition.parameters;
  const origin = [(lon_0 ?? lonc ?? 0) + definition.primeMeridian, lat_1 ?? lat_0 ?? 0];
  const [a, b, , d, e] = definition.affine ?? [1, 0, 0, 0, 1];
  let detail = 'the origin has no finite coordinates';
  try {
    if (
      proj4('WGS84', formatProjString(definition), origin).every(Number.isFinite) &&
      a * e !== b * d
    ) {
      return parsed;
    }
  } catch (error) {
    detail = getErrorMessage(error);
  }
  throw new AppError('projectionNotComputable', `The projection cannot be computed: ${detail}`);
}
