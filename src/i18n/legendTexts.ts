import type {AttributeValue} from '../model/feature';
import type {LegendTexts} from '../model/legend/legend';
import {formatNumber} from './format';
import {i18n} from './instance';

const MIN_SIGNIFICANT_DIGITS = 4;
const MAX_SIGNIFICANT_DIGITS = 15;

const t = i18n.getFixedT(null, 'cartography');

/** Rounds only the fraction: a bound of 18 406 is not shown as 18 410. */
function formatBound(value: number, significantDigits: number): string {
  const integerDigits = Math.ceil(Math.log10(Math.abs(value) + 1));
  const digits = Math.min(MAX_SIGNIFICANT_DIGITS, Math.max(significantDigits, integerDigits));
  return formatNumber(value, {maximumSignificantDigits: digits});
}

/** Uses the fewest digits that keep different bounds apart. */
export function formatBounds(bounds: number[]): string[] {
  const distinctCount = new Set(bounds).size;
  for (let digits = MIN_SIGNIFICANT_DIGITS; ; digits++) {
    const labels = bounds.map(bound => formatBound(bound, digits));
    if (new Set(labels).size >= distinctCount || digits === MAX_SIGNIFICANT_DIGITS) {
      return labels;
    }
  }
}

function formatRanges(breaks: number[]): string[] {
  const labels = formatBounds(breaks);
  return labels
    .slice(1)
    .map((upper, index) => (upper === labels[index] ? upper : `${labels[index]} – ${upper}`));
}

function formatValue(value: AttributeValue): string {
  if (value === null || value === '') {
    return t(value === null ? 'legend.noValue' : 'legend.emptyText');
  }
  if (typeof value === 'boolean') {
    return i18n.t(value ? 'yes' : 'no');
  }
  return typeof value === 'number' ? formatBound(value, MAX_SIGNIFICANT_DIGITS) : value;
}

export const legendTexts: LegendTexts = {
  formatValue,
  formatRanges,
  getGeometryName: kind => t(`geometries.${kind}`),
  describeOtherValues: () => t('legend.otherValues'),
  describeNegativeValues: () => t('legend.negativeValues'),
  describeDotValue: dotValue => t('legend.dotValue', {value: formatValue(dotValue)}),
  describeChartSize: value =>
    t('legend.chartSize', {value: formatBound(value, MIN_SIGNIFICANT_DIGITS)}),
};
