import type {AnalysisErrorCode} from '../../model/errors/analysis';
import type {ErrorTexts} from '../types';

export const messages = {
  title: 'Analysis',
  operation: 'Operation',
  operations: {buffer: 'Buffer', overlay: 'Overlay', dissolve: 'Dissolve', query: 'Query'},
  subtitles: {
    buffer: 'Zones around features',
    overlay: 'Cut one layer by another',
    dissolve: 'Merge features by a field',
    query: 'Find features by location',
  },
  empty: {
    title: 'Nothing to analyse yet',
    message: 'Add a layer with points, lines or polygons.',
    action: 'Add data',
  },
  inputLayer: 'Layer',
  otherLayer: {overlay: 'Overlay layer', query: 'Features of layer'},
  objectCount_one: '{{count, number}} feature',
  objectCount_other: '{{count, number}} features',
  layerNotReady: 'Not ready yet',
  selectedOnly: 'Selected features only',
  selectedCount: '{{count, number}} selected',
  filtered: 'The layer’s filter applies',
  distance: 'Distance',
  units: 'Units',
  unitNames: {m: 'm', km: 'km'},
  segments: 'Segments per 90°',
  dissolveBuffers: 'Merge into one feature',
  method: 'Method',
  methods: {intersect: 'Intersect', union: 'Union', difference: 'Difference', clip: 'Clip'},
  methodHints: {
    intersect: 'The common part of each pair, with the fields of both layers',
    union: 'All parts of both layers, with the fields of both',
    difference: 'What the overlay layer does not cover',
    clip: 'What the overlay layer covers, with the fields of the first layer',
  },
  proportional: 'Split by area',
  proportionalNote:
    'Each piece gets its share of the value, so a total is not counted twice. Lines are split by length.',
  dissolveField: 'Merge features with the same',
  allObjects: 'Merge all features',
  sums: 'Add up',
  sumsNote: 'Each merged feature gets the total of these fields and a count of its features.',
  relation: 'Find features that',
  relations: {
    intersects: 'Intersect',
    within: 'Are within',
    contains: 'Contain',
    withinDistance: 'Are within a distance of',
  },
  outputName: 'New layer',
  nameSuffixes: {
    buffer: 'buffer',
    intersect: 'intersection',
    union: 'union',
    difference: 'difference',
    clip: 'clip',
    dissolve: 'dissolved',
    query: 'found',
  },
  problems: {
    distance: 'Enter a distance above 0 and at most {{maxKilometers, number}} km',
    otherLayer: 'Add a second layer, or select features in this one',
  },
  preview: {
    whole: 'Preview',
    sample: 'Preview: {{sampleCount, number}} of {{inputCount, number}}',
    empty: 'No result',
    emptySample: 'No result in the {{sampleCount, number}} previewed',
    failed: 'No preview',
  },
  measured: {
    plane: 'Measured in the plane of {{projection}}',
    ellipsoid: 'Measured on the ellipsoid',
    mixed:
      'Measured in the plane of {{projection}}, and on the ellipsoid where that plane distorts',
  },
  running: 'Analysing…',
  result: {
    title: 'Layer “{{name}}” added',
    again: 'New analysis',
    openTable: 'Open the table',
    showMap: 'Show on map',
    select: 'Select',
    ids: 'Feature IDs: {{ids}}',
    moreIds: 'Feature IDs: {{ids}} and {{count, number}} more',
  },
  issues: {
    repaired: 'Invalid geometry repaired in “{{layer}}”: {{count, number}}',
    noGeometry: 'Left out of “{{layer}}”, without usable geometry: {{count, number}}',
    outsideProjection: 'Left out of “{{layer}}”, outside the projection: {{count, number}}',
  },
};

export const errors: ErrorTexts<AnalysisErrorCode> = {
  invalidGeometry: {
    title: 'The geometry is not valid',
    body: 'Repair it with ST_MakeValid or redraw it, then try again.',
  },
  invalidWkt: {
    title: 'The WKT has a mistake at character {{position}}',
    body: 'Write it like POINT(37.6 55.7) or POLYGON((0 0, 1 0, 1 1, 0 0)).',
  },
  overlayFailed: {
    title: 'These shapes could not be combined',
    body: 'Their edges are too tangled. Simplify them and try again.',
  },
  geometryOutsideProjection: {
    title: 'The geometry lies outside “{{projection}}”',
    body: 'Check the layer’s projection in its properties.',
  },
  invalidAnalysisDistance: {
    title: 'The distance is out of range',
    body: 'Enter a distance above 0 and at most {{maxKilometers, number}} km.',
  },
  invalidBufferSegments: {
    title: 'The number of segments is out of range',
    body: 'Enter a whole number from {{min}} to {{max}}.',
  },
  analysisFieldNotFound: {
    title: 'There is no field “{{field}}”',
    body: 'It may have been renamed or deleted. Choose another field.',
  },
  analysisFieldNotNumeric: {
    title: '“{{field}}” is not a numeric field',
    body: 'Only numbers can be summed or split by area. Choose another field.',
  },
  analysisResultEmpty: {
    title: 'The result has no features',
    body: 'No layer was added. Check the layers and the condition.',
  },
  analysisFailedAtFeature: {
    title: 'Feature {{featureId}} of “{{layer}}” could not be processed',
    body: 'No layer was added. Redraw this feature or leave it out of the selection, then run again.',
  },
};
