import type {ExportErrorCode} from '../../model/errors/export';
import type * as english from '../en/export';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  title: 'Экспорт',
  features_one: '{{name}} · {{count, number}} объект',
  features_few: '{{name}} · {{count, number}} объекта',
  features_many: '{{name}} · {{count, number}} объектов',
  features_other: '{{name}} · {{count, number}} объекта',
  rows_one: '{{name}} · {{count, number}} строка',
  rows_few: '{{name}} · {{count, number}} строки',
  rows_many: '{{name}} · {{count, number}} строк',
  rows_other: '{{name}} · {{count, number}} строки',
  scope: 'Что экспортировать',
  wholeLayer: 'Весь слой',
  selection: 'Выборка',
  format: 'Формат',
  formats: {
    SHP: 'Шейп-файл ESRI в архиве ZIP.',
    TAB: 'Таблица MapInfo со стилями и текстами в архиве ZIP.',
    MIF: 'Обменные файлы MapInfo со стилями и текстами в архиве ZIP.',
    GPKG: 'Один файл для QGIS, ArcGIS и новых версий MapInfo.',
    GeoJSON: 'Для веб-карт; они ждут координаты в WGS 84.',
    KML: 'Для Google Earth и навигаторов. Всегда в WGS 84.',
    CSV: 'Для электронных таблиц. Геометрия идёт в колонки.',
  },
  separator: 'Разделитель',
  comma: 'Запятая (1.5)',
  semicolon: 'Точка с запятой (1,5)',
  projection: 'Проекция',
  changes: 'Что изменит формат',
  checking: 'Проверка данных…',
  nothingLost: 'Геометрия и атрибуты сохранятся',
  preparing: 'Подготовка строк…',
  working: 'Экспорт…',
  save: 'Сохранить',
  share: 'Отправить',
  saved: 'Файл {{fileName}} сохранён',
  warnings: {
    fieldsRenamed: {title: 'Поля будут переименованы', body: '{{items}}'},
    textCut: {title: 'Текст обрежется до 254 байт', body: '{{items}}'},
    storedAsText: {title: 'Некоторые поля станут текстовыми', body: '{{items}}'},
    nullsReplaced: {title: 'Пустые значения станут 0 или «Нет»', body: '{{items}}'},
    tooManyFields: {
      title: 'Слишком много полей',
      body: 'Настольные программы могут не открыть больше {{items}}.',
    },
    splitByGeometry: {title: 'Свой файл для каждого типа геометрии', body: '{{items}}'},
    zDropped: {title: 'Высоты (Z) не сохранятся', body: 'Их хранят SHP и GeoPackage.'},
    mDropped: {title: 'Меры (M) не сохранятся', body: 'Их хранят SHP и GeoPackage.'},
    stylesDropped: {title: 'Стили объектов не сохранятся', body: 'Их хранят TAB и MIF/MID.'},
    tooManyStyles: {title: 'Стили после 255-го будут заменены', body: 'MIF/MID хранит все.'},
    textObjectsAsPoints: {
      title: 'Текстовые объекты станут точками',
      body: 'Их текст попадёт в поле.',
    },
    crsNotStored: {
      title: 'В файле не будет указана проекция',
      body: 'Сообщите её получателю или выберите WGS 84.',
    },
    encodingChanged: {
      title: 'Изменится кодировка',
      body: 'В исходной нет некоторых знаков, поэтому будет {{items}}.',
    },
    needsUnicodeMapInfo: {
      title: 'Нужен MapInfo Pro 15.2 или новее',
      body: 'В таблице есть текст в Юникоде или 64-битные целые.',
    },
    boundsChanged: {
      title: 'Изменятся границы таблицы (Bounds)',
      body: 'Часть объектов лежит за исходными границами.',
    },
    coarseGrid: {
      title: 'Координаты будут округлены',
      body: 'У таблицы такого охвата шаг {{items}} см. MIF/MID не округляет.',
    },
    formulasEscaped: {
      title: 'Перед текстом, похожим на формулу, будет апостроф',
      body: '{{items}}',
    },
  },
  archive: {
    share: 'Отправить одним файлом',
    save: 'Сохранить одним файлом',
    note: 'В файле будут слои, стили и отчёты, без паролей и ключей.',
    packing: 'Упаковка…',
    import: 'Импорт рабочего набора',
    unpacking: 'Распаковка…',
    imported: 'Рабочий набор «{{name}}» импортирован',
  },
};

export const errors: ErrorTexts<ExportErrorCode> = {
  exportOutsideProjection: {
    title: 'Объект {{featureId}} лежит вне проекции {{projection}}',
    body: 'Выберите проекцию, которая охватывает все данные, или экспортируйте выборку.',
  },
  exportNeedsEarthCrs: {
    title: 'Координаты план-схемы нельзя пересчитать',
    body: 'Выберите другой формат или проекцию либо назначьте слою проекцию в свойствах.',
  },
  exportCrsUnsupported: {
    title: 'В MapInfo нет проекции {{projection}}',
    body: 'Выберите другую проекцию или другой формат.',
  },
  exportRecordTooLong: {
    title: 'Строка слишком длинна для этого формата',
    body: 'Выберите GeoPackage или оставьте меньше текстовых полей.',
  },
  exportTooLarge: {
    title: 'Файл {{fileName}} превысит 2 ГБ',
    body: 'Выберите GeoPackage или экспортируйте выборку.',
  },
  archiveInvalid: {
    title: '{{fileName}} — не файл рабочего набора или он повреждён',
    body: 'Выберите файл .mensula или попросите прислать его заново. Другие данные открываются кнопкой «Добавить данные» в рабочем наборе.',
  },
  archiveWhileImporting: {
    title: 'Слой «{{layerName}}» ещё открывается',
    body: 'Повторите, когда он будет готов.',
  },
};
