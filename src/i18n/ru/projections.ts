import type {ProjectionsErrorCode} from '../../model/errors/projections';
import type * as english from '../en/projections';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  title: 'Проекции',
  projection: 'Проекция',
  choose: 'Выбор проекции',
  searchPlaceholder: 'Название или код EPSG',
  count_one: '{{count, number}} проекция',
  count_few: '{{count, number}} проекции',
  count_many: '{{count, number}} проекций',
  count_other: '{{count, number}} проекции',
  suggested: 'Быстрый выбор',
  categories: 'Категории',
  allCategories: 'Все категории',
  userCategory: 'Мои проекции',
  userDefined: 'Ваша проекция',
  credit: 'На основе набора геодезических параметров EPSG, принадлежащего IOGP.',
  nothingFound: 'Ничего не найдено',
  nothingFoundHint: 'Введите код, например 28407, или несколько слов: СК-42 зона 7.',
  noUserProjections: 'Своих проекций пока нет',
  noUserProjectionsHint:
    'Добавьте местную систему координат кнопкой «Новая проекция» или импортируйте свой MAPINFOW.PRJ.',
  details: {
    kind: 'Тип',
    geographic: 'Долгота / широта',
    projected: 'Прямоугольная',
    nonEarth: 'План-схема',
    datum: 'Датум',
    customDatum: 'Свой',
    area: 'Область',
    shift: 'Переход к WGS 84',
    noShift: 'Нет',
    translation: 'ΔX {{x}}; ΔY {{y}}; ΔZ {{z}} м',
    rotation: 'ωX {{x}}″; ωY {{y}}″; ωZ {{z}}″; {{scale}} ppm (знаки как в ГОСТ и MapInfo)',
    definition: 'Описание',
    syntax: 'Синтаксис',
    notInMapInfo: 'В MapInfo нет такой проекции.',
    copied: 'Описание скопировано',
    duplicate: 'Создать на основе',
  },
  create: {
    title: 'Новая проекция',
    namePlaceholder: 'МСК-50 зона 2',
    definitionHint: 'Числа MapInfo, строка PROJ или WKT',
    examples: 'Начать с примера',
    testPoint: 'Контрольная точка',
    testPointLabel: 'Широта и долгота (WGS 84)',
    testPointInvalid: 'Введите широту и долготу, например 55.752, 37.6175',
    testPointWaiting: 'Координаты точки появятся здесь, когда описание будет верным.',
    testPointOutside: 'Эта точка вне проекции.',
    testPointNonEarth: 'План-схема не привязана к Земле.',
    added: 'Проекция «{{name}}» добавлена',
  },
  remove: {
    title: 'Удалить «{{name}}»?',
    message: 'Проекция будет удалена из вашего файла проекций.',
    done: 'Проекция «{{name}}» удалена',
  },
  import: {
    action: 'Импорт MAPINFOW.PRJ',
    title: 'Отчёт об импорте',
    working: 'Импорт проекций…',
    added_one: 'Добавлена {{count, number}} проекция',
    added_few: 'Добавлены {{count, number}} проекции',
    added_many: 'Добавлено {{count, number}} проекций',
    added_other: 'Добавлено {{count, number}} проекции',
    skipped_one: 'Пропущена {{count, number}} строка',
    skipped_few: 'Пропущены {{count, number}} строки',
    skipped_many: 'Пропущено {{count, number}} строк',
    skipped_other: 'Пропущено {{count, number}} строки',
    line: 'Строка {{line}}',
    nameTaken: 'Строка {{line}}: такое название уже есть',
  },
  layer: {
    assign: 'Назначить проекцию',
    assignTitle: 'Назначить {{name}}?',
    assignMessage:
      'Координаты слоя «{{layer}}» не изменятся, но будут читаться в этой проекции, поэтому слой может сместиться. Чтобы пересчитать их, используйте экспорт.',
    assignAllMessage:
      'Проекцию получат все слои рабочего набора, потому что план-схемы не совмещаются с привязанными слоями. Их координаты не изменятся.',
    assignConfirm: 'Назначить',
    assigned: 'Проекция назначена',
    sameProjection: 'Показан в своей проекции',
    sameDatum: 'Пересчитан в {{name}} без смены датума',
    shifted: 'Пересчитан в {{name}} со сменой датума',
    nonEarth:
      'Слой не привязан к Земле, поэтому совмещается только с другими план-схемами. Чтобы привязать его, назначьте проекцию.',
    farOutside: 'Слой лежит далеко за пределами этой проекции. Проверьте проекцию и порядок осей.',
  },
};

export const errors: ErrorTexts<ProjectionsErrorCode> = {
  projectionUnexpectedToken: {
    title: 'Строка {{line}}: не ожидалось «{{token}}»',
    body: 'Проверьте написание, запятые и число параметров.',
  },
  projectionIncomplete: {
    title: 'Строка {{line}}: после «{{token}}» чего-то не хватает',
    body: 'Допишите остальные параметры или закрывающую скобку.',
  },
  projectionUnsupported: {
    title: 'Строка {{line}}: «{{token}}» не поддерживается',
    body: 'Мензула не знает такого типа проекции или параметра.',
  },
  projectionUnknownDatum: {
    title: 'Строка {{line}}: неизвестный датум или эллипсоид «{{token}}»',
    body: 'Проверьте его или задайте эллипсоид и параметры перехода числами.',
  },
  projectionInvalidValue: {
    title: 'Строка {{line}}: недопустимое значение «{{token}}»',
    body: 'Проверьте значение и порядок параметров.',
  },
  projectionNotComputable: {
    title: 'Эти параметры не задают проекцию',
    body: 'Проверьте стандартные параллели, начало координат и аффинные коэффициенты.',
  },
  projectionNameTaken: {
    title: 'Проекция «{{name}}» уже есть',
    body: 'Выберите другое название.',
  },
  projectionNameInvalid: {
    title: 'В названии не может быть знаков " \\ и ;',
    body: 'Уберите эти знаки.',
  },
  projectionInUse: {
    title: 'Проекция «{{name}}» используется',
    body: 'Сначала назначьте другую проекцию её слоям в рабочем наборе «{{workspace}}».',
  },
  projectionFileEmpty: {
    title: '{{file}} — не файл проекций',
    body: 'Выберите MAPINFOW.PRJ из папки MapInfo или текстовый файл с тем же синтаксисом.',
  },
};
