import type {AnalysisErrorCode} from '../../model/errors/analysis';
import type {ErrorTexts} from '../types';

export const messages = {};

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
  analysisFailedAtFeature: {
    title: 'Object {{featureId}} of “{{layer}}” could not be processed',
    body: 'No layer was added. Redraw this object or leave it out of the selection, then run again.',
  },
};
