export {describeError} from './describeError';
export {
  formatDate,
  formatEditableNumber,
  formatFileSize,
  formatNumber,
  formatPercent,
  formatRelativeDate,
  formatTime,
} from './format';
export {getLanguage, i18n, type Language} from './instance';
