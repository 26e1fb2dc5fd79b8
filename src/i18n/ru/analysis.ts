import type {AnalysisErrorCode} from '../../model/errors/analysis';
import type * as english from '../en/analysis';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<AnalysisErrorCode> = {
  invalidGeometry: {
    title: 'Геометрия некорректна',
    body: 'Исправьте её функцией ST_MakeValid или нарисуйте заново и повторите.',
  },
  invalidWkt: {
    title: 'Ошибка в WKT, символ {{position}}',
    body: 'Пример записи: POINT(37.6 55.7) или POLYGON((0 0, 1 0, 1 1, 0 0)).',
  },
  overlayFailed: {
    title: 'Не удалось совместить эти объекты',
    body: 'Их границы слишком запутаны. Упростите объекты и повторите.',
  },
  geometryOutsideProjection: {
    title: 'Геометрия выходит за пределы проекции «{{projection}}»',
    body: 'Проверьте проекцию слоя в его свойствах.',
  },
  invalidAnalysisDistance: {
    title: 'Недопустимое расстояние',
    body: 'Введите расстояние больше 0 и не более {{maxKilometers, number}} км.',
  },
  invalidBufferSegments: {
    title: 'Недопустимое число сегментов',
    body: 'Введите целое число от {{min}} до {{max}}.',
  },
  analysisFieldNotFound: {
    title: 'Поля «{{field}}» нет',
    body: 'Возможно, оно переименовано или удалено. Выберите другое поле.',
  },
  analysisFieldNotNumeric: {
    title: 'Поле «{{field}}» не числовое',
    body: 'Суммировать и делить по площади можно только числа. Выберите другое поле.',
  },
  analysisFailedAtFeature: {
    title: 'Не удалось обработать объект {{featureId}} слоя «{{layer}}»',
    body: 'Слой не добавлен. Нарисуйте объект заново или исключите его из выборки и повторите.',
  },
};
