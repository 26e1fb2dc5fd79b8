import type {FormatsErrorCode} from '../../model/errors/formats';
import type {ErrorTexts} from '../types';

export const messages = {
  omissions: {
    skippedEntities:
      '“{{name}}” lacks objects that cannot be read: {{items}}. To keep them, explode them into lines and text in your CAD program.',
    unreadMemoFields:
      'These fields of “{{name}}” are empty: {{items}}. Their text is in a .dbt or .fpt file; open the set again with that file.',
  },
  axes: {
    summary_one: '{{count, number}} feature. Check where it lands.',
    summary_other: '{{count, number}} features. Check where they land.',
    chooseColumns: 'Choose the two columns that hold the coordinates.',
    reading: 'Reading the coordinates',
    geometry: 'Geometry',
    coordinates: 'Coordinates',
    wkt: 'WKT',
    wktColumn: 'Geometry column',
    easting: 'Easting or longitude',
    northing: 'Northing or latitude',
    swap: 'Swap axes',
    swapShort: 'Swap',
    northingFirst: 'X is the northing',
    northingFirstHint: 'As surveyors write coordinates',
    warnings: {
      outsideArea: 'The data lands far outside the area of {{crsName}}. Check the projection.',
      insideAreaIfSwapped:
        'The data lands far outside the area of {{crsName}}, but fits with the axes swapped.',
      onLayersIfSwapped:
        'The data misses the other layers, but lands on them with the axes swapped.',
    },
    confirmTitle: 'Add {{name}} as it is?',
    addAnyway: 'Add anyway',
  },
};

export const errors: ErrorTexts<FormatsErrorCode> = {
  missingSibling: {
    title: '{{missingFileNames}} not found',
    body: '{{format}} data is a set of files with one name. Pick all of them together, or a ZIP of the set.',
  },
  siblingMismatch: {
    title: '{{fileName}} does not match {{siblingName}}',
    body: 'The first has {{recordCount}} records and the second has {{siblingRecordCount}}. Copy the whole set of files again.',
  },
  fileTruncated: {
    title: '{{fileName}} is cut off',
    body: 'The file ends before its data does. Copy or download it again.',
  },
  fileDamaged: {
    title: '{{fileName}} is damaged',
    body: 'Save it again from the program that made it. Details: {{detail}}',
  },
  recordDamaged: {
    title: '{{fileName}} is damaged at record {{recordNumber}}',
    body: 'Save it again from the program that made it. Details: {{detail}}',
  },
  lineDamaged: {
    title: '{{fileName}} cannot be read at line {{lineNumber}}',
    body: 'Correct that line or save the file again. Details: {{detail}}',
  },
  unsupportedVariant: {
    title: '{{fileName}} cannot be opened',
    body: 'Mensula does not read this kind of file ({{variant}}). Save a copy as GeoPackage, SHP or GeoTIFF.',
  },
  unsupportedEncoding: {
    title: 'The encoding {{encoding}} is not supported',
    body: 'Choose another encoding, or save the file as UTF-8.',
  },
  nestingTooDeep: {
    title: '{{fileName}} is nested too deeply',
    body: 'It has more than {{maxDepth}} levels, so it is probably damaged. Save it again from the program that made it.',
  },
  documentTooLarge: {
    title: '{{fileName}} is too large to read',
    body: 'The file, or one feature in it, must be read whole and is over {{maxMegabytes}} MB. Split it, or save it as GeoPackage or SHP.',
  },
  tooManyFeatures: {
    title: '{{fileName}} has too many features',
    body: 'A layer may have up to {{limit, number}} features. Split the data or cut out the area you need.',
  },
  noFeatures: {
    title: '{{fileName}} has no objects',
    body: 'The file is readable, but holds no points, lines or polygons. Check that it is the right file.',
  },
  geometryColumnsNotFound: {
    title: '{{fileName}} has no coordinates',
    body: 'A table needs two columns of coordinates, or one column of WKT geometry, under a row of column names.',
  },
  invalidCoordinate: {
    title: '{{fileName}}, line {{lineNumber}}: “{{value}}” is not a coordinate',
    body: 'Correct or clear this cell of the column “{{columnName}}”.',
  },
  ambiguousDate: {
    title: '{{fileName}}, line {{lineNumber}}: the date “{{value}}” is ambiguous',
    body: 'In the column “{{columnName}}” either the day or the month may come first. Save dates as 31.12.2024 or 2024-12-31.',
  },
  ambiguousNumber: {
    title: '{{fileName}}, line {{lineNumber}}: the number “{{value}}” is ambiguous',
    body: 'In the column “{{columnName}}” the separator may mark either a fraction or thousands. Save numbers without thousands separators.',
  },
};
