import type {AnalysisErrorCode} from '../../model/errors/analysis';
import type * as english from '../en/analysis';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  title: 'Анализ',
  operation: 'Операция',
  operations: {buffer: 'Буфер', overlay: 'Оверлей', dissolve: 'Слияние', query: 'Запрос'},
  subtitles: {
    buffer: 'Буферные зоны вокруг объектов',
    overlay: 'Наложение одного слоя на другой',
    dissolve: 'Объединение объектов по полю',
    query: 'Поиск объектов по расположению',
  },
  empty: {
    title: 'Пока нечего анализировать',
    message: 'Добавьте слой с точками, линиями или полигонами.',
    action: 'Добавить данные',
  },
  inputLayer: 'Слой',
  otherLayer: {overlay: 'Слой наложения', query: 'Второй слой'},
  objectCount_one: '{{count, number}} объект',
  objectCount_few: '{{count, number}} объекта',
  objectCount_many: '{{count, number}} объектов',
  objectCount_other: '{{count, number}} объекта',
  layerNotReady: 'Ещё не готов',
  selectedOnly: 'Только выборка',
  selectedCount: 'Выбрано: {{count, number}}',
  filtered: 'Действует фильтр слоя',
  distance: 'Расстояние',
  units: 'Единицы',
  unitNames: {m: 'м', km: 'км'},
  segments: 'Сегментов на 90°',
  dissolveBuffers: 'Объединить в один объект',
  method: 'Способ',
  methods: {
    intersect: 'Пересечение',
    union: 'Объединение',
    difference: 'Разность',
    clip: 'Обрезка',
  },
  methodHints: {
    intersect: 'Общая часть каждой пары объектов с полями обоих слоёв',
    union: 'Все части обоих слоёв с полями обоих',
    difference: 'То, что не покрыто слоем наложения',
    clip: 'То, что покрыто слоем наложения, с полями первого слоя',
  },
  proportional: 'Делить пропорционально площади',
  proportionalNote:
    'Каждая часть получает свою долю значения, и итог не удваивается. Линии делятся по длине.',
  dissolveField: 'Объединять по полю',
  allObjects: 'Объединить все объекты',
  sums: 'Суммировать',
  sumsNote: 'Каждый новый объект получает сумму этих полей и число исходных объектов.',
  relation: 'Найти объекты, которые',
  relations: {
    intersects: 'Пересекают объекты второго слоя',
    within: 'Лежат внутри объектов второго слоя',
    contains: 'Содержат объекты второго слоя',
    withinDistance: 'Не дальше заданного расстояния',
  },
  outputName: 'Новый слой',
  nameSuffixes: {
    buffer: 'буфер',
    intersect: 'пересечение',
    union: 'объединение',
    difference: 'разность',
    clip: 'обрезка',
    dissolve: 'слияние',
    query: 'запрос',
  },
  problems: {
    distance: 'Введите расстояние больше 0 и не более {{maxKilometers, number}} км',
    otherLayer: 'Добавьте второй слой или выберите объекты в этом',
  },
  preview: {
    whole: 'Предпросмотр',
    sample: 'Предпросмотр: {{sampleCount, number}} из {{inputCount, number}}',
    empty: 'Результат пуст',
    emptySample: 'В образце ({{sampleCount, number}}) результата нет',
    failed: 'Предпросмотр недоступен',
  },
  measured: {
    plane: 'Измерено на плоскости {{projection}}',
    ellipsoid: 'Измерено на эллипсоиде',
    mixed: 'Измерено на плоскости {{projection}}, а там, где она искажает, — на эллипсоиде',
  },
  running: 'Идёт анализ…',
  result: {
    title: 'Слой «{{name}}» добавлен',
    again: 'Новый анализ',
    openTable: 'Открыть таблицу',
    showMap: 'На карту',
    select: 'Выбрать',
    ids: 'Номера объектов: {{ids}}',
    moreIds: 'Номера объектов: {{ids}} и ещё {{count, number}}',
  },
  issues: {
    repaired: 'Исправлена геометрия в слое «{{layer}}»: {{count, number}}',
    noGeometry: 'Пропущено в слое «{{layer}}», нет пригодной геометрии: {{count, number}}',
    outsideProjection: 'Пропущено в слое «{{layer}}», вне проекции: {{count, number}}',
  },
};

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
  analysisResultEmpty: {
    title: 'В результате нет объектов',
    body: 'Слой не добавлен. Проверьте слои и условие.',
  },
  analysisFailedAtFeature: {
    title: 'Не удалось обработать объект {{featureId}} слоя «{{layer}}»',
    body: 'Слой не добавлен. Нарисуйте объект заново или исключите его из выборки и повторите.',
  },
};
