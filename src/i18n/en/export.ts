import type {ExportErrorCode} from '../../model/errors/export';
import type {ErrorTexts} from '../types';

export const messages = {
  title: 'Export',
  features_one: '{{name}} · {{count, number}} feature',
  features_other: '{{name}} · {{count, number}} features',
  rows_one: '{{name}} · {{count, number}} row',
  rows_other: '{{name}} · {{count, number}} rows',
  scope: 'What to export',
  wholeLayer: 'Whole layer',
  selection: 'Selection',
  format: 'Format',
  formats: {
    SHP: 'An ESRI shapefile, in a ZIP.',
    TAB: 'A MapInfo table with its styles and texts, in a ZIP.',
    MIF: 'MapInfo interchange files with styles and texts, in a ZIP.',
    GPKG: 'One file for QGIS, ArcGIS and recent MapInfo.',
    GeoJSON: 'For web maps, which expect WGS 84.',
    KML: 'For Google Earth and navigators. Always in WGS 84.',
    CSV: 'For spreadsheets. Geometry goes into columns.',
  },
  separator: 'Separator',
  comma: 'Comma (1.5)',
  semicolon: 'Semicolon (1,5)',
  projection: 'Projection',
  changes: 'What this format changes',
  checking: 'Checking the data…',
  nothingLost: 'Geometry and attributes are kept',
  preparing: 'Preparing the rows…',
  working: 'Exporting…',
  save: 'Save',
  share: 'Share',
  saved: '{{fileName}} saved',
  warnings: {
    fieldsRenamed: {title: 'Fields are renamed', body: '{{items}}'},
    textCut: {title: 'Text is cut at 254 bytes', body: '{{items}}'},
    storedAsText: {title: 'Some fields become text', body: '{{items}}'},
    nullsReplaced: {title: 'Empty values become 0 or No', body: '{{items}}'},
    tooManyFields: {
      title: 'Too many fields',
      body: 'Desktop programs may refuse more than {{items}}.',
    },
    splitByGeometry: {title: 'One file for each kind of geometry', body: '{{items}}'},
    zDropped: {title: 'Heights (Z) are dropped', body: 'SHP and GeoPackage keep them.'},
    mDropped: {title: 'Measures (M) are dropped', body: 'SHP and GeoPackage keep them.'},
    stylesDropped: {title: 'Feature styles are dropped', body: 'TAB and MIF/MID keep them.'},
    tooManyStyles: {title: 'Styles past the 255th are replaced', body: 'MIF/MID keeps them all.'},
    textObjectsAsPoints: {
      title: 'Text objects become points',
      body: 'Their text goes into a field.',
    },
    crsNotStored: {
      title: 'The file does not name its projection',
      body: 'Tell the recipient, or export in WGS 84.',
    },
    encodingChanged: {
      title: 'The encoding changes',
      body: 'The original one lacks some characters, so {{items}} is used.',
    },
    needsUnicodeMapInfo: {
      title: 'Needs MapInfo Pro 15.2 or later',
      body: 'The table has Unicode text or 64-bit integers.',
    },
    boundsChanged: {
      title: 'The table gets new Bounds',
      body: 'Some features lie outside the original ones.',
    },
    coarseGrid: {
      title: 'Coordinates are rounded',
      body: 'A table this large has a {{items}} cm grid. MIF/MID is not rounded.',
    },
    formulasEscaped: {
      title: 'Text that looks like a formula gets an apostrophe',
      body: '{{items}}',
    },
  },
  archive: {
    share: 'Share as one file',
    save: 'Save as one file',
    note: 'The file holds layers, styles and reports, without passwords or keys.',
    packing: 'Packing the workspace…',
    import: 'Import a workspace',
    unpacking: 'Unpacking the workspace…',
    imported: '“{{name}}” imported',
  },
};

export const errors: ErrorTexts<ExportErrorCode> = {
  exportOutsideProjection: {
    title: 'Feature {{featureId}} is outside {{projection}}',
    body: 'Choose a projection that covers all the data, or export a selection.',
  },
  exportNeedsEarthCrs: {
    title: 'Non-Earth coordinates cannot be converted',
    body: 'Choose another format or projection, or assign the layer a projection in Properties.',
  },
  exportCrsUnsupported: {
    title: 'MapInfo has no equivalent of {{projection}}',
    body: 'Choose another projection or format.',
  },
  exportRecordTooLong: {
    title: 'A row is too long for this format',
    body: 'Export as GeoPackage, or with fewer text fields.',
  },
  exportTooLarge: {
    title: '{{fileName}} would exceed 2 GB',
    body: 'Export as GeoPackage, or export a selection.',
  },
  archiveInvalid: {
    title: '{{fileName}} is not a complete workspace file',
    body: 'Choose a .mensula file, or ask for it to be sent again. To open other data, use Add data in a workspace.',
  },
  archiveWhileImporting: {
    title: '“{{layerName}}” is still being opened',
    body: 'Try again when it is ready.',
  },
};
