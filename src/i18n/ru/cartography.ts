import type {CartographyErrorCode} from '../../model/errors/cartography';
import type * as english from '../en/cartography';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  geometries: {point: 'Точки', line: 'Линии', polygon: 'Полигоны'},
  legend: {
    title: 'Легенда',
    changeColor: 'Изменить цвет: {{label}}',
    noValue: 'Нет значения',
    emptyText: 'Пустая строка',
    otherValues: 'Остальные значения',
    negativeValues: 'Меньше нуля',
    dotValue: '1 точка = {{value}}',
    chartSize: 'Полный размер = {{value}}',
  },
};

export const errors: ErrorTexts<CartographyErrorCode> = {
  themeFieldNotNumeric: {
    title: 'Поле «{{fieldName}}» не числовое',
    body: 'Такая карта сравнивает величины. Выберите числовое поле или тип «Отдельные значения».',
  },
  fieldHasNoValues: {
    title: 'В поле «{{fieldName}}» нет значений',
    body: 'Поле пусто у всех объектов, которые показывает слой. Выберите другое поле.',
  },
  dotValueTooSmall: {
    title: 'Слишком много точек',
    body: 'При таком весе точек будет {{dotCount, number}}, а карта вмещает {{limit, number}}. Увеличьте вес.',
  },
};
