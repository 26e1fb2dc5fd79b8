import type {CartographyErrorCode} from '../../model/errors/cartography';
import type {ErrorTexts} from '../types';

export const messages = {
  geometries: {point: 'Points', line: 'Lines', polygon: 'Polygons'},
  legend: {
    title: 'Legend',
    changeColor: 'Change colour: {{label}}',
    noValue: 'No value',
    emptyText: 'Empty text',
    otherValues: 'Other values',
    negativeValues: 'Below zero',
    dotValue: '1 dot = {{value}}',
    chartSize: 'Full size = {{value}}',
  },
};

export const errors: ErrorTexts<CartographyErrorCode> = {
  themeFieldNotNumeric: {
    title: '“{{fieldName}}” is not a number field',
    body: 'This kind of map compares amounts. Choose a number field, or use Individual values.',
  },
  fieldHasNoValues: {
    title: '“{{fieldName}}” has no values',
    body: 'The field is empty in every feature that the layer shows. Choose another field.',
  },
  dotValueTooSmall: {
    title: 'Too many dots to draw',
    body: 'This value gives {{dotCount, number}} dots, and a map holds {{limit, number}}. Use a larger value.',
  },
};
