import type {MapErrorCode} from '../../model/errors/map';
import type * as english from '../en/map';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  canvas: 'Окно карты',
  drawing: 'Карта отрисовывается',
  layerNotDrawn: 'Слой «{{name}}» показан не полностью. {{reason}}',
  mapNotDrawn: 'Не удалось показать часть карты. {{reason}}',
  scaleBar: 'Масштабная линейка: {{length}}',
  meters: '{{value, number}} м',
  kilometers: '{{value, number}} км',
  scale: '1:{{denominator, number}}',
  coordinatesHint: 'Выбрать проекцию координат',
  thumbnail: 'Карта: {{name}}',
};

export const errors: ErrorTexts<MapErrorCode> = {
  dotLimitExceeded: {
    title: 'Слишком много точек',
    body: 'На карте получится больше {{limit, number}} точек. Увеличьте вес одной точки.',
  },
  themeFieldMissing: {
    title: 'Поля тематической карты больше нет',
    body: 'Оно удалено из слоя «{{layerName}}». Откройте тематическую карту и выберите другое поле.',
  },
};
