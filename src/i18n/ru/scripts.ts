import type {ScriptsErrorCode} from '../../model/errors/scripts';
import type * as english from '../en/scripts';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {
  title: 'Скрипты',
  subtitle: 'Python, без интернета',
  new: 'Новый скрипт',
  importFiles: 'Импорт файлов .py',
  share: 'Поделиться',
  imported_one: 'Импортирован {{count, number}} скрипт',
  imported_few: 'Импортированы {{count, number}} скрипта',
  imported_many: 'Импортировано {{count, number}} скриптов',
  imported_other: 'Импортированы {{count, number}} скрипта',
  empty: {
    title: 'Скриптов пока нет',
    message: 'Автоматизируйте рутинную работу со слоями на Python.',
  },
  missing: 'Этот скрипт удалён',
  lineCount_one: '{{count, number}} строка',
  lineCount_few: '{{count, number}} строки',
  lineCount_many: '{{count, number}} строк',
  lineCount_other: '{{count, number}} строки',
  lastRun: {
    ok: 'Выполнен',
    error: 'Ошибка',
  },
  nameTaken: 'Скрипт с таким именем уже есть',
  deleteTitle: 'Удалить «{{name}}»?',
  deleteMessage: 'Восстановить скрипт будет нельзя.',
  editor: 'Код Python',
  placeholder: 'import mensula',
  saved: 'Автосохранение',
  notSaved: 'Последние изменения не сохранены.',
  stop: 'Стоп',
  blank: {
    title: 'Пустой скрипт',
    name: 'Скрипт',
  },
  templates: 'Шаблоны',
  template: {
    countFeatures: {
      title: 'Подсчёт объектов',
      description: 'Выводит слои и число объектов в каждом',
    },
    fieldStatistics: {
      title: 'Статистика полей',
      description: 'Диапазон и среднее числовых полей верхнего слоя',
    },
    calculateArea: {
      title: 'Расчёт площадей',
      description: 'Записывает площадь полигонов в гектарах в новое поле',
    },
    selectLargest: {
      title: 'Выбор крупнейших',
      description: 'Выбирает десять крупнейших полигонов и показывает их',
    },
    bufferZones: {
      title: 'Буферные зоны',
      description: 'Строит зоны 100 и 300 м вокруг объектов верхнего слоя',
    },
    pointGrid: {
      title: 'Сетка точек',
      description: 'Покрывает верхний слой нумерованными точками',
    },
  },
  console: {
    title: 'Консоль',
    idle: 'Запустите скрипт, чтобы увидеть его вывод.',
    copy: 'Копировать вывод',
    copied: 'Вывод скопирован',
    truncated: 'Более ранний вывод не показан.',
    noOutput: 'Скрипт ничего не вывел.',
    goToLine: 'Строка {{line}}',
    changesSaved: 'Изменения сохранены как одно действие, которое можно отменить.',
    changesDropped:
      'Изменения без commit() отброшены. Чтобы сохранить их, вызовите mensula.commit().',
    emptyTitle: 'Скрипты ещё не запускались',
    openScripts: 'Открыть скрипты',
    runAgain: 'Запустить снова',
    edit: 'Править скрипт',
  },
  status: {
    starting: 'Запуск Python…',
    running: 'Выполняется…',
    saving: 'Сохранение изменений…',
    ok: 'Готово',
    error: 'Ошибка',
    stopped: 'Остановлен',
  },
  reference: {
    title: 'Справочник',
    hint: 'Скрипт работает с копией. Чтобы сохранить изменения, вызовите mensula.commit().',
    owner: {
      mensula: 'Модуль',
      layer: 'Слой',
      feature: 'Объект',
    },
    note: {
      mensula: 'Начните скрипт с import mensula.',
      layer: 'for feature in layer перебирает объекты, len(layer) возвращает их число.',
      feature: 'feature["name"] читает поле, feature["name"] = value изменяет его.',
    },
    entry: {
      get_layers: 'Векторные слои, начиная с верхнего',
      get_layer: 'Слой с этим именем',
      create_layer: 'Новый пустой слой; fields — например {"name": str}',
      commit: 'Сохраняет сделанные изменения',
      run_sql: 'Строки SELECT или число строк UPDATE',
      create_query_layer: 'Новый слой из результата SELECT',
      buffer: 'Новый слой буферных зон',
      overlay: 'Новый слой: intersect, union, difference или clip',
      dissolve: 'Новый слой объектов, объединённых по полю',
      get_view: 'Центр и масштаб карты',
      set_view: 'Перемещает карту',
      zoom_to: 'Показывает слой или объекты целиком',
      name: 'Имя слоя',
      fields: 'Типы полей по именам',
      kinds: 'Виды объектов: point, line, polygon',
      epsg: 'Код EPSG проекции или None',
      bounds: 'Охват: min x, min y, max x, max y',
      selection: 'Выбранные объекты',
      filter: 'Объекты, отвечающие условию SQL',
      get_feature: 'Объект с этим номером',
      add: 'Добавляет объект и возвращает его номер',
      update: 'Изменяет поля или геометрию объекта',
      delete: 'Удаляет один или несколько объектов',
      select: 'Заменяет выборку слоя',
      add_field: 'Добавляет поле типа str, int, float, bool или "date"',
      id: 'Постоянный номер объекта',
      properties: 'Значения полей по именам',
      geometry: 'Геометрия в виде GeoJSON; её можно присвоить',
    },
  },
};

export const errors: ErrorTexts<ScriptsErrorCode> = {
  scriptTimeout: {
    title: 'Скрипт остановлен через {{seconds}} с',
    body: 'Проверьте, нет ли в нём бесконечного цикла, или выполните работу одним запросом SQL.',
  },
  scriptOutOfMemory: {
    title: 'Скрипту не хватило памяти',
    body: 'Ему доступно {{megabytes}} МБ. Храните меньше значений одновременно.',
  },
  pythonStopped: {
    title: 'Python неожиданно остановился',
    body: 'Запустите скрипт снова. Подробности: {{detail}}',
  },
  scriptWorkspaceClosed: {
    title: 'Изменения скрипта «{{name}}» не сохранены',
    body: 'Рабочий набор закрыли до завершения скрипта. Откройте его и запустите скрипт снова.',
  },
  scriptChangesRefused: {
    title: 'Изменения скрипта отклонены',
    body: 'Они сделаны не через модуль mensula.',
  },
  scriptChangesTooLarge: {
    title: 'Скрипт изменяет слишком много данных',
    body: 'За один запуск можно изменить {{megabytes}} МБ. Разделите работу на несколько запусков.',
  },
  scriptFileTooLarge: {
    title: 'Файл {{fileName}} слишком велик',
    body: 'Размер скрипта — не более {{limit, fileSize}}.',
  },
  scriptFileNotText: {
    title: '{{fileName}} — не скрипт Python',
    body: 'Выберите файл .py, сохранённый в кодировке UTF-8.',
  },
  scriptFeatureNotFound: {
    title: 'В слое «{{name}}» нет объекта {{featureId}}',
    body: 'Он удалён, или это номер из другого слоя.',
  },
  scriptInvalidGeometry: {
    title: 'Это не геометрия GeoJSON',
    body: 'Укажите "type" и "coordinates". Подробности: {{detail}}',
  },
};
