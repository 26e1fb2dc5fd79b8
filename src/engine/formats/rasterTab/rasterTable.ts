/** A MapInfo raster registration: a `.tab` of `Type "RASTER"` that names an image. */
import type {ControlPoint} from '../../../model/raster/geoTransform';
import {decodeAscii, decodeText} from '../common/encoding';
import {getExtension, getFileName, replaceExtension} from '../common/siblings';
import type {FileSet} from '../driver';
import {findCharsetEncoding} from '../mapinfo/charsets';

const MAX_TABLE_BYTES = 64 * 1024;
const NUMBER = String.raw`\s*([-+.\de]+)\s*`;
const CONTROL_POINT_PATTERN = new RegExp(
  String.raw`^[ \t]*\(${NUMBER},${NUMBER}\)\s*\(${NUMBER},${NUMBER}\)`,
  'gim',
);
/** Captures the datum of a projected system: what lies between its projection and its unit. */
const PROJECTED_DATUM_PATTERN = /Projection\s+\d+\s*,([^"]+),\s*"/i;

export interface RasterTable {
  /** As the table gives it, without directories. */
  imageFileName: string;
  /** The image's name in the file set, or null when it is absent. */
  imageName: string | null;
  controlPoints: ControlPoint[];
  coordSys: string | null;
}

/** Tables are often renamed together with their image, without a change to their text. */
function findImage(tableName: string, imageFileName: string, files: FileSet): string | null {
  const directory = tableName.slice(0, -getFileName(tableName).length);
  const candidates = [
    directory + imageFileName,
    replaceExtension(tableName, getExtension(imageFileName)),
  ];
  return candidates.find(candidate => files.find(candidate)) ?? null;
}

function readCoordSys(text: string): string | null {
  const clause = /^[ \t]*(CoordSys\s.+)/im.exec(text)?.[1].trim() ?? null;
  const datum = clause && PROJECTED_DATUM_PATTERN.exec(clause)?.[1];
  // Control points in degrees are geographic, whatever projection the image is said to have.
  return datum && /^[ \t]*Units\s+"degree"/im.test(text)
    ? `CoordSys Earth Projection 1,${datum}`
    : clause;
}

/** Returns null when `name` is not a raster table. */
export function readRasterTable(name: string, files: FileSet): RasterTable | null {
  const bytes =
    getExtension(name) === '.tab' ? files.find(name)?.readRange(0, MAX_TABLE_BYTES) : null;
  const asciiText = bytes ? decodeAscii(bytes) : '';
  if (!bytes || !/^[ \t]*Type\s+"?RASTER/im.test(asciiText)) {
    return null;
  }
  const text = decodeText(
    bytes,
    findCharsetEncoding(/^!charset\s+(\w+)/im.exec(asciiText)?.[1] ?? '') ?? undefined,
  );
  const imageFileName = /^[ \t]*File\s+"(?:[^"]*[\\/])?([^"]+)"/im.exec(text)?.[1] ?? '';
  return {
    imageFileName,
    imageName: findImage(name, imageFileName, files),
    controlPoints: [...text.matchAll(CONTROL_POINT_PATTERN)].map(match => {
      const [x, y, column, row] = match.slice(1).map(Number);
      return {x, y, column, row};
    }),
    coordSys: readCoordSys(text),
  };
}
