import type {CoreErrorCode} from '../../model/errors/core';
import type * as english from '../en/core';
import type {ErrorTexts, Translation} from '../types';

export const messages: Translation<typeof english.messages> = {};

export const errors: ErrorTexts<CoreErrorCode> = {
  unexpected: {
    title: 'Что-то пошло не так',
    body: 'Данные не изменились. Повторите попытку. Подробности: {{detail}}',
  },
  cancelled: {
    title: 'Отменено',
    body: 'Ничего не изменилось.',
  },
  engineStopped: {
    title: 'Операция прервана',
    body: 'Возможно, устройству не хватило памяти. Данные не изменились. Повторите попытку.',
  },
  fileTooLarge: {
    title: 'Файл {{fileName}} слишком большой',
    body: 'Он занимает {{sizeMegabytes}} МБ, а предел — {{limitMegabytes}} МБ. Разделите данные или вырежьте нужный участок.',
  },
  fileUnreadable: {
    title: 'Не удаётся прочитать {{fileName}}',
    body: 'Копия файла в приложении отсутствует или повреждена. Добавьте данные из исходного файла заново.',
  },
  storageFailed: {
    title: 'Не удалось сохранить',
    body: 'Проверьте, есть ли на устройстве свободное место, и повторите. Сохранённое ранее не пострадало. Подробности: {{detail}}',
  },
  newerStorageVersion: {
    title: 'Данные сохранены более новой версией',
    body: 'Обновите приложение, чтобы открыть их. Данные не изменялись.',
  },
  layerNotFound: {
    title: 'Слой удалён',
    body: 'Выберите другой слой.',
  },
  fieldNotFound: {
    title: 'В слое {{layerName}} нет поля {{fieldName}}',
    body: 'Возможно, оно переименовано или удалено. Выберите другое поле.',
  },
  unsupportedFormat: {
    title: 'В {{fileName}} не найдено данных',
    body: 'Этот формат не поддерживается. Выберите главный файл вместе с сопутствующими или ZIP-архив с ними.',
  },
  unsafeArchive: {
    title: 'Не удаётся распаковать {{fileName}}',
    body: 'Элемент {{memberName}} указывает за пределы архива. Упакуйте файлы заново.',
  },
  duplicateFileName: {
    title: 'Два файла называются {{fileName}}',
    body: 'Откройте их по очереди.',
  },
  layerDataDamaged: {
    title: 'Не удаётся прочитать слой {{layerName}}',
    body: 'Его данные повреждены или на устройстве нет места. Остальные слои работают. Освободите место и откройте рабочий набор заново.',
  },
  layerNotEditable: {
    title: 'Слой {{layerName}} ещё открывается',
    body: 'Дождитесь окончания и повторите.',
  },
  layerNameTaken: {
    title: 'Слой {{layerName}} уже есть',
    body: 'Выберите другое имя.',
  },
  layerChanged: {
    title: 'Слой {{layerName}} за это время изменился',
    body: 'Изменения не применены. Запустите ещё раз на текущих данных.',
  },
  layerAlreadyEdited: {
    title: 'Слой {{layerName}} уже редактировался',
    body: 'При повторном чтении файла правки пропадут. Добавьте файл как новый слой.',
  },
  tooManyFields: {
    title: 'Слишком много полей',
    body: 'В слое может быть не больше {{limit}} полей, считая удалённые.',
  },
  signUnsupported: {
    title: '{{fileName}} нельзя использовать как знак',
    body: 'Знак состоит из простых фигур и сплошных цветов. Преобразуйте текст, клоны и градиенты в контуры и сохраните заново. Причина: {{detail}}',
  },
  signFilesMissing: {
    title: 'В {{fileName}} нет файлов SVG',
    body: 'Выберите файлы SVG или ZIP-архив с ними.',
  },
  incompatibleCrs: {
    title: 'Слой {{layerName}} несовместим с этой картой',
    body: 'План-схему (NonEarth) нельзя совместить с координатами на Земле. Назначьте проекцию или создайте отдельный рабочий набор.',
  },
};
