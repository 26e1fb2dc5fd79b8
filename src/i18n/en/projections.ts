import type {ProjectionsErrorCode} from '../../model/errors/projections';
import type {ErrorTexts} from '../types';

export const messages = {
  title: 'Projections',
  projection: 'Projection',
  choose: 'Choose a projection',
  searchPlaceholder: 'Name or EPSG code',
  count_one: '{{count, number}} projection',
  count_other: '{{count, number}} projections',
  suggested: 'Suggested',
  categories: 'Categories',
  allCategories: 'All categories',
  userCategory: 'My projections',
  userDefined: 'Your projection',
  credit: 'Derived from the EPSG Geodetic Parameter Dataset, owned by IOGP.',
  nothingFound: 'Nothing found',
  nothingFoundHint: 'Try a code such as 28407, or a few words such as UTM 37N.',
  noUserProjections: 'No projections of your own',
  noUserProjectionsHint: 'Add a local grid with New projection, or import your MAPINFOW.PRJ.',
  details: {
    kind: 'Type',
    geographic: 'Longitude / latitude',
    projected: 'Projected',
    nonEarth: 'Non-Earth',
    datum: 'Datum',
    customDatum: 'Custom',
    area: 'Area of use',
    shift: 'Shift to WGS 84',
    noShift: 'None',
    translation: 'ΔX {{x}}, ΔY {{y}}, ΔZ {{z}} m',
    rotation: 'ωX {{x}}″, ωY {{y}}″, ωZ {{z}}″, {{scale}} ppm (coordinate frame, as in MapInfo)',
    definition: 'Definition',
    syntax: 'Syntax',
    notInMapInfo: 'MapInfo has no equivalent of this projection.',
    copied: 'Definition copied',
    duplicate: 'New from this',
  },
  create: {
    title: 'New projection',
    namePlaceholder: 'MSK-50 zone 2',
    definitionHint: 'MapInfo numbers, a PROJ string or WKT',
    examples: 'Start from an example',
    testPoint: 'Test point',
    testPointLabel: 'Latitude and longitude (WGS 84)',
    testPointInvalid: 'Enter latitude and longitude, such as 55.752, 37.6175',
    testPointWaiting: 'The point’s coordinates appear here once the definition is valid.',
    testPointOutside: 'This point is outside the projection.',
    testPointNonEarth: 'A Non-Earth system has no position on the Earth.',
    added: '“{{name}}” added',
  },
  remove: {
    title: 'Delete “{{name}}”?',
    message: 'It will be removed from your projections file.',
    done: '“{{name}}” deleted',
  },
  import: {
    action: 'Import MAPINFOW.PRJ',
    title: 'Import report',
    working: 'Importing projections…',
    added_one: '{{count, number}} projection added',
    added_other: '{{count, number}} projections added',
    skipped_one: '{{count, number}} line skipped',
    skipped_other: '{{count, number}} lines skipped',
    line: 'Line {{line}}',
    nameTaken: 'Line {{line}}: this name is already taken',
  },
  layer: {
    assign: 'Assign a projection',
    assignTitle: 'Assign {{name}}?',
    assignMessage:
      'The coordinates of “{{layer}}” stay as they are and are read in this projection, so the layer may move. To convert them, use Export.',
    assignAllMessage:
      'Every layer of this workspace gets this projection, because Non-Earth layers cannot share a map with placed ones. Their coordinates stay as they are.',
    assignConfirm: 'Assign',
    assigned: 'Projection assigned',
    sameProjection: 'Drawn in its own projection',
    sameDatum: 'Reprojected to {{name}}, without a datum shift',
    shifted: 'Reprojected to {{name}}, with a datum shift',
    nonEarth:
      'This layer has no position on the Earth, so it shares a map only with other Non-Earth layers. Assign a projection to place it.',
    farOutside:
      'The layer lies far outside this projection’s area. Check the projection and the order of the axes.',
  },
};

export const errors: ErrorTexts<ProjectionsErrorCode> = {
  projectionUnexpectedToken: {
    title: 'Line {{line}}: unexpected “{{token}}”',
    body: 'Check the spelling, the commas and the number of parameters.',
  },
  projectionIncomplete: {
    title: 'Line {{line}}: something is missing after “{{token}}”',
    body: 'Add the remaining parameters or the closing bracket.',
  },
  projectionUnsupported: {
    title: 'Line {{line}}: “{{token}}” is not supported',
    body: 'Mensula does not know this projection type or parameter.',
  },
  projectionUnknownDatum: {
    title: 'Line {{line}}: unknown datum or ellipsoid “{{token}}”',
    body: 'Check it, or give the ellipsoid and the shift as numbers.',
  },
  projectionInvalidValue: {
    title: 'Line {{line}}: “{{token}}” is not a valid value',
    body: 'Check the value and the order of the parameters.',
  },
  projectionNotComputable: {
    title: 'These parameters do not make a projection',
    body: 'Check the standard parallels, the origin and the affine coefficients.',
  },
  projectionNameTaken: {
    title: 'A projection named “{{name}}” already exists',
    body: 'Choose another name.',
  },
  projectionNameInvalid: {
    title: 'A name cannot contain " \\ or ;',
    body: 'Remove these characters.',
  },
  projectionInUse: {
    title: '“{{name}}” is in use',
    body: 'Assign another projection to its layers in “{{workspace}}” first.',
  },
  projectionFileEmpty: {
    title: '{{file}} is not a projections file',
    body: 'Choose MAPINFOW.PRJ from the MapInfo installation, or a text file in the same syntax.',
  },
};
