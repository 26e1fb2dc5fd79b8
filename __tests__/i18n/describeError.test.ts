import {describeError, i18n} from '../../src/i18n';
import {AppError, serializeError} from '../../src/model/errors/AppError';

test('a serialized error is translated with its parameters', () => {
  const error = new AppError('crsFileMissing', '', {fileName: 'a&b.prj', layerName: 'a&b'});

  expect(describeError(serializeError(error)).title).toBe('a&b.prj is missing');
});

test('any other thrown value shows its message', () => {
  expect(describeError(new TypeError('x is null')).body).toContain('x is null');
});

test('Russian counts take all three plural forms', () => {
  const t = i18n.getFixedT('ru', 'shell');

  expect([21, 3, 11].map(count => t('layerCount', {count}))).toEqual([
    '21 слой',
    '3 слоя',
    '11 слоёв',
  ]);
});
