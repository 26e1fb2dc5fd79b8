import type {MapErrorCode} from '../../model/errors/map';
import type {ErrorTexts} from '../types';

export const messages = {
  canvas: 'Map canvas',
  drawing: 'Drawing the map',
  layerNotDrawn: '“{{name}}” cannot be drawn in full. {{reason}}',
  mapNotDrawn: 'Part of the map cannot be drawn. {{reason}}',
  scaleBar: 'Scale bar: {{length}}',
  meters: '{{value, number}} m',
  kilometers: '{{value, number}} km',
  scale: '1:{{denominator, number}}',
  coordinatesHint: 'Choose the projection of the coordinates',
  thumbnail: 'Map of {{name}}',
};

export const errors: ErrorTexts<MapErrorCode> = {
  dotLimitExceeded: {
    title: 'Too many dots',
    body: 'The map would have more than {{limit, number}} dots. Increase the value of one dot.',
  },
  themeFieldMissing: {
    title: 'A field of the thematic map is gone',
    body: 'It was deleted from “{{layerName}}”. Edit the thematic map and choose another field.',
  },
};
