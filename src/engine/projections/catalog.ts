import type {Bounds} from '../../model/geometry';
import {parseFileLine, PROJECTIONS_ASSET_NAME} from '../../model/projections/projectionsFile';
import type {ProjectionLine} from '../../model/projections/projectionsFile';
import {readAllBytes, type ByteSource} from '../io/ByteSource';
import type {CrsDefinition} from './definition';
import {parseProjString} from './projString';
import {normalizeName} from './tokens';

export interface AssetReader {
  openAsset(name: string): ByteSource;
}

/** One system of the bundled projections file. */
export interface CatalogEntry {
  name: string;
  nameRu?: string;
  epsg: number | null;
  definition: CrsDefinition;
  /** EPSG code of the geographic system. */
  datumCode: number;
  isNorthingFirst: boolean;
  areaOfUse: Bounds;
  /** Of a geographic system: the names of itself, its datum and its ellipsoid in each WKT dialect. */
  wktNames: {ogc?: string[]; esri?: string[]};
}

/** The bundled projections file. Lines are found by text search and parsed only when used. */
export class Catalog {
  readonly lines: string[];

  constructor(text: string) {
    this.lines = text.split('\n');
  }

  /** Also finds the horizontal part of a compound or three-dimensional system. */
  findByCode(code: number): CatalogEntry | undefined {
    const line =
      this.lines.find(candidate => candidate.includes(`\\p${code}"`)) ??
      this.findLineByListItem('codes', String(code));
    return line === undefined ? undefined : parseEntry(line);
  }

  /** Finds the geographic system whose name, datum name or alias is `name`. */
  findDatumByName(name: string): CatalogEntry | undefined {
    const key = normalizeName(name);
    const line = key ? this.findLineByListItem('aliases', key) : undefined;
    return line === undefined ? undefined : parseEntry(line);
  }

  listByDatum(datumCode: number, method: string): CatalogEntry[] {
    return this.lines
      .filter(line => line.includes(` datum=${datumCode} `) && line.includes(`+proj=${method} `))
      .map(parseEntry);
  }

  listGeographic(): CatalogEntry[] {
    return this.lines.filter(line => line.includes('+proj=longlat ')).map(parseEntry);
  }

  private findLineByListItem(attribute: string, item: string): string | undefined {
    const pattern = new RegExp(` ${attribute}=(\\w+,)*${item}\\b`);
    return this.lines.find(line => pattern.test(line));
  }
}

function parseEntry(line: string): CatalogEntry {
  const {name, epsg, definition, attributes} = parseFileLine(line) as ProjectionLine;
  return {
    name,
    nameRu: attributes.ru,
    epsg,
    definition: parseProjString(definition).definition,
    datumCode: Number(attributes.datum),
    isNorthingFirst: attributes.axes === 'NE',
    areaOfUse: attributes.area.split(',').map(Number) as Bounds,
    wktNames: {ogc: attributes.ogc?.split('|'), esri: attributes.esri?.split('|')},
  };
}

let loadedCatalog: Catalog | undefined;

/** Reads the bundled file on first use. */
export function getCatalog(assets: AssetReader): Catalog {
  loadedCatalog ??= new Catalog(
    new TextDecoder().decode(readAllBytes(assets.openAsset(PROJECTIONS_ASSET_NAME))),
  );
  return loadedCatalog;
}
