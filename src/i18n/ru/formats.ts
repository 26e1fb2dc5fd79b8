import type {FormatsErrorCode} from '../../model/errors/formats';
import type * as english from '../en/formats';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  omissions: {
    skippedEntities:
      'В слой «{{name}}» не вошли объекты, которые не читаются: {{items}}. Чтобы сохранить их, расчлените их на линии и текст в САПР.',
    unreadMemoFields:
      'В слое «{{name}}» остались пустыми поля: {{items}}. Их текст хранится в файле .dbt или .fpt; откройте набор заново вместе с ним.',
  },
  axes: {
    summary_one: '{{count, number}} объект. Проверьте положение на карте.',
    summary_few: '{{count, number}} объекта. Проверьте положение на карте.',
    summary_many: '{{count, number}} объектов. Проверьте положение на карте.',
    summary_other: '{{count, number}} объекта. Проверьте положение на карте.',
    chooseColumns: 'Выберите две колонки с координатами.',
    reading: 'Чтение координат',
    geometry: 'Геометрия',
    coordinates: 'Координаты',
    wkt: 'WKT',
    wktColumn: 'Колонка с геометрией',
    easting: 'Восток или долгота',
    northing: 'Север или широта',
    swap: 'Поменять оси местами',
    swapShort: 'Поменять',
    northingFirst: 'Ось X направлена на север',
    northingFirstHint: 'Как принято в геодезии',
    warnings: {
      outsideArea: 'Данные лежат далеко за пределами зоны {{crsName}}. Проверьте проекцию.',
      insideAreaIfSwapped:
        'Данные лежат далеко за пределами зоны {{crsName}}, но попадут в неё, если поменять оси.',
      onLayersIfSwapped:
        'Данные лежат в стороне от других слоёв, но совпадут с ними, если поменять оси.',
    },
    confirmTitle: 'Добавить {{name}} как есть?',
    addAnyway: 'Добавить',
  },
};

export const errors: ErrorTexts<FormatsErrorCode> = {
  missingSibling: {
    title: 'Не хватает {{missingFileNames}}',
    body: 'Данные {{format}} — это набор файлов с одним именем. Выберите их все сразу или ZIP-архив с ними.',
  },
  siblingMismatch: {
    title: '{{fileName}} не соответствует {{siblingName}}',
    body: 'Записей в первом файле: {{recordCount}}, во втором: {{siblingRecordCount}}. Скопируйте весь набор файлов заново.',
  },
  fileTruncated: {
    title: 'Файл {{fileName}} обрезан',
    body: 'Файл заканчивается раньше, чем его данные. Скопируйте или скачайте его заново.',
  },
  fileDamaged: {
    title: 'Файл {{fileName}} повреждён',
    body: 'Сохраните его заново в исходной программе. Подробности: {{detail}}',
  },
  recordDamaged: {
    title: 'В файле {{fileName}} повреждена запись {{recordNumber}}',
    body: 'Сохраните его заново в исходной программе. Подробности: {{detail}}',
  },
  lineDamaged: {
    title: 'В файле {{fileName}} не читается строка {{lineNumber}}',
    body: 'Исправьте эту строку или сохраните файл заново. Подробности: {{detail}}',
  },
  unsupportedVariant: {
    title: 'Не удаётся открыть {{fileName}}',
    body: 'Мензула не читает файлы этого вида ({{variant}}). Сохраните копию в GeoPackage, SHP или GeoTIFF.',
  },
  unsupportedEncoding: {
    title: 'Кодировка {{encoding}} не поддерживается',
    body: 'Выберите другую кодировку или сохраните файл в UTF-8.',
  },
  nestingTooDeep: {
    title: 'В файле {{fileName}} слишком глубокая вложенность',
    body: 'Уровней больше {{maxDepth}}: скорее всего, файл повреждён. Сохраните его заново в исходной программе.',
  },
  documentTooLarge: {
    title: 'Файл {{fileName}} слишком велик для чтения',
    body: 'Файл или один его объект читается целиком и занимает больше {{maxMegabytes}} МБ. Разделите его или сохраните в GeoPackage или SHP.',
  },
  tooManyFeatures: {
    title: 'В файле {{fileName}} слишком много объектов',
    body: 'В слое может быть до {{limit, number}} объектов. Разделите данные или вырежьте нужный участок.',
  },
  noFeatures: {
    title: 'В файле {{fileName}} нет объектов',
    body: 'Файл читается, но в нём нет точек, линий и полигонов. Проверьте, тот ли это файл.',
  },
  geometryColumnsNotFound: {
    title: 'В файле {{fileName}} нет координат',
    body: 'В таблице нужны строка с названиями колонок и две колонки координат или одна колонка с геометрией WKT.',
  },
  invalidCoordinate: {
    title: '{{fileName}}, строка {{lineNumber}}: «{{value}}» — не координата',
    body: 'Исправьте или очистите эту ячейку в колонке «{{columnName}}».',
  },
  ambiguousDate: {
    title: '{{fileName}}, строка {{lineNumber}}: дата «{{value}}» неоднозначна',
    body: 'В колонке «{{columnName}}» первым может идти и день, и месяц. Сохраните даты в виде 31.12.2024 или 2024-12-31.',
  },
  ambiguousNumber: {
    title: '{{fileName}}, строка {{lineNumber}}: число «{{value}}» неоднозначно',
    body: 'В колонке «{{columnName}}» разделитель может отделять и дробную часть, и тысячи. Сохраните числа без разделителя тысяч.',
  },
};
