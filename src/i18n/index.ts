export {describeError} from './describeError';
export {
  formatDate,
  formatEditableNumber,
  formatFileSize,
  formatNumber,
  formatPercent,
  formatPosition,
  formatRelativeDate,
  formatTime,
} from './format';
export {getLanguage, i18n, type Language} from './instance';
